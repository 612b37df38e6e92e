import type {SampleStory} from '../types';

export const englishStories: SampleStory[] = [
  {
    topic: 'family',
    title: 'We talked over the washing-up',
    daysAgo: 0,
    outcome: 'approved',
    body: `I had a whole speech ready about why I wanted to leave accounting and train as a nurse. I carried it around for five months. Every time my mother sat down across from me, I asked if she wanted tea instead.

In the end it fell out of me while we were washing up, probably because neither of us had to look at the other. She scrubbed one pot for a very long time. Then she said, "Night shifts. How would you get home?"

I had prepared for disappointment, and all along it was buses she was worried about. She has not said yes. But yesterday I found a bus timetable on my pillow, with the late ones circled.`,
  },
  {
    topic: 'school',
    title: 'The second group chat',
    daysAgo: 1,
    outcome: 'approved',
    contentNote: 'bullying',
    body: `I found out there was a second class chat, with everyone in it but me. They posted pictures of me eating. For most of that term I spent lunch on the back stairs and told my parents I had stomach aches, which after a while was true.

One day a girl I barely knew sat down two steps below me and said she had left the chat. She had screenshots, and she offered to come with me to the counsellor. I said no twice. The third time I went.

It did not end overnight, and I still hear laughter and assume it is about me. But I eat at a table now. If you are in a chat like that and you feel sick about it, you could be the one who goes to the stairs.`,
  },
  {
    topic: 'work',
    daysAgo: 2,
    outcome: 'approved',
    body: `My pay at the bakery was short three weeks running, and I kept telling myself I had counted wrong. So I started writing my hours on the back page of a notebook, when I came in and when I left. At the end of the month I asked the owner if we could compare. My hands were so damp that the ink ran. He frowned, added it up twice, and paid the difference. I still do not know whether it was a mistake. I still keep the notebook.`,
  },
  {
    topic: 'wellbeing',
    title: 'Three times past the door',
    daysAgo: 4,
    outcome: 'approved',
    isByTestMember: true,
    body: `I walked past the counselling office three times, pretending to read the noticeboard. Nothing terrible had happened to me, and that was the problem. I just felt grey, every day, and I thought I would be taking a place from someone who deserved it.

When I finally went in, I opened by apologising for wasting her time. She said that people say that in her room more than almost anything else.

It has been two months. I am not a new person. But last week I noticed that I was singing while I hung out the laundry, and I had to stop and think when I had last done that.`,
  },
  {
    topic: 'school',
    title: 'The year I repeated',
    daysAgo: 6,
    outcome: 'approved',
    body: `On results day there were fireworks all down our street, and I lay on the floor with the curtains shut. I had failed two subjects. My friends went off to university and I went back to the same books with my own old notes in the margins.

What saved that year was my grandfather, who cannot read. Every evening he made me explain one lesson to him until he understood it. If he got lost, it meant that I was lost too.

I passed. Not brilliantly, but I passed. He still tells visitors how a battery works.`,
  },
  {
    topic: 'network',
    daysAgo: 8,
    outcome: 'approved',
    body: `I went to four circle meetings without saying anything except "pass". I kept waiting for someone to push me, the way teachers do, and nobody did. In the fifth week a boy said that he rehearses his order before going into a shop, and I heard myself say "me too" out loud. That was all. Two words. I walked home the long way because I had so much energy. The next week there was a chair saved for me, with a jacket on it.`,
  },
  {
    topic: 'health',
    title: 'Four cans a day',
    daysAgo: 10,
    outcome: 'approved',
    reports: ['other'],
    body: `During exams I was getting through four energy drinks a day and I was proud of it. I lined the cans up on my desk like trophies. Then one night my heart started thumping so hard that I woke my brother.

The doctor checked me over and asked, quite gently, when I had last slept seven hours or eaten breakfast. She helped me cut down bit by bit. I had headaches for a week. The annoying part is that I remember more now, studying less.`,
  },
  {
    topic: 'work',
    title: 'Easy money from your phone',
    daysAgo: 11,
    outcome: 'approved',
    reports: ['spam', 'spam', 'harmful'],
    body: `I looked for a job for eight months and got nowhere, until a neighbour brought me into a group that sells skin creams online. You buy a starter box, and then you earn a share from everyone you bring in after you. I borrowed the money for mine. I have not made it back yet, but they say the third month is when it takes off. Honestly I think everyone here should stop sending out applications and find a group like this.`,
  },
  {
    topic: 'skills',
    title: 'I fix things now',
    daysAgo: 2,
    outcome: 'pending',
    body: `When our fan broke last summer we could not afford another, so I took it apart on a newspaper and photographed every screw. It took three days and it works. Since then I have mended two bicycles and a wardrobe door, and I have stopped thinking of myself as the slow one in the family. My name is Sample and I post my repairs at @sample_handle if anyone wants to learn along with me.`,
  },
  {
    topic: 'family',
    title: 'The eldest',
    daysAgo: 1,
    outcome: 'pending',
    isByTestMember: true,
    body: `I am the one who fills in the forms, checks the homework and knows where the medicine is. Everyone says how mature I am, and I used to live on that. Last month I told my younger brother that he was making dinner on Thursdays from now on. It was terrible rice. I ate it sitting down, while it was still hot, and I nearly cried. I am learning that they can love me when I am not being useful.`,
  },
  {
    topic: 'rights',
    title: 'I kept my password',
    daysAgo: 0,
    outcome: 'pending',
    body: `Someone I cared about said that if I had nothing to hide, I would hand over my password. For a while I believed that, and I started deleting ordinary messages from my own cousins just to avoid the questions. A friend asked me when I had last felt relaxed with my phone in my hand. I could not answer. I changed the password that week, with her sitting beside me. It ended things between us, and I sleep much better.`,
  },
  {
    topic: 'work',
    title: 'My summer at the pharmacy',
    daysAgo: 5,
    outcome: 'rejected',
    rejectionReason: 'identifying',
    isByTestMember: true,
    body: `I am the only trainee at the pharmacy with the green door, opposite the bus station, and I work the Friday evening shift with the owner's nephew. Everyone knows me because I wear a cast on my left arm. He shouts at me in front of customers and then tells his uncle that the mistakes were mine. Last week I finally answered, calmly, that I would like to be corrected in private. I was shaking, but he has been quieter since.`,
  },
];

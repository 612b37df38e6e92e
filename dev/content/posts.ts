import type {SampleArticle} from './types';

/** One post a day for two weeks, newest first. */
export const samplePosts: SampleArticle[] = [
  {
    topic: 'network',
    daysAgo: 0,
    en: {
      title: 'New circles are opening, and there is a chair for you',
      body: `Our newest peer educators have finished their training and are ready to host circles of their own.

A circle is a small group of people around your age who meet once a week to talk about what is really going on. There is no homework and no fee, and **you can come just to listen**.

Look in Events for the next open meeting. If walking in alone feels hard, bring a friend.`,
    },
    ar: {
      title: 'حلقات جديدة تفتح أبوابها، ولك فيها مقعد',
      body: `أنهت الدفعة الجديدة من مثقفي الأقران تدريبها، وصارت جاهزة لاستضافة حلقاتها الأولى.

الحلقة مجموعة صغيرة في مثل عمرك، تلتقي مرة في الأسبوع للحديث عمّا يشغل البال حقًا. لا واجبات فيها ولا رسوم، و**الحضور للاستماع فقط مرحّب به**.

موعد اللقاء المفتوح القادم في صفحة الفعاليات. وإن بدت الخطوة الأولى صعبة، فالدعوة تشمل صديقك أو صديقتك أيضًا.`,
    },
  },
  {
    topic: 'wellbeing',
    daysAgo: 1,
    en: {
      title: 'One minute to slow everything down',
      body: `When your heart is racing, your breath is the easiest place to start.

1. Rest both feet on the floor.
2. Breathe in gently through your nose for a count of four.
3. Breathe out slowly for a count of six.

Repeat six times. **The long breath out** helps your body settle, and nobody on the bus will notice. If you feel dizzy, go back to breathing normally.`,
    },
    ar: {
      title: 'دقيقة واحدة لاستعادة الهدوء',
      body: `حين تتسارع دقات القلب، يكون التنفس أسهل ما نبدأ به.

1. نثبّت القدمين على الأرض ونرخي الكتفين.
2. نأخذ شهيقًا هادئًا من الأنف مع العدّ إلى 4.
3. نُخرج الزفير ببطء مع العدّ إلى 6.

ثم نكرر ذلك ست مرات. **الزفير الطويل** يساعد الجسم على الهدوء، ولن يلاحظ أحد في الحافلة شيئًا. وعند الشعور بدوار نعود إلى تنفسنا المعتاد.`,
    },
  },
  {
    topic: 'health',
    daysAgo: 2,
    en: {
      title: 'Myth: the water makes shisha safe',
      body: `The water cools the smoke. **It does not make it safe.** Shisha smoke still carries nicotine, tar and carbon monoxide, whatever fruit it smells of. And because a session is long, you breathe in far more smoke than from a cigarette.

If what you love is the evening with friends, keep the evening and pass on the pipe. A doctor or pharmacist can help if stopping turns out to be hard.`,
    },
    ar: {
      title: 'خرافة: الماء ينقّي دخان الشيشة',
      body: `الماء يبرّد الدخان، **لكنه لا يجعله آمنًا**. فدخان الشيشة يحمل النيكوتين والقطران وأول أكسيد الكربون مهما كانت نكهته لطيفة. ولأن الجلسة تطول، يدخل الرئتين منه أكثر بكثير مما يدخلهما من سيجارة.

إن كان أجمل ما في الأمر هو السهرة مع الأصدقاء، فالسهرة تحلو من دونها أيضًا. وإن صعب الإقلاع، فالمساعدة متاحة في العيادة أو الصيدلية.`,
    },
  },
  {
    topic: 'school',
    daysAgo: 3,
    en: {
      title: 'Close the book, then study',
      body: `Reading a page again makes it feel familiar, which is easy to mistake for knowing it.

Try this tonight: read one section, close the book, and **write down everything you remember**. Then open it and mark what you missed. Those gaps are tomorrow's revision.

It feels harder than highlighting. That effort is exactly what helps the lesson stay with you until the exam.`,
    },
    ar: {
      title: 'المذاكرة تبدأ حين نغلق الكتاب',
      body: `تكرار قراءة الصفحة يجعلها مألوفة، فنظن أننا أتقنّاها، ثم تخوننا الذاكرة في الامتحان.

لنجرّب الليلة طريقة أخرى: نقرأ فقرة واحدة، ونغلق الكتاب، ثم **نكتب كل ما نتذكره**. بعدها نفتحه ونضع علامة على ما فاتنا، فتلك هي مراجعة الغد.

الأمر أصعب من تلوين السطور، لكن هذا الجهد نفسه هو ما يثبّت الدرس في الذاكرة.`,
    },
  },
  {
    topic: 'family',
    daysAgo: 4,
    en: {
      title: 'A small challenge: ask one new question at home',
      body: `Most talk at home is about food, money and who left the light on. This week, ask an older person you feel comfortable with something you have never asked:

- What did you want to be at my age?
- Who was your closest friend?
- What scared you then?

Then **let them finish**. You may meet someone who was once a lot like you.`,
    },
    ar: {
      title: 'تحدٍّ صغير: سؤال جديد في البيت',
      body: `معظم أحاديث البيت تدور حول الطعام والمصروف ومن ترك المصباح مضاءً. تحدي هذا الأسبوع أن نختار من كبار العائلة شخصًا نرتاح إليه، ونسأله سؤالًا لم نطرحه من قبل:

- ماذا كان حلمك في مثل عمري؟
- من كان أقرب أصدقائك؟
- ما الذي كان يخيفك وقتها؟

ثم **نصغي حتى النهاية**. فقد نتعرف إلى شخص كان يشبهنا كثيرًا ذات يوم.`,
    },
  },
  {
    topic: 'rights',
    daysAgo: 5,
    en: {
      title: 'Ask before you post',
      body: `A photo that is harmless for you can cause real trouble for the friend standing beside you. You may not know who is watching their life, or why.

Before you post or forward a picture of someone, ask: **"Is it all right if I share this?"** Take no for an answer without asking for a reason. If they change their mind later, take it down. You deserve the same from them.`,
    },
    ar: {
      title: 'الاستئذان قبل النشر',
      body: `الصورة التي لا تضرّك قد تسبب مشكلة حقيقية لمن يقف بجانبك فيها. فنحن لا نعرف دائمًا ظروف الآخرين ولا من يراقب حياتهم.

قبل نشر صورة أحد أو إعادة إرسالها، يكفي سؤال واحد: **«هل يناسبك أن أنشرها؟»** والرفض جواب كامل لا يحتاج إلى تبرير. وإن تغيّر الرأي لاحقًا حذفناها. ومن حقك على الآخرين المعاملة نفسها.`,
    },
  },
  {
    topic: 'work',
    daysAgo: 6,
    en: {
      title: 'A real job does not charge you to start',
      body: `High pay, no interview, and just a small "registration fee"? Stop there. Be wary of any offer that:

- asks for money before you begin
- wants your bank password or a code sent to your phone
- needs to keep your passport
- has to be accepted right now

**Look up the employer yourself**, using contact details that did not come from the message, and show the offer to someone you trust.`,
    },
    ar: {
      title: 'الوظيفة الحقيقية لا تطلب منك مالًا',
      body: `راتب مرتفع، بلا مقابلة، والمطلوب «رسوم تسجيل» بسيطة فقط؟ هنا يجب التوقف. الحذر واجب من كل عرض:

- يطلب مالًا قبل بدء العمل
- يسأل عن كلمة مرور حسابك أو رمز وصل إلى هاتفك
- يشترط الاحتفاظ بجواز سفرك
- لا يترك لك وقتًا للتفكير

الأسلم هو **التحقق من جهة العمل مباشرة** بوسيلة اتصال غير الواردة في الرسالة، وعرض الأمر على شخص موثوق.`,
    },
  },
  {
    topic: 'network',
    daysAgo: 7,
    en: {
      title: 'What happens after you send a story',
      body: `An editor reads every story before it appears. They see your words and the topic you chose. **They do not see your name or your account.**

If a detail could point to you or someone else, the story comes back with a reason, and you can change it and send it again. Once published, it is signed "Anonymous". You can delete it at any time from My stories.`,
    },
    ar: {
      title: 'ماذا يحدث بعد إرسال قصتك؟',
      body: `يقرأ فريق التحرير كل قصة قبل نشرها، فيرى النص وموضوعه، و**لا يرى اسمك ولا حسابك**.

إن كان في القصة تفصيل قد يدلّ عليك أو على غيرك، عادت إليك مع السبب، ويمكنك تعديلها وإرسالها من جديد. وحين تُنشر تظهر بتوقيع «مجهول». وتبقى القصة لك، فبإمكانك حذفها في أي وقت من صفحة «قصصي».`,
    },
  },
  {
    topic: 'skills',
    daysAgo: 8,
    en: {
      title: 'An apology in three parts',
      body: `"Sorry if you were upset" rarely mends anything. An apology that works has three parts:

1. **What I did:** "I repeated something you told me in private."
2. **Why it mattered:** "You trusted me, and it embarrassed you."
3. **What changes:** "What you tell me stays with me from now on."

Leave out the word "but". Then give the other person time. They do not have to be ready when you are.`,
    },
    ar: {
      title: 'اعتذار من ثلاث جمل',
      body: `عبارة «أعتذر إن كان الأمر قد أزعجك» قلّما تصلح شيئًا. الاعتذار الصادق فيه ثلاثة أجزاء:

1. **ما فعلته:** «نقلتُ كلامًا كان سرًا بيننا».
2. **أثره:** «خذلتُ ثقتك وسببتُ لك إحراجًا».
3. **ما سيتغير:** «كلامك يبقى عندي من اليوم».

ولا مكان فيه لكلمة «لكن». بعد ذلك نترك للطرف الآخر وقته، فقد لا يكون مستعدًا للمسامحة في اللحظة نفسها.`,
    },
  },
  {
    topic: 'wellbeing',
    daysAgo: 9,
    en: {
      title: 'Message the friend who went quiet',
      body: `Is there someone who used to fill the group chat and has hardly written lately? People often pull away just when they most need company.

You do not need the perfect words. Try:

> You crossed my mind today. No rush to answer. I just wanted you to know.

If nothing comes back, try again in a few days with something small, like a walk or a cup of tea.`,
    },
    ar: {
      title: 'رسالة إلى من غاب صوته',
      body: `هل في مجموعتكم شخص كان يملأ المحادثة كلامًا ثم اختفى؟ كثيرًا ما يبتعد الإنسان في الوقت الذي يكون فيه أحوج إلى الرفقة.

لا حاجة إلى كلمات مثالية، فهذه تكفي:

> تذكرتك اليوم وأحببت أن أطمئن عليك. لا داعي للاستعجال في الرد.

وإن لم يصل جواب، نحاول بعد أيام باقتراح بسيط، كنزهة قصيرة أو كوب من الشاي.`,
    },
  },
  {
    topic: 'health',
    daysAgo: 10,
    en: {
      title: 'Myth: antibiotics cure a cold',
      body: `Colds and flu are caused by viruses, and **antibiotics do not work on viruses**. Taking them anyway can bring side effects and helps bacteria become harder to treat.

Rest and fluids see most colds off. Take antibiotics only when they are prescribed for you, and never someone's leftovers. See a doctor if a fever lasts or you keep getting worse, and get help at once for chest pain or trouble breathing.`,
    },
    ar: {
      title: 'خرافة: المضاد الحيوي يعالج الزكام',
      body: `الزكام والإنفلونزا تسببهما فيروسات، و**المضادات الحيوية لا تؤثر في الفيروسات**. وتناولها بلا حاجة قد يسبب آثارًا جانبية، ويجعل البكتيريا أصعب علاجًا.

تكفي الراحة والسوائل في معظم حالات الزكام. أما المضاد الحيوي فلا يؤخذ إلا بوصفة طبية، ولا من بقايا دواء الآخرين. وتلزم مراجعة الطبيب إن طالت الحمى أو ساءت الحالة، وطلب المساعدة فورًا عند ألم الصدر أو صعوبة التنفس.`,
    },
  },
  {
    topic: 'skills',
    daysAgo: 11,
    en: {
      title: 'Three questions before you forward it',
      body: `The messages that make us angriest or most afraid are the ones we pass on fastest. Before you do, ask:

- **Who said it first?** "A doctor says" is not a source.
- **When?** Old photos often return with new captions.
- **Who else reports it?** Look for a reliable, independent source.

If you cannot answer, let the message stop with you. That counts as helping too.`,
    },
    ar: {
      title: 'ثلاثة أسئلة قبل إعادة الإرسال',
      body: `الرسائل التي تثير غضبنا أو خوفنا هي أسرع ما نعيد إرساله. فلنسأل قبل ذلك:

- **من قال هذا أولًا؟** عبارة «أكد أحد الأطباء» ليست مصدرًا.
- **متى حدث؟** كثيرًا ما تعود الصور القديمة بعناوين جديدة.
- **من نشره أيضًا؟** نبحث عن مصدر آخر مستقل وموثوق.

وإن لم نجد جوابًا، فلتتوقف الرسالة عندنا. هذا أيضًا نوع من المساعدة.`,
    },
  },
  {
    topic: 'school',
    daysAgo: 12,
    en: {
      title: 'A small challenge: just ten minutes',
      body: `Pick the task you have been avoiding all week. Make its first step so small that it is almost funny: open the notebook, write the title, solve one question.

Put your phone out of reach and work for **ten minutes only**. After that you are free to stop. Starting is often the heaviest part, so you may want to carry on. If not, you are still ten minutes ahead of yesterday.`,
    },
    ar: {
      title: 'تحدٍّ صغير: عشر دقائق فقط',
      body: `لنختر المهمة التي نتهرب منها منذ أسبوع، ولنجعل خطوتها الأولى صغيرة إلى حد مضحك: فتح الدفتر، أو كتابة العنوان، أو حل سؤال واحد.

نبعد الهاتف ونعمل **عشر دقائق فقط**، ولنا بعدها أن نتوقف. البداية غالبًا أثقل ما في الأمر، ولذلك قد نجد رغبة في المتابعة. وإن لم نجدها، فقد تقدمنا عشر دقائق عن الأمس.`,
    },
  },
  {
    topic: 'network',
    daysAgo: 13,
    en: {
      title: 'Halqa comes with you when the signal does not',
      body: `Out of data, or somewhere with no signal? The posts, articles and stories that your phone has already loaded **stay readable offline**.

You can write a story without a connection too. It waits on your phone and goes to the editors when you are back online. Open the app for a moment whenever you have Wi-Fi, and there will be something new to read on the way home.`,
    },
    ar: {
      title: '«حلقة» معك حتى من دون إنترنت',
      body: `انتهت الباقة أو غابت التغطية؟ المنشورات والمقالات والقصص التي حمّلها هاتفك من قبل **تبقى متاحة للقراءة من دون اتصال**.

ويمكنك أيضًا كتابة قصتك في أي مكان، فتنتظر على هاتفك ثم تصل إلى فريق التحرير عند عودة الاتصال. يكفي فتح التطبيق لحظة كلما توفرت شبكة، ليكون لديك جديد للقراءة في طريق العودة إلى البيت.`,
    },
  },
];

import type {SampleArticle} from '../types';

export const sayingNo: SampleArticle = {
  topic: 'skills',
  daysAgo: 2,
  en: {
    title: 'How to say no and stay friends',
    body: `A friend wants to copy your assignment. A cousin needs to borrow money again. Everyone is getting into a car with a driver you do not trust. You hear yourself say "fine", and you spend the rest of the day wishing you had not.

Most of us say yes because we are afraid of losing people. But a yes that you did not mean tends to turn into resentment, and that wears a friendship down more than an honest no. Refusing is a skill, and it gets easier with practice.

## Buy yourself a moment

You rarely have to answer at once. **"Let me think and tell you tonight"** gives you time to ask two questions. Do I want to do this? What will it cost me if I do? Then keep your word and reply, because silence leaves the other person waiting.

## Keep it short and warm

A kind refusal has up to three parts:

1. **Show that you heard.** "I know the deadline is close."
2. **Say no clearly.** "I am not going to send you my answers."
3. **Offer something else, only if you want to.** "I can go through the first question with you."

One reason is plenty. A long list of excuses invites the other person to solve them one by one, and an invented excuse is something you will have to remember.

## When they keep pushing

- **Repeat the same sentence**, in the same calm voice. You do not need a new argument each time.
- **Name what is happening.** "I have said no, and it feels like you are pressing me."
- **Find an ally.** In a group, someone else is often waiting for another person to refuse first.
- **Leave.** Agree on a word that you can text to someone who will call you or come for you.

> Someone can be disappointed in your answer and still care about you.

## The feeling afterwards

You may feel guilty, especially the first few times. That does not prove that you did something wrong. Often it only means that you did something new. Start with small things and with people who feel safe, and notice how often nothing bad follows. Return the favour too: when a friend says no to you, accept it the first time.

## Safety comes first

All of this is for ordinary pressure. If you are afraid of how someone will react, use any excuse that gets you away, and tell a person you trust. And if you froze or went along with something because you were frightened, the blame belongs to the person who frightened you.`,
  },
  ar: {
    title: 'كيف نقول «لا» ونبقى أصدقاء؟',
    body: `زميل يريد نسخ واجبك، وقريب يطلب قرضًا جديدًا، والأصدقاء يركبون سيارة يقودها شخص متهور. تخرج منا كلمة «حسنًا» قبل أن نفكر، ثم نقضي بقية اليوم نتمنى لو أننا لم نقلها.

نوافق غالبًا لأننا نخجل، أو لأننا نخاف أن نخسر من نحب. لكن الموافقة التي لا نعنيها تتحول مع الوقت إلى ضيق مكتوم، وهذا يضر بالصداقة أكثر مما يضر بها رفض صادق. والرفض مهارة كغيرها من المهارات، تبدأ صعبة ثم تسهل بالتمرين.

## مهلة قبل الجواب

قلّما يكون الرد الفوري ضروريًا. عبارة **«سأفكر وأرد عليك مساءً»** تمنحنا وقتًا لسؤالين: هل أريد هذا فعلًا؟ وماذا سيكلفني إن وافقت؟ ثم نفي بوعدنا ونرد في الموعد، لأن التجاهل يترك الطرف الآخر معلّقًا، وقد يؤلمه أكثر من الرفض نفسه.

## جواب قصير ولطيف

للرفض اللطيف ثلاثة أجزاء:

1. **إظهار التفهم:** «أعرف أن موعد التسليم قريب».
2. **الرفض بوضوح:** «لن أرسل إليك إجاباتي».
3. **اقتراح بديل، إن رغبنا في ذلك:** «يمكنني أن أشرح لك السؤال الأول».

يكفي سبب واحد. فقائمة الأعذار الطويلة تدعو الطرف الآخر إلى حلّها عذرًا بعد عذر، والعذر المختلق عبء علينا أن نتذكره لاحقًا. أما كلمة «ربما» حين نقصد «لا»، فهي تؤجل الإحراج ولا تلغيه. والوضوح من البداية يتيح لصاحب الطلب أن يبحث عن حل آخر.

## إذا استمر الإلحاح

- **نكرر الجملة نفسها** بالنبرة الهادئة نفسها، فلا حاجة إلى حجة جديدة كل مرة.
- **نسمّي ما يحدث:** «قلت لا، وهذا الإلحاح يضايقني».
- **نبحث عن حليف**، ففي المجموعة غالبًا من ينتظر أن يرفض أحد قبله.
- **نغادر المكان.** ومن المفيد الاتفاق مسبقًا مع شخص قريب على كلمة نرسلها إليه، فيتصل بنا أو يأتي لاصطحابنا.

> قد ينزعج أحدهم من جوابك، ويبقى مع ذلك محبًا لك.

## الشعور الذي يأتي بعدها

قد نشعر بالذنب، ولا سيما في المرات الأولى. وهذا لا يثبت أننا أخطأنا، بل يعني في الغالب أننا فعلنا شيئًا لم نعتده. لنبدأ بأمور صغيرة ومع أشخاص نطمئن إليهم، ولنلاحظ كم مرة مرّ الأمر بسلام. ولنعامل غيرنا بالمثل أيضًا: إذا قال لنا صديق «لا» قبلناها من المرة الأولى، بلا عتاب ولا تحقيق.

## السلامة أولًا

كل ما سبق يصلح للضغوط العادية بين الناس. أما عند الخوف من رد فعل شخص ما، فأي عذر يبعدك عنه عذر مقبول، ومن المهم بعدها إخبار شخص موثوق بما جرى. وإن منعك الخوف يومًا من الكلام، أو دفعك إلى مجاراة أمر على غير رغبتك، فاللوم على من أخافك وليس عليك.`,
  },
};

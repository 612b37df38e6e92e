import type {SampleArticle} from '../types';

export const lowMood: SampleArticle = {
  topic: 'wellbeing',
  daysAgo: 5,
  en: {
    title: 'A bad week, or something more?',
    body: `Everyone has days when they feel flat, short-tempered or close to tears. Usually the feeling has a cause, and it lifts with rest, company or a little time. Sometimes it settles in and stays. Knowing the difference helps you decide what to do next.

## What to notice

Think about the last two weeks. On most days, have you:

- felt sad, empty or easily angered?
- lost interest in things that you used to enjoy?
- slept or eaten much more, or much less, than usual?
- found it hard to concentrate or make small decisions?
- avoided people, or felt like a burden to them?

A list cannot diagnose you. But if several of these sound familiar, or they are getting in the way of daily life, **that is reason enough to talk to someone**. Depression is a common health problem that can be treated. It is not laziness, ingratitude or weak faith. Physical conditions such as anaemia can feel similar, which is another good reason to see a doctor.

## Small things that help

When your mood is low, waiting until you feel like doing something can mean waiting a long time. It often works the other way round: you act first, and a little energy follows. Choose one thing that is almost too easy. Wash your face, stand outside for five minutes, eat with someone or answer a single message.

These steps do not replace treatment, and finding them hard is not a failure.

## How to start the conversation

Choose someone who has listened well before: a relative, a teacher, a counsellor or a doctor. You can say it or write it:

> I have not felt like myself for a while, and I think I need some help. Can we talk?

If the first person brushes it off, try another. Their reaction is not a measure of your problem. A first appointment with a professional is mostly questions and listening, and you can begin by asking what will stay private and what will not.

## When it cannot wait

If you are thinking about hurting yourself or ending your life, **tell someone now**. Stay near other people, move away from anything you could use to hurt yourself, and call your local emergency number or go to the nearest hospital. Feelings this strong do pass, even when that seems impossible, and you deserve company and care until they do.`,
  },
  ar: {
    title: 'أسبوع سيئ أم أكثر من ذلك؟',
    body: `تمر بنا جميعًا أيام يثقل فيها المزاج ويضيق الصدر وتقترب الدموع. وفي العادة يكون لهذا الشعور سبب، ثم يزول بالراحة أو بالرفقة أو بمرور قليل من الوقت. لكنه أحيانًا يستقر ولا يغادر، ومعرفة الفرق بين الحالتين تساعدنا على اختيار الخطوة التالية.

## ما الذي يستحق الانتباه؟

لنتذكر الأسبوعين الأخيرين. هل تكرر في معظم أيامهما شيء مما يلي؟

- حزن أو فراغ داخلي أو غضب سريع.
- فقدان الاهتمام بأشياء كانت ممتعة.
- نوم أو أكل أكثر من المعتاد بكثير، أو أقل منه بكثير.
- صعوبة في التركيز أو في اتخاذ قرارات بسيطة.
- ابتعاد عن الناس، أو إحساس بأننا عبء عليهم.

هذه القائمة ليست تشخيصًا. لكن إن بدا عدد من بنودها مألوفًا، أو صار يعطل حياتك اليومية، **فهذا سبب كافٍ للحديث مع أحد**. الاكتئاب مشكلة صحية شائعة ولها علاج، وهو ليس كسلًا ولا جحودًا ولا ضعفًا في الإيمان. وقد تشبهه في أعراضه حالات جسدية مثل فقر الدم، وهذا سبب آخر لزيارة الطبيب.

## أشياء صغيرة تساعد

حين يهبط المزاج، قد يطول انتظار الرغبة في فعل أي شيء. وكثيرًا ما يسير الأمر بالعكس: نتحرك أولًا، ثم يأتي قليل من الطاقة. فلنختر أمرًا واحدًا في غاية السهولة، كغسل الوجه، أو الوقوف في الهواء خمس دقائق، أو تناول وجبة مع أحد، أو الرد على رسالة واحدة.

هذه الخطوات لا تغني عن العلاج، وصعوبتها في بعض الأيام ليست فشلًا. فالتحسن يأتي بالتدريج، وقد يتخلله يوم ثقيل لا يمحو ما سبقه.

## كيف نبدأ الحديث؟

نختار شخصًا أحسن الإصغاء إلينا من قبل: من الأقارب، أو من المعلمين، أو مرشدًا، أو طبيبة. ويمكن قول الجملة الأولى أو إرسالها مكتوبة إن كان ذلك أسهل:

> لست بخير منذ مدة، وأظن أنني أحتاج إلى مساعدة. هل يمكن أن نتحدث؟

وإن استخف الشخص الأول بالأمر، فلنجرب غيره، لأن رد فعله ليس مقياسًا لحجم ما نمر به. أما الموعد الأول مع المختص فمعظمه أسئلة وإصغاء، ومن حقك السؤال في بدايته عمّا سيبقى سرًا وعن حدود هذه السرية.

## حين لا يحتمل الأمر الانتظار

إن راودتك أفكار عن إيذاء نفسك أو إنهاء حياتك، **فمن الضروري إخبار أحد الآن**. المهم في هذه اللحظة هو البقاء قرب الناس، والابتعاد عن كل ما قد يُستخدم للأذى، والاتصال برقم الطوارئ في بلدك أو التوجه إلى أقرب مستشفى. هذه المشاعر تخف مهما بدا ذلك مستحيلًا، ومن حقك أن يكون بجانبك من يرعاك إلى أن تمر.`,
  },
};

import type {SampleArticle} from '../types';

export const revision: SampleArticle = {
  topic: 'school',
  daysAgo: 11,
  en: {
    title: 'Two weeks until the exam: a plan',
    body: `The exam is two weeks away, the book is thick, and you have spent more time worrying about it than opening it. Two weeks is not enough for everything, but it is enough to make a real difference if you spend it on the right things.

## Day one: draw the map

List every topic on a single page. Try one question from each without looking at your notes, then mark the topic:

- **I can do this.** It only needs a quick check later.
- **I half know this.** Start here, because these are the quickest marks to gain.
- **I am lost.** Pick the ones that matter most in the exam, and ask a teacher or classmate this week.

Spread the topics across your days, and leave two days empty. Something always comes up, and a plan with no spare room breaks the first time it does.

## Study by remembering

Rereading and highlighting feel productive, but memory grows stronger when you **pull information out of your head**. Close the book and write what you recall. Solve past questions. Explain the lesson aloud to a younger sibling, or to the wall. Then check, and keep a page of your mistakes. It will become the most useful page you own.

Come back to each topic the next day, again a few days later, and once more before the exam. Three short visits do more than one long one.

> If it feels difficult while you are practising, that is often the feeling of learning.

## Work in short rounds

Try twenty-five minutes on one task with your phone out of reach, then five minutes on your feet. After three or four rounds, take a longer break. If home is crowded, look for its quietest hour, or try a library or an empty classroom. Save the tasks that need no screen for when the power or the data runs out.

## The last two days

1. Do one past paper against the clock.
2. Go through your page of mistakes.
3. Pack what you need, and check the time and the room.
4. **Sleep.** Your brain stores what you learned while you rest, so staying up all night works against you.

In the exam, breathe out slowly, read the whole question and begin with one that you can answer. If your mind goes blank, move on and come back. Whatever the result, it describes one paper on one day, and there is more than one road onward from it.`,
  },
  ar: {
    title: 'أسبوعان قبل الامتحان: خطة عملية',
    body: `بقي على الامتحان أسبوعان، والكتاب سميك، والوقت الذي مضى في القلق منه أطول من الوقت الذي مضى في قراءته. لا يكفي أسبوعان لكل شيء، لكنهما يكفيان لإحداث فرق حقيقي إذا صرفناهما في ما ينفع.

## اليوم الأول: نرسم الخريطة

نكتب موضوعات المادة كلها في صفحة واحدة، ونجرب سؤالًا من كل موضوع من دون النظر في الدفتر، ثم نصنفها:

- **أتقنه:** تكفيه مراجعة سريعة في ما بعد.
- **أعرف نصفه:** من هنا نبدأ، فهذه أقرب الدرجات إلى اليد.
- **لا أفهمه:** نختار منه الأهم في الامتحان، ونسأل عنه معلمًا أو زميلة هذا الأسبوع.

بعد ذلك نوزع الموضوعات على الأيام، ونترك يومين فارغين. فلا بد أن يطرأ شيء، والخطة التي لا متسع فيها تنهار عند أول زيارة مفاجئة أو وعكة عابرة.

## المذاكرة بالاسترجاع

إعادة القراءة وتلوين السطور يمنحان شعورًا بالإنجاز، لكن الذاكرة تقوى حين **نستخرج المعلومة من رؤوسنا**. نغلق الكتاب ونكتب ما نتذكره، ونحل أسئلة السنوات السابقة، ونشرح الدرس بصوت مسموع لأخ صغير أو حتى للجدار. ثم نراجع إجاباتنا، ونجمع أخطاءنا في صفحة خاصة ستصبح أنفع صفحة لدينا.

ونعود إلى كل موضوع في اليوم التالي، ثم بعد بضعة أيام، ثم مرة أخيرة قبل الامتحان. فثلاث مراجعات قصيرة متباعدة تثبّت الدرس أكثر من جلسة واحدة طويلة.

> الصعوبة التي نحس بها في أثناء التمرين هي في الغالب علامة على أننا نتعلم.

## جولات قصيرة

نخصص 25 دقيقة لمهمة واحدة والهاتف بعيد عنا، ثم نتحرك خمس دقائق. وبعد ثلاث جولات أو أربع نأخذ استراحة أطول. وإن كان البيت مزدحمًا بحثنا عن أهدأ ساعاته، أو لجأنا إلى مكتبة أو صف فارغ. أما المهام التي لا تحتاج إلى شاشة فنتركها لوقت انقطاع الكهرباء أو نفاد الباقة. وإذا ضاع يوم كامل، تابعنا في اليوم التالي من حيث توقفنا من غير أن نعاقب أنفسنا.

## اليومان الأخيران

1. حل نموذج امتحان كامل مع ضبط الوقت.
2. مراجعة صفحة الأخطاء.
3. تجهيز الأدوات، والتأكد من الموعد والقاعة.
4. **النوم.** فالدماغ يثبّت ما تعلمناه ونحن نيام، والسهر حتى الصباح يضر أكثر مما ينفع.

وفي القاعة نخرج زفيرًا بطيئًا، ونقرأ السؤال إلى آخره، ونبدأ بما نعرف جوابه. وإن غابت معلومة انتقلنا إلى غيرها ثم عدنا إليها. ونترك الدقائق الأخيرة للتأكد من أننا لم ننسَ سؤالًا في ظهر الورقة. ومهما كانت النتيجة، فهي تصف ورقة واحدة في يوم واحد، ولا تحدد قيمة صاحبها، والطرق بعدها أكثر من طريق.`,
  },
};

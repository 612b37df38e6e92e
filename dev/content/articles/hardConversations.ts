import type {SampleArticle} from '../types';

export const hardConversations: SampleArticle = {
  topic: 'family',
  daysAgo: 13,
  en: {
    title: 'Starting a hard conversation at home',
    body: `You want to change your subject, take a job in another town or simply have a little more privacy. You have had the conversation a hundred times in your head, and it always ends with a slammed door. No method can guarantee a yes, but some preparation makes it much more likely that you will be heard.

## Before you speak

Decide on **one thing** that you are asking for, and put it in a sentence. "I want more freedom" is hard to answer. "I would like to stay at the library until seven on Tuesdays" is something a person can agree to.

Then think about what might worry them. Behind many refusals is a fear about safety, money or what people will say. If you arrive with an answer to that fear, you are working on the same problem together.

Choose your moment as well. Avoid times when anyone is hungry, rushing or in front of guests. It may be easier to begin with one parent, while you are walking or cooking.

## While you talk

- **Begin with what you share.** "I know you want me to have a secure future. So do I."
- **Describe your own experience.** "I feel anxious every morning" is easier to hear than "You never listen."
- **Ask, then listen.** "What worries you most about this?"
- **Suggest a trial.** One month is easier to accept than for ever.

If voices rise, pause before anyone says something that is hard to take back.

> This matters to me, and so do you. Can we stop here and talk again tomorrow?

## If the answer is no

You have been thinking about this for months, and they have had ten minutes. A first reaction is often not the final one. Ask what would make them more comfortable, and give it some time. An aunt, an older brother or a teacher whom they respect may be able to help. If speaking is too hard, a short letter lets you finish your thought without being interrupted.

## When talking is not safe

This advice is for homes where disagreement is uncomfortable but not dangerous. If you fear being hit, locked in, thrown out or forced to marry, **you do not owe anyone that conversation**. Speak first to a counsellor, a protection service or another adult you trust, and make a plan for your safety. Choosing to wait, or to keep something private, can be the wise thing to do.`,
  },
  ar: {
    title: 'كيف نفتح حديثًا صعبًا في البيت؟',
    body: `قد يكون الموضوع تغيير التخصص، أو عملًا في مدينة أخرى، أو مجرد رغبة في قليل من الخصوصية. نجري الحوار في رؤوسنا مئة مرة، وينتهي كل مرة بباب يُغلق بعنف. لا توجد طريقة تضمن الموافقة، لكن بعض الاستعداد يزيد كثيرًا فرصة أن يُسمع كلامنا.

## قبل الكلام

نحدد **طلبًا واحدًا** ونصوغه في جملة واضحة. فعبارة «أريد حرية أكبر» يصعب الرد عليها، أما «أود البقاء في المكتبة حتى السابعة يوم الثلاثاء» فطلب يمكن قبوله أو مناقشته.

ثم نفكر في ما قد يقلق الأهل. فوراء كثير من الرفض خوف على سلامتنا، أو همّ المصاريف، أو حساب لكلام الناس. وحين نأتي ومعنا جواب عن هذا الخوف، نصبح شركاء في حل مشكلة واحدة بدل أن نكون خصومًا.

ولاختيار الوقت أثره أيضًا، فلا نفتح الموضوع مع جائع أو مستعجل، ولا أمام الضيوف. وقد يكون الأسهل أن نبدأ بأحد الوالدين، في أثناء المشي أو إعداد الطعام.

## في أثناء الحديث

- **نبدأ بما نتفق عليه:** «أعرف أن مستقبلي يهمكم، وهو يهمني أيضًا».
- **نصف ما نعيشه نحن:** فجملة «أشعر بالقلق كل صباح» أخف على السمع من «أنتم لا تفهمونني أبدًا».
- **نسأل ثم نصغي:** «ما أكثر ما يقلقكم في هذا الأمر؟».
- **نقترح فترة تجربة:** فالموافقة على شهر واحد أسهل من الموافقة على قرار دائم.

وإذا ارتفعت الأصوات، فالأفضل أن نتوقف قبل أن يقال كلام يصعب التراجع عنه.

> هذا الموضوع يهمني، وأنتم تهمونني أيضًا. هل نتوقف هنا ونكمل غدًا؟

## إذا كان الجواب «لا»

نحن نفكر في الأمر منذ أشهر، وهم سمعوا به قبل عشر دقائق، ورد الفعل الأول كثيرًا ما يتغير. يمكن أن نسأل عمّا يجعلهم أكثر اطمئنانًا، ثم نترك لهم وقتًا للتفكير. وقد تساعدنا خالة أو أخ أكبر أو معلمة يحترمون رأيها. وإن كان الكلام صعبًا، فرسالة قصيرة مكتوبة تتيح لنا إكمال الفكرة من دون مقاطعة. وإن وافقوا على جزء من طلبنا، فالتزامنا بما اتفقنا عليه يبني الثقة ويسهّل الحديث التالي.

## حين لا يكون الحديث آمنًا

هذه النصائح لبيوت يكون الخلاف فيها مزعجًا لا خطرًا. أما عند الخوف من الضرب أو الحبس أو الطرد أو الإجبار على الزواج، **فليس عليك خوض هذه المواجهة**. الأولى حينها هو الحديث مع مرشد أو جهة حماية أو شخص بالغ موثوق، ووضع خطة تحفظ سلامتك. وقد يكون الانتظار، أو الاحتفاظ ببعض الأمور لنفسك، هو القرار الحكيم، وليس في ذلك ضعف ولا جبن.`,
  },
};

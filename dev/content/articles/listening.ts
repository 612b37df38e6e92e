import type {SampleArticle} from '../types';

export const listening: SampleArticle = {
  topic: 'skills',
  daysAgo: 9,
  en: {
    title: 'Listening is something you can learn',
    body: `Think of the last time you felt better after talking to someone. They probably did not solve anything. More likely they gave you their attention, did not hurry you and did not make you feel foolish. That is the first thing peer educators practise, and anyone can learn it.

## Make room

Put your phone away and find a place where you will not be overheard. Many people speak more easily side by side than face to face, so a walk can work better than a serious talk across a table. If you only have five minutes, say so, and offer a time when you will have more.

Then ask one useful question: **"Do you want ideas, or do you want me to just listen?"**

## Three habits to practise

1. **Ask open questions.** "How has it been at home?" leaves more room than "Is everything okay?"
2. **Say back what you heard.** "So you are doing all this work, and nobody seems to notice." If you have it wrong, they will correct you, and that helps too.
3. **Let silence last.** Count slowly to five before you fill a pause. The most important sentence often comes after it.

## What closes the door

We usually say these things out of kindness, because it hurts to see a friend in pain:

- **Shrinking it:** "At least you have a job."
- **Taking over:** "The same thing happened to me, only worse."
- **Judging:** "Why did you go there in the first place?"
- **Rushing to fix it:** "What you need to do is simple."

If you catch yourself doing one, just say, "Sorry, I jumped in. Go on." And when you have no idea what to say, the truth is enough.

> I do not know what to say, but I am really glad you told me.

## Know your limits

Keep what you hear private, but never promise to keep every secret. If your friend is being hurt, or might hurt themselves or someone else, they need more help than one person can give. Tell them that, and decide together which safe adult or professional to go to. If the danger is immediate, call emergency services.

Heavy conversations can stay with you, so rest afterwards and find support of your own. Then, a few days later, send a short message to ask how things are. Remembering is part of listening.`,
  },
  ar: {
    title: 'الإصغاء مهارة نتعلمها',
    body: `لنتذكر آخر مرة شعرنا فيها بالراحة بعد الحديث مع أحد. الأرجح أنه لم يحلّ لنا مشكلة، وإنما منحنا انتباهه، ولم يستعجلنا، ولم يشعرنا بأن ما نقوله سخيف. هذا أول ما يتدرب عليه مثقفو الأقران، وفي وسع أي شخص أن يتعلمه.

## نفسح المجال أولًا

نضع الهاتف جانبًا، ونختار مكانًا لا يسمعنا فيه أحد. وكثير من الناس يسهل عليهم الكلام جنبًا إلى جنب أكثر منه وجهًا لوجه، ولذلك قد يكون المشي معًا أنفع من جلسة جادة حول طاولة. وإن لم يكن لدينا سوى خمس دقائق قلنا ذلك بصراحة، واقترحنا وقتًا أوسع.

ثم نطرح سؤالًا يختصر الكثير: **«ما الأنفع لك الآن: أن نفكر في حل، أم أن أسمعك فقط؟»**

## ثلاث عادات تستحق التمرين

1. **الأسئلة المفتوحة.** سؤال «كيف الأحوال في البيت هذه الأيام؟» يفتح بابًا أوسع من «هل كل شيء بخير؟».
2. **إعادة ما فهمناه بكلماتنا.** مثل: «إذن كل هذا الجهد منك، ولا أحد يلاحظه». وإن أخطأنا الفهم صحح لنا صاحب الحديث، وفي ذلك فائدة أيضًا.
3. **احتمال الصمت.** نعدّ ببطء إلى خمسة قبل أن نملأ السكوت بكلامنا، فكثيرًا ما تأتي أهم جملة بعده.

ولا يلزم إتقان الثلاث دفعة واحدة، بل يكفي اختيار عادة منها وتجربتها في أقرب حديث هذا الأسبوع.

## عبارات تغلق الباب

نقولها عادة بحسن نية، لأن رؤية صديق يتألم أمر صعب علينا:

- **التهوين:** «على الأقل لديك عمل».
- **خطف الحديث:** «حدث لي الشيء نفسه، بل أسوأ منه».
- **اللوم:** «وما الذي أخذك إلى هناك أصلًا؟».
- **استعجال الحل:** «الأمر بسيط، وهذا ما عليك فعله».

وإن انتبهنا إلى أننا وقعنا في واحدة منها، يكفي أن نقول: «عذرًا، قاطعتك. أنا أسمعك». وحين لا نجد ما نقوله، فالصدق يكفي.

> لا أعرف ماذا أقول، لكن ثقتك بي تعني لي الكثير، وأنا معك.

## نعرف حدودنا

نحفظ ما نسمعه ولا ننقله إلى أحد، لكننا لا نعد بكتمان كل شيء. فإذا كان الصديق يتعرض للأذى، أو قد يؤذي نفسه أو غيره، فهو يحتاج إلى أكثر مما يستطيع شخص واحد تقديمه. نصارحه بذلك، ونختار معه شخصًا بالغًا آمنًا أو مختصًا نلجأ إليه. وإن كان الخطر وشيكًا اتصلنا بالطوارئ من دون تأخير.

والأحاديث الثقيلة تترك أثرها في من يسمعها أيضًا، فمن حقنا أن نستريح بعدها وأن نطلب الدعم لأنفسنا. وبعد أيام قليلة نرسل رسالة قصيرة نسأل فيها عن الحال، فالتذكر جزء من الإصغاء، وبه يعرف صاحبنا أن كلامه لم يكن عبئًا علينا.`,
  },
};

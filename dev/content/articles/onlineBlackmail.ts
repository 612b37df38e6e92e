import type {SampleArticle} from '../types';

export const onlineBlackmail: SampleArticle = {
  topic: 'rights',
  daysAgo: 7,
  en: {
    title: 'If someone threatens you online',
    body: `Someone says that they have a private photo or conversation, and that they will send it to your family unless you pay, send more or meet them. It can happen to anyone, of any gender, and the person may be a stranger or someone you once trusted.

Before anything else: **this is not your fault**. Whatever you shared, and whether the picture is real or fake, the person making the threat is the one doing wrong. Blackmail is a crime in most countries.

## The first hour

They want you to feel rushed and alone. Slowing down takes away some of their power.

1. **Do not pay, send more or agree to meet.** Giving in usually brings new demands. If you already have, you can still stop now.
2. **Keep the evidence.** Take screenshots of the threats, the account name and the dates. Do not copy or forward intimate images, especially of anyone under 18.
3. **Stop replying.** Once you have the evidence, report the account to the platform and block it.
4. **Secure your accounts.** Change your passwords, turn on two-step verification, sign out of other devices and hide your friends list.

If you share a phone, keep the screenshots somewhere that only you or a trusted person can open.

## Tell one safe person

This is often the hardest step and the one that helps most. Choose someone who is likely to stay calm and stand by you. You do not have to show them anything.

> Someone is threatening me online. I am scared, and I need you to help me without blaming me.

For some people, family finding out is the real danger. If that is true for you, trust your judgement. Start with a counsellor, a legal aid centre or a service that protects young people or women. Tell them about that risk first, and ask what they will keep private before you give your name.

## Reporting

Many countries have a police unit for online crime, and the large platforms ban sharing intimate images without consent. Laws and procedures differ, so a legal adviser can explain what a report would involve for you. If something has already been posted, you can still ask for it to be removed.

## Look after yourself

Fear and shame can make it seem that your life is over. It is not. People come through this and go on to study, work and be loved. If you feel in danger or think of hurting yourself, get to someone safe or call emergency services now.`,
  },
  ar: {
    title: 'إذا هددك أحد على الإنترنت',
    body: `تصل رسالة من شخص يقول إن لديه صورة أو محادثة خاصة، وإنه سيرسلها إلى أهلك ما لم يحصل على مال أو صور أخرى أو لقاء. قد يحدث هذا لأي شاب أو فتاة، وقد يكون المبتز غريبًا أو شخصًا كان موضع ثقة.

قبل كل شيء: **الذنب ليس ذنبك**. مهما كان ما أُرسل، وسواء أكانت الصورة حقيقية أم مزيفة، فالمخطئ هو من يهدد. والابتزاز جريمة في معظم البلدان.

## في الساعة الأولى

يعتمد المبتز على الاستعجال والعزلة، ولذلك فإن التمهل يسلبه جزءًا من قوته.

1. **لا دفع ولا صور جديدة ولا لقاء.** فالاستجابة تجرّ في العادة مطالب أخرى. وإن حدث شيء من ذلك، فالتوقف الآن ما زال ممكنًا.
2. **حفظ الأدلة.** أي تصوير الشاشة بما فيها من تهديدات واسم الحساب والتواريخ، من دون نسخ الصور الحميمة أو إعادة إرسالها، ولا سيما صور من هم دون 18 عامًا.
3. **التوقف عن الرد.** وبعد حفظ الأدلة يأتي الإبلاغ عن الحساب في المنصة ثم حظره.
4. **تأمين الحسابات.** وذلك بتغيير كلمات المرور، وتفعيل التحقق بخطوتين، والخروج من الأجهزة الأخرى، وإخفاء قائمة الأصدقاء.

وإن كان الهاتف مشتركًا، فالأسلم حفظ الأدلة في مكان لا يفتحه غيرك أو عند شخص موثوق.

## إخبار شخص آمن

هذه غالبًا أصعب خطوة وأنفعها. والمناسب لها شخص يُتوقع منه أن يبقى هادئًا وأن يقف في صفك، وليس عليك إطلاعه على أي صورة. وإن صعب الكلام، فرسالة قصيرة مثل هذه تكفي للبداية:

> هناك من يهددني على الإنترنت. أشعر بالخوف، وأحتاج إلى مساعدتك من دون لوم.

وقد يكون علم الأهل هو الخطر الحقيقي عند بعضنا. إن كان هذا حالك فتقديرك لظروفك مهم، ويمكنك البدء بمرشد أو مركز للمساعدة القانونية أو جهة تعنى بحماية الشباب أو النساء. ومن المهم إخبارهم بهذا الخطر أولًا، وسؤالهم عن حدود السرية قبل ذكر اسمك.

## الإبلاغ

في بلدان كثيرة وحدات شرطة مختصة بالجرائم الإلكترونية، والمنصات الكبرى تمنع نشر الصور الحميمة من دون موافقة أصحابها. ولأن القوانين والإجراءات تختلف، فالاستشارة القانونية توضح لك ما يترتب على البلاغ في حالتك. وحتى لو نُشر شيء بالفعل، يبقى طلب حذفه ممكنًا.

## العناية بنفسك

قد يوحي الخوف والخجل بأن الحياة انتهت، وهي لم تنتهِ. كثيرون مروا بهذه التجربة ثم أكملوا دراستهم وعملهم وعاشوا بين من يحبهم. وعند الشعور بخطر، أو إن راودتك فكرة إيذاء نفسك، فلا بد من اللجوء فورًا إلى شخص آمن أو الاتصال بالطوارئ.`,
  },
};

import type {SampleArticle} from '../types';

export const firstJob: SampleArticle = {
  topic: 'work',
  daysAgo: 4,
  en: {
    title: 'Before you say yes to your first job',
    body: `After weeks of looking, an offer can feel like a favour that you must not question. But a job is an exchange: your time and effort for their money. Asking how that exchange works is normal, and a decent employer expects it.

Labour law differs from one country to the next, so treat this as a list of things to check where you live.

## Five questions to ask

1. **What exactly will I do?** "A bit of everything" can grow without end.
2. **How much is the pay, and when does it come?** Ask what is deducted, and compare it with the legal minimum if there is one.
3. **What are the hours?** Include breaks, days off and how overtime is paid.
4. **Is there a trial period?** Find out how long it lasts and what it pays.
5. **What happens if I am ill or injured?** Ask whether you will be registered for social insurance.

## Get it in writing

Ask for a contract in a language that you read well, take it home before signing, and keep a copy. Never sign a blank page, an undated resignation or a receipt for money that you have not received.

If there is no contract, send a friendly message that repeats what you agreed: the work, the hours, the pay and the first day. Keep the reply. From then on, **write down your hours and every payment**. A simple notebook can settle an argument months later.

> Being new to work does not make your time worth nothing.

## Signs to walk away from

- You have to pay a fee to get the job.
- They want to keep your passport or identity card. A copy is enough.
- Unpaid "training" has no end date.
- You are told to do dangerous work without instruction or protective equipment.
- Someone's comments, messages or touch make you uncomfortable, and you are told to put up with it.

If you are under 18, most countries give you extra protection, including limits on night shifts and hazardous work.

## If something goes wrong

When it feels safe, begin with a calm conversation and your notes: "I worked these hours and received this amount. Can we check it together?" If that fails, a labour office, a union or a legal aid centre can explain your options, often for free. Complaints can have deadlines, so ask early. With harassment or threats, you do not have to face the person first. Go straight to someone you trust.`,
  },
  ar: {
    title: 'قبل الموافقة على عملك الأول',
    body: `بعد أسابيع من البحث، قد يبدو عرض العمل معروفًا لا يليق أن نناقشه. لكن العمل تبادل: وقتك وجهدك مقابل أجر. والسؤال عن شروط هذا التبادل أمر طبيعي، يتوقعه كل صاحب عمل محترم ولا ينزعج منه.

تختلف قوانين العمل من بلد إلى آخر، ولذلك فما يلي قائمة بأمور تستحق التحقق منها في بلدك.

## خمسة أسئلة قبل البدء

1. **ما مهامي بالتحديد؟** فعبارة «قليل من كل شيء» قد تتسع بلا نهاية.
2. **كم الأجر، ومتى يُدفع؟** مع السؤال عن الخصومات، ومقارنته بالحد الأدنى للأجور إن وُجد.
3. **ما ساعات العمل؟** ويشمل ذلك الاستراحات وأيام العطلة وأجر الساعات الإضافية.
4. **هل هناك فترة تجربة؟** وكم مدتها، وما أجرها؟
5. **ماذا يحدث عند المرض أو الإصابة؟** وهل يشمل العمل التسجيل في الضمان الاجتماعي؟

## الكتابة تحفظ الحق

من المهم طلب عقد بلغة مفهومة لك، وقراءته في البيت على مهل قبل التوقيع، والاحتفاظ بنسخة منه. ولا توقيع أبدًا على ورقة بيضاء، ولا على استقالة بلا تاريخ، ولا على إيصال بمبلغ لم يصل إلى يدك.

وإن لم يكن هناك عقد، فيمكنك إرسال رسالة ودية تلخص الاتفاق: نوع العمل وساعاته وأجره وتاريخ بدايته، ثم الاحتفاظ بالرد. ومنذ اليوم الأول يفيد **تسجيل ساعات العمل وكل مبلغ مدفوع**، فدفتر صغير قد يحسم خلافًا يقع بعد أشهر. والأفضل حفظه في البيت، مع صورة من صفحاته على هاتفك.

> قلة الخبرة لا تعني أن وقتك بلا قيمة.

## علامات تدعو إلى الانسحاب

- طلب رسوم مقابل الحصول على الوظيفة.
- الإصرار على الاحتفاظ بجواز سفرك أو بطاقة هويتك، مع أن الصورة تكفي.
- «تدريب» بلا أجر وبلا موعد معروف لنهايته.
- تكليفك بعمل خطر من دون تدريب أو معدات وقاية.
- تعليقات أو رسائل أو لمسات تضايقك، ثم يقال لك إن عليك تحمّلها.

ولمن هم دون 18 عامًا حماية إضافية في معظم البلدان، منها قيود على العمل الليلي والأعمال الخطرة وعدد ساعات العمل في اليوم.

## إذا وقعت مشكلة

حين يكون الحديث آمنًا، نبدأ بحوار هادئ ومعنا ما سجلناه: «عملت هذه الساعات واستلمت هذا المبلغ، فهل نراجع الحساب معًا؟». فإن لم ينفع ذلك، أمكن التوجه إلى مكتب العمل أو النقابة أو مركز للمساعدة القانونية لمعرفة الخيارات المتاحة، وكثيرًا ما تكون الاستشارة مجانية. ولبعض الشكاوى مهلة محددة، فالأفضل عدم التأجيل.

أما في حالات التحرش أو التهديد، فليس عليك مواجهة الشخص أولًا. يمكنك اللجوء مباشرة إلى شخص موثوق، فسلامتك أهم من أي وظيفة.`,
  },
};

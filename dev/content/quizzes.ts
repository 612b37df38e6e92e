import type {Language} from '@halqa/contract';
import type {SampleQuiz} from './types';

export const sampleQuizzes: Record<Language, SampleQuiz>[] = [
  {
    en: {
      title: 'Sleep and stress',
      description: 'What really helps on a restless night?',
      questions: [
        {
          text: 'How much sleep do most teenagers need each night?',
          options: [
            '4 to 5 hours',
            '6 to 7 hours',
            '8 to 10 hours',
            '12 hours or more',
          ],
          correctIndex: 2,
          explanation:
            'A growing brain needs 8 to 10 hours. From about 18, most people need 7 to 9.',
        },
        {
          text: 'Which way of breathing helps your body calm down?',
          options: [
            'Slowly, with a longer breath out',
            'Quickly and deeply',
            'Holding your breath as long as you can',
          ],
          correctIndex: 0,
          explanation:
            'Your heart slows a little as you breathe out. Try four counts in and six counts out.',
        },
        {
          text: 'Coffee in the late afternoon can affect your sleep that night.',
          options: ['True', 'False'],
          correctIndex: 0,
          explanation:
            'Caffeine stays in your body for many hours. Tea, cola and energy drinks contain it too.',
        },
        {
          text: 'You have been lying awake for a long time. What is most likely to help?',
          options: [
            'Checking the time',
            'Scrolling until you drop off',
            'Trying harder to sleep',
            'Getting up to do something quiet in dim light',
          ],
          correctIndex: 3,
          explanation:
            'Go back when you feel sleepy, so that your brain links bed with sleep instead of worry.',
        },
      ],
    },
    ar: {
      title: 'النوم والتوتر',
      description: 'ما الذي يفيد حقًا في ليلة أرق؟',
      questions: [
        {
          text: 'كم ساعة من النوم يحتاج معظم المراهقين كل ليلة؟',
          options: [
            'من 4 إلى 5 ساعات',
            'من 6 إلى 7 ساعات',
            'من 8 إلى 10 ساعات',
            '12 ساعة أو أكثر',
          ],
          correctIndex: 2,
          explanation:
            'يحتاج الدماغ في سنوات النمو إلى ما بين 8 و10 ساعات. وبعد سن 18 يكفي معظمَ الناس ما بين 7 و9.',
        },
        {
          text: 'أي طريقة في التنفس تساعد الجسم على الهدوء؟',
          options: [
            'تنفس بطيء بزفير أطول',
            'تنفس سريع وعميق',
            'حبس النفس أطول مدة ممكنة',
          ],
          correctIndex: 0,
          explanation:
            'يتباطأ القلب قليلًا مع الزفير. يكفي العدّ إلى 4 مع الشهيق وإلى 6 مع الزفير.',
        },
        {
          text: 'قهوة آخر النهار قد تؤثر في نوم الليل.',
          options: ['صحيح', 'خطأ'],
          correctIndex: 0,
          explanation:
            'يبقى الكافيين في الجسم ساعات طويلة، وهو موجود أيضًا في الشاي والكولا ومشروبات الطاقة.',
        },
        {
          text: 'طال التقلب في الفراش ولم يأتِ النوم. ما الأنفع؟',
          options: [
            'مراقبة الساعة',
            'تصفح الهاتف حتى النعاس',
            'إجبار النفس على النوم',
            'النهوض إلى نشاط هادئ في ضوء خافت',
          ],
          correctIndex: 3,
          explanation:
            'نعود إلى الفراش حين يأتي النعاس، ليرتبط في الذهن بالنوم لا بالقلق.',
        },
      ],
    },
  },
  {
    en: {
      title: 'Safer online',
      description:
        'Five everyday moments that test your accounts and your privacy.',
      questions: [
        {
          text: 'A friend messages to ask for the code that just arrived on your phone. What do you do?',
          options: [
            'Send it, since it is a friend',
            'Keep it private and call the friend',
            'Send half of it',
          ],
          correctIndex: 1,
          explanation:
            'That code opens your account. Your friend’s account may have been stolen, so check another way.',
        },
        {
          text: 'Which password is the strongest?',
          options: [
            'Your name and year of birth',
            'Your phone number',
            'A short word with a symbol',
            'Five random words, used nowhere else',
          ],
          correctIndex: 3,
          explanation:
            'Length and randomness make a password hard to guess. Using it only once keeps one leak from opening everything.',
        },
        {
          text: 'A disappearing photo cannot be saved by the person who gets it.',
          options: ['True', 'False'],
          correctIndex: 1,
          explanation:
            'Any screen can be photographed with another phone, and you would not be told.',
        },
        {
          text: 'Someone threatens to share your private photos unless you pay. What is the best first step?',
          options: [
            'Save the threats and tell someone safe',
            'Pay once to end it',
            'Delete the whole chat',
            'Threaten them back',
          ],
          correctIndex: 0,
          explanation:
            'Paying often brings more demands. Keep the evidence and get support. It is not your fault.',
        },
        {
          text: 'Which detail in a photo could reveal where to find you?',
          options: [
            'A school uniform',
            'A shop sign',
            'The view from your window',
            'A location tag',
            'Any of these',
          ],
          correctIndex: 4,
          explanation:
            'Small clues add up. Check the background before you post.',
        },
      ],
    },
    ar: {
      title: 'أمانك على الإنترنت',
      description: 'خمسة مواقف يومية تختبر حماية حساباتك وخصوصيتك.',
      questions: [
        {
          text: 'وصلتك رسالة من صديق يطلب الرمز الذي ورد إلى هاتفك الآن. ما التصرف السليم؟',
          options: [
            'إرساله لأنه صديق',
            'عدم إرساله والاتصال بالصديق',
            'إرسال نصفه',
          ],
          correctIndex: 1,
          explanation:
            'هذا الرمز مفتاح حسابك. ربما سُرق حساب صديقك، فالأسلم التحقق بوسيلة أخرى.',
        },
        {
          text: 'أي كلمات المرور هذه أقوى؟',
          options: [
            'اسمك وسنة ميلادك',
            'رقم هاتفك',
            'كلمة قصيرة مع رمز',
            'خمس كلمات عشوائية لحساب واحد فقط',
          ],
          correctIndex: 3,
          explanation:
            'الطول والعشوائية يصعّبان التخمين، وعدم التكرار يمنع تسريبًا واحدًا من فتح كل حساباتك.',
        },
        {
          text: 'الصورة التي تختفي بعد المشاهدة لا يستطيع مستلمها حفظها.',
          options: ['صحيح', 'خطأ'],
          correctIndex: 1,
          explanation: 'يمكن تصوير أي شاشة بهاتف آخر، ولن يصلك تنبيه بذلك.',
        },
        {
          text: 'شخص يهدد بنشر صورك الخاصة ويطلب مالًا. ما أفضل خطوة أولى؟',
          options: [
            'حفظ التهديدات وإخبار شخص آمن',
            'الدفع مرة واحدة لإنهاء الأمر',
            'حذف المحادثة كلها',
            'الرد بتهديد مماثل',
          ],
          correctIndex: 0,
          explanation:
            'الدفع يجرّ غالبًا مطالب جديدة. المهم حفظ الأدلة وطلب الدعم، والذنب ليس ذنبك.',
        },
        {
          text: 'أي تفصيل في الصورة قد يكشف مكانك؟',
          options: [
            'الزي المدرسي',
            'لافتة متجر',
            'المنظر من نافذتك',
            'وسم الموقع',
            'كل ما سبق',
          ],
          correctIndex: 4,
          explanation:
            'التفاصيل الصغيرة يكمل بعضها بعضًا، فالخلفية تستحق نظرة قبل النشر.',
        },
      ],
    },
  },
  {
    en: {
      title: 'Being there for a friend',
      description: 'You do not have to be an expert to help.',
      questions: [
        {
          text: 'A friend says, "I can’t keep up with anything." Which reply helps most?',
          options: [
            '"Other people have it worse."',
            '"Just think positive."',
            '"That sounds heavy. Want to tell me more?"',
            '"Wait until you hear about my week."',
          ],
          correctIndex: 2,
          explanation:
            'It shows that you heard, and leaves room for them to say more.',
        },
        {
          text: 'Asking someone directly about suicide puts the idea in their head.',
          options: ['True', 'False'],
          correctIndex: 1,
          explanation:
            'Asking calmly does not raise the risk. It often brings relief and opens the way to help.',
        },
        {
          text: 'A friend’s life is in danger and they ask you to keep it secret. What do you do?',
          options: [
            'Stay with them and get help right away',
            'Keep the secret',
            'Wait a few days',
          ],
          correctIndex: 0,
          explanation:
            'Safety comes first. Tell them that you are calling a trusted adult or emergency services, and choose who together if you can.',
        },
        {
          text: 'Your friend goes quiet in the middle of talking. What usually helps?',
          options: [
            'Changing the subject',
            'Waiting a little',
            'Asking several questions at once',
          ],
          correctIndex: 1,
          explanation:
            'Hard things take time to put into words. A pause gives them that time.',
        },
        {
          text: 'Supporting someone is wearing you out. What is a healthy next step?',
          options: [
            'Disappear without a word',
            'Stay available all night',
            'Hide how tired you are',
            'Say what you can offer and help them find more support',
          ],
          correctIndex: 3,
          explanation:
            'Nobody can be another person’s only support. Honest limits help the friendship last.',
        },
      ],
    },
    ar: {
      title: 'كيف نسند أصدقاءنا؟',
      description: 'المساندة لا تحتاج إلى شهادة.',
      questions: [
        {
          text: 'يقول صديقك: «لم أعد أقدر على شيء». أي رد أنفع؟',
          options: [
            '«غيرك حاله أسوأ»',
            '«عليك بالتفكير الإيجابي»',
            '«يبدو الحمل ثقيلًا. أنا هنا لأسمعك»',
            '«أسبوعي أنا كان أصعب»',
          ],
          correctIndex: 2,
          explanation: 'هذا الرد يُشعره بأن كلامه وصل، ويفتح له باب الحديث.',
        },
        {
          text: 'السؤال المباشر عن الانتحار يزرع الفكرة في ذهن الشخص.',
          options: ['صحيح', 'خطأ'],
          correctIndex: 1,
          explanation:
            'السؤال الهادئ لا يزيد الخطر، بل كثيرًا ما يريح الشخص ويفتح طريق المساعدة.',
        },
        {
          text: 'حياة صديقتك في خطر، وتطلب منك كتمان الأمر. ما العمل؟',
          options: [
            'البقاء معها وطلب المساعدة فورًا',
            'كتمان السر',
            'الانتظار بضعة أيام',
          ],
          correctIndex: 0,
          explanation:
            'السلامة أولًا. نخبرها بأننا سنستعين بشخص بالغ موثوق أو بالطوارئ، ونشركها في الاختيار إن أمكن.',
        },
        {
          text: 'سكت صديقك في منتصف حديثه. ما الذي يفيد عادة؟',
          options: ['تغيير الموضوع', 'الانتظار قليلًا', 'طرح عدة أسئلة معًا'],
          correctIndex: 1,
          explanation:
            'الأمور الصعبة تحتاج إلى وقت حتى تصير كلامًا، والصمت يمنح هذا الوقت.',
        },
        {
          text: 'مساندة أحدهم صارت ترهقك. ما الخطوة السليمة؟',
          options: [
            'الاختفاء بلا تفسير',
            'السهر معه كل ليلة',
            'إخفاء التعب',
            'توضيح حدودك ومساعدته في إيجاد دعم آخر',
          ],
          correctIndex: 3,
          explanation:
            'لا أحد يستطيع أن يكون السند الوحيد لغيره، والحدود الصادقة تحفظ الصداقة.',
        },
      ],
    },
  },
  {
    en: {
      title: 'Everyday first aid',
      description:
        'Some home remedies help and some do harm. Can you tell them apart?',
      questions: [
        {
          text: 'What goes on a fresh burn first?',
          options: ['Toothpaste', 'Cool running water', 'Ice', 'Oil'],
          correctIndex: 1,
          explanation:
            'Cool it for 20 minutes. Get medical care if it is large or deep, or on the face or hands.',
        },
        {
          text: 'What is the right way to stop a nosebleed?',
          options: [
            'Tip the head back',
            'Lie flat',
            'Lean forward and pinch the soft part of the nose',
          ],
          correctIndex: 2,
          explanation:
            'Pinch for 10 to 15 minutes without letting go. Get medical help if it does not stop.',
        },
        {
          text: 'You should put something in the mouth of a person having a seizure.',
          options: ['True', 'False'],
          correctIndex: 1,
          explanation:
            'It can choke them. Protect their head, and call for an ambulance if it is their first seizure or lasts five minutes.',
        },
        {
          text: 'A cut is bleeding heavily. What comes first?',
          options: [
            'Firm pressure with a clean cloth',
            'Covering it with ground coffee',
            'Leaving it in the air',
          ],
          correctIndex: 0,
          explanation:
            'Steady pressure slows the bleeding. Keep pressing while someone calls for emergency help.',
        },
        {
          text: 'After hours in the sun, someone is very hot and confused. What do you do?',
          options: [
            'Let them sleep it off',
            'Give them coffee',
            'Wrap them in a blanket',
            'Call an ambulance and start cooling them',
          ],
          correctIndex: 3,
          explanation:
            'This may be heatstroke, which is an emergency. Move them to shade, wet their skin and fan them.',
        },
        {
          text: 'Burning charcoal in a closed room is dangerous even when there is no smoke.',
          options: ['True', 'False'],
          correctIndex: 0,
          explanation:
            'It gives off carbon monoxide, which you cannot see or smell. If anyone has a headache or feels dizzy, get outside and call for help.',
        },
      ],
    },
    ar: {
      title: 'إسعافات أولية لكل يوم',
      description: 'بعض وصفات البيت ينفع وبعضها يضر. فكيف نميّز بينها؟',
      questions: [
        {
          text: 'ما أول ما يوضع على الحرق؟',
          options: ['معجون الأسنان', 'ماء جارٍ معتدل البرودة', 'الثلج', 'الزيت'],
          correctIndex: 1,
          explanation:
            'يُبرَّد الحرق 20 دقيقة. وتلزم الرعاية الطبية إن كان واسعًا أو عميقًا أو في الوجه أو اليدين.',
        },
        {
          text: 'ما الطريقة الصحيحة لإيقاف نزيف الأنف؟',
          options: [
            'إرجاع الرأس إلى الخلف',
            'الاستلقاء على الظهر',
            'الميل إلى الأمام والضغط على الجزء اللين من الأنف',
          ],
          correctIndex: 2,
          explanation:
            'يستمر الضغط من 10 دقائق إلى 15 دقيقة بلا انقطاع. وإن لم يتوقف النزيف لزمت المساعدة الطبية.',
        },
        {
          text: 'يجب وضع شيء في فم المصاب بنوبة تشنج.',
          options: ['صحيح', 'خطأ'],
          correctIndex: 1,
          explanation:
            'قد يسبب ذلك الاختناق. نحمي رأسه، ونطلب الإسعاف إن كانت نوبته الأولى أو استمرت خمس دقائق.',
        },
        {
          text: 'جرح ينزف بغزارة. بماذا نبدأ؟',
          options: [
            'الضغط بقوة بقطعة قماش نظيفة',
            'تغطيته بالبن',
            'تركه مكشوفًا للهواء',
          ],
          correctIndex: 0,
          explanation:
            'الضغط المتواصل يبطئ النزيف. نستمر فيه بينما يتصل شخص آخر بالإسعاف.',
        },
        {
          text: 'بعد ساعات في الشمس، ارتفعت حرارة شخص وبدا مشوشًا. ما العمل؟',
          options: [
            'تركه ينام',
            'إعطاؤه قهوة',
            'لفّه ببطانية',
            'طلب الإسعاف والبدء بتبريده',
          ],
          correctIndex: 3,
          explanation:
            'قد تكون ضربة شمس، وهي حالة طارئة. ننقله إلى الظل ونبلل جلده ونحرّك الهواء حوله.',
        },
        {
          text: 'إشعال الفحم في غرفة مغلقة خطر حتى لو لم يظهر دخان.',
          options: ['صحيح', 'خطأ'],
          correctIndex: 0,
          explanation:
            'يطلق الفحم أول أكسيد الكربون، وهو غاز بلا لون ولا رائحة. عند الصداع أو الدوار يجب الخروج فورًا وطلب المساعدة.',
        },
      ],
    },
  },
];

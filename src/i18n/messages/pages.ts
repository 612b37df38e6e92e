export const en = {
  help: {
    title: 'Get help',
    emergencyLead: 'In danger right now?',
    emergency:
      'Call your local emergency number, or go to the nearest hospital.',
    call: 'Call {{phone}}',
    generalAdvice:
      "## You don't have to carry it alone\n\n- Tell one person you trust: a relative, a friend, a teacher or a counsellor.\n- A doctor or nurse at any health centre can listen and tell you where to go next.\n- If you are thinking of hurting yourself, stay near other people and tell one of them today.\n- If saying it is hard, write it down and show it.\n\n> Stories are anonymous, so we can't contact you about one. For help, reach out to someone directly.",
  },
  about: {
    title: 'About the network',
    version: 'Version {{appVersion}}',
    defaultText:
      'A halqa is the circle that forms around a storyteller. This is where our youth network shares what it learns, announces its events and listens to its members. There is always a free seat.',
  },
  privacy: {
    title: 'Privacy',
    promise: {
      title: 'Your stories carry no name',
      text: "Readers and editors never see who wrote a story, or that two stories have the same author. A stolen copy of our database wouldn't show it either.\nWe never email or notify you about a story. Reports are anonymous too.",
    },
    limits: {
      title: "What we can't protect against",
      text: 'Details in the text itself: a name, a school, a village, or an event that people know about.\nSomeone who has your unlocked phone or can read your email.\nGuesses from timing, such as joining or applying to an event on the day your story arrives.\nSomeone who controls our server or its disks, or holds its secret key.',
    },
    sharedPhone: {
      title: 'If you share this phone',
      text: 'Lock My stories and your draft with a PIN. Signing out erases your drafts and personal data from the phone.\nIf your email or a saved password is on this phone, someone could use it to sign in again without the PIN.\nWe ask the keyboard not to suggest words while you write, but some keyboards still learn them. Use its private mode if it has one.\nAnyone who uses this phone can see what is in Saved.',
    },
    editors: {
      title: 'What editors see',
      text: 'When you apply to an event: your display name, email address and answers. For quizzes they see totals only, never names.',
    },
    tracking: {
      title: 'No ads, no tracking',
      text: "Halqa talks only to the network's own server, which keeps no record of what you read or search for.",
    },
  },
};

export const ar = {
  help: {
    title: 'الدعم والمساعدة',
    emergencyLead: 'هل يوجد خطر الآن؟',
    emergency: 'يرجى الاتصال برقم الطوارئ في بلدك، أو التوجه إلى أقرب مستشفى.',
    call: 'اتصال: {{phone}}',
    generalAdvice:
      '## لا داعي لحمل هذا وحدك\n\n- البداية بإخبار شخص واحد موثوق: من الأهل أو الأصدقاء أو المعلمين أو المرشدين.\n- في أي مركز صحي من يصغي إليك ويدلّك على الخطوة التالية.\n- عند التفكير في إيذاء النفس، من المهم البقاء قرب الآخرين وإخبار أحدهم اليوم.\n- إن كان الكلام صعبًا فالكتابة تكفي.\n\n> القصص مجهولة المصدر، فلا يمكننا التواصل معك بشأنها. المساعدة تأتي بالتواصل المباشر.',
  },
  about: {
    title: 'عن الشبكة',
    version: 'الإصدار {{appVersion}}',
    defaultText:
      'الحلقة دائرة تلتفّ حول من يحكي. هنا تشارك شبكتنا الشبابية ما تتعلمه، وتعلن عن فعالياتها، وتصغي إلى أعضائها. وفي الحلقة دائمًا مكان لك.',
  },
  privacy: {
    title: 'الخصوصية',
    promise: {
      title: 'قصصك بلا اسم',
      text: 'لا يرى القرّاء ولا فريق التحرير من كتب القصة، ولا أن قصتين للشخص نفسه. وحتى لو سُرقت نسخة من قاعدة بياناتنا فلن تكشف ذلك.\nلا نرسل إليك أي بريد أو إشعار عن قصصك. والبلاغات مجهولة المصدر أيضًا.',
    },
    limits: {
      title: 'ما لا نستطيع الحماية منه',
      text: 'تفاصيل في النص نفسه: اسم أو مدرسة أو قرية أو حادثة يعرفها الناس.\nمن يمسك هاتفك وهو مفتوح، أو يستطيع قراءة بريدك.\nالتخمين من التوقيت، كإنشاء الحساب أو التقديم لفعالية في يوم وصول قصتك.\nمن يسيطر على خادمنا أو أقراصه، أو يملك مفتاحه السري.',
    },
    sharedPhone: {
      title: 'إن كان الهاتف مشتركًا',
      text: 'يمكن قفل «قصصي» ومسودتك برمز. وتسجيل الخروج يمحو مسوداتك وبياناتك الشخصية من الهاتف.\nإن كان بريدك مفتوحًا على هذا الهاتف أو كلمة مرورك محفوظة فيه، فقد يسجّل غيرك الدخول من جديد دون الرمز.\nنطلب من لوحة المفاتيح إيقاف الاقتراحات أثناء الكتابة، لكن بعض اللوحات يحفظ الكلمات رغم ذلك، فالأفضل تفعيل وضع التخفي فيها إن وُجد.\nأما «المحفوظات» فيراها كل من يستخدم هذا الهاتف.',
    },
    editors: {
      title: 'ما يراه فريق التحرير',
      text: 'عند التقديم لفعالية: اسم حسابك وبريدك وإجاباتك. أما الاختبارات فلا يرى الفريق إلا أرقامها الإجمالية، بلا أسماء.',
    },
    tracking: {
      title: 'لا إعلانات ولا تتبّع',
      text: 'لا يتصل التطبيق إلا بخادم الشبكة، ولا يحتفظ الخادم بأي سجل للقراءة أو البحث.',
    },
  },
};

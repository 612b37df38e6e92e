import type {EditorFormField} from '@halqa/contract';

export const sampleFields: EditorFormField[] = [
  {
    id: 'age',
    type: 'number',
    required: true,
    options: [],
    label: {en: 'Age', ar: 'العمر'},
  },
  {
    id: 'city',
    type: 'single',
    required: true,
    label: {en: 'Governorate', ar: 'المحافظة'},
    options: [
      {id: 'amman', label: {en: 'Amman', ar: 'عمّان'}},
      {id: 'irbid', label: {en: 'Irbid', ar: 'إربد'}},
    ],
  },
  {
    id: 'volunteered',
    type: 'yesNo',
    required: true,
    options: [],
    label: {en: 'Have you volunteered before?', ar: 'هل سبق لك التطوع؟'},
  },
  {
    id: 'motivation',
    type: 'longText',
    required: false,
    options: [],
    label: {en: 'Why do you want to take part?', ar: 'ما الذي يدفعك للمشاركة؟'},
  },
  {
    id: 'needs',
    type: 'multi',
    required: false,
    label: {
      en: 'What would help you attend?',
      ar: 'ما الذي يساعدك على الحضور؟',
    },
    options: [
      {id: 'transport', label: {en: 'Transport', ar: 'مواصلات'}},
      {id: 'signing', label: {en: 'Sign language', ar: 'لغة الإشارة'}},
    ],
  },
  {
    id: 'source',
    type: 'text',
    required: false,
    options: [],
    label: {en: 'How did you hear about us?', ar: 'كيف وصلك خبر الفعالية؟'},
  },
];

export const sampleMotivations = [
  'I want to start a circle at my university.',
  'أريد أن أبدأ حلقة في حيّنا.',
];

/** Days are counted from today. */
export const sampleEvents = [
  {
    title: {en: 'Peer educator training', ar: 'تدريب مثقفي الأقران'},
    location: {
      en: 'Youth centre, Amman\nSecond floor, step-free entrance',
      ar: 'مركز الشباب، عمّان\nالطابق الثاني، مدخل بلا درج',
    },
    description: {
      en: 'One day to learn how to open a hard conversation and lead a circle of your own. No experience needed.\n\nLunch and transport are covered.',
      ar: 'يوم واحد نتعلم فيه كيف نبدأ حديثًا صعبًا وكيف ندير حلقة بأنفسنا. لا حاجة إلى خبرة سابقة.\n\nالغداء والمواصلات علينا.',
    },
    day: 6,
    deadlineDay: 3,
    hours: ['10:00', '16:00'],
    capacity: 30,
    hasApplicants: true,
  },
  {
    title: {
      en: 'Theatre for change workshop',
      ar: 'ورشة المسرح من أجل التغيير',
    },
    location: {en: 'Cultural hall, Zarqa', ar: 'القاعة الثقافية، الزرقاء'},
    description: {
      en: 'We turn everyday problems into short scenes, and the audience steps in to try other endings.',
      ar: 'نحوّل مشكلات الحياة اليومية إلى مشاهد قصيرة، ويتدخل الجمهور ليجرّب نهايات أخرى.',
    },
    day: 14,
    deadlineDay: 10,
    hours: ['15:00', '18:00'],
    capacity: 3,
    hasApplicants: true,
    hasTestMember: true,
  },
  {
    title: {en: 'Regional youth forum', ar: 'منتدى الشباب الإقليمي'},
    location: {en: 'Online', ar: 'عبر الإنترنت'},
    description: {
      en: 'Circles from across the region share what worked this year and plan the next one.',
      ar: 'تتبادل حلقات المنطقة ما نجح معها هذا العام، وتخطط معًا للعام المقبل.',
    },
    day: 26,
    deadlineDay: -1,
    hours: ['17:00', '19:00'],
  },
  {
    title: {en: 'Forest walk and talk', ar: 'مشي وحديث في الغابة'},
    location: {en: 'Ajloun', ar: 'عجلون'},
    description: {
      en: 'An easy morning walk, with time to talk along the way.',
      ar: 'مسير صباحي خفيف، ووقت للحديث على الطريق.',
    },
    day: 30,
    deadlineDay: 25,
    hours: ['08:00', '12:00'],
    isCancelled: true,
  },
  {
    title: {en: 'Summer leadership camp', ar: 'مخيم القيادة الصيفي'},
    location: {en: 'Aqaba', ar: 'العقبة'},
    description: {
      en: 'For members who already lead a circle.',
      ar: 'لمن يديرون حلقات بالفعل.',
    },
    day: 120,
    deadlineDay: 100,
    hours: ['09:00', '18:00'],
    isDraft: true,
  },
  {
    title: {en: 'Health caravan', ar: 'القافلة الصحية'},
    location: {en: 'Mafraq', ar: 'المفرق'},
    description: {
      en: 'Games, questions and free check-ups, brought to three villages in one day.',
      ar: 'ألعاب وأسئلة وفحوص مجانية وصلت إلى ثلاث قرى في يوم واحد.',
    },
    day: -27,
    deadlineDay: -30,
    hours: ['09:00', '15:00'],
  },
  {
    title: {en: 'Safe streets campaign launch', ar: 'إطلاق حملة شوارع آمنة'},
    location: {en: 'Irbid', ar: 'إربد'},
    description: {
      en: 'A mural, an open microphone and the first pledges of the campaign.',
      ar: 'جدارية ومنصة مفتوحة وأولى تعهدات الحملة.',
    },
    day: -44,
    deadlineDay: -47,
    hours: ['11:00', '14:00'],
  },
];

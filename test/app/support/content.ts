import type {
  Album,
  Article,
  EditorQuestion,
  FormField,
  Language,
  MediaItem,
  NetworkEvent,
  Quiz,
  Story,
  Topic,
  User,
} from '@halqa/contract';

const createId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const ids = {
  user: createId(1),
  topic: createId(2),
  article: createId(3),
  story: createId(4),
  event: createId(5),
  appliedEvent: createId(6),
  application: createId(7),
  quiz: createId(8),
  question: createId(9),
  attempt: createId(10),
  album: createId(11),
  photo: createId(12),
  form: createId(13),
};

export const TODAY = '2027-01-10';
export const NOW = `${TODAY}T09:00:00.000Z`;

export const texts = {
  en: {
    topic: 'Friendship',
    articleTitle: 'How to listen',
    articleBody: 'Let your friend finish the sentence.',
    storyTitle: 'My first circle',
    storyBody: 'I sat by the door for three weeks before I said a single word.',
    eventTitle: 'Theatre workshop',
    eventDescription: 'A day of games and short scenes.',
    location: 'The youth centre',
    fieldLabel: 'Why do you want to come?',
    quizTitle: 'Sleep basics',
    question: 'How long should you sleep?',
    option: 'Eight hours',
    otherOption: 'Four hours',
    albumTitle: 'Summer camp',
    pageBody: 'We are here to listen.',
    contactName: 'Support line',
  },
  ar: {
    topic: 'الصداقة',
    articleTitle: 'كيف نصغي',
    articleBody: 'Zoom هو مكان ورشة اليوم (الساعة 5).',
    storyTitle: 'حلقتي الأولى',
    storyBody: 'جلست قرب الباب ثلاثة أسابيع كاملة قبل أن أقول كلمة واحدة.',
    eventTitle: 'ورشة المسرح',
    eventDescription: 'يوم من الألعاب والمشاهد القصيرة.',
    location: 'مركز الشباب',
    fieldLabel: 'ما سبب رغبتك في الحضور؟',
    quizTitle: 'أساسيات النوم',
    question: 'كم ساعة نحتاج من النوم؟',
    option: 'ثماني ساعات',
    otherOption: 'أربع ساعات',
    albumTitle: 'المخيم الصيفي',
    pageBody: 'نحن هنا لنصغي.',
    contactName: 'خط الدعم',
  },
};

export function getLocalizedText(key: keyof typeof texts.en) {
  return {en: texts.en[key], ar: texts.ar[key]};
}

export const user: User = {
  id: ids.user,
  email: 'editor@example.org',
  role: 'editor',
  displayName: 'Test editor',
  locale: 'en',
  notifyEvents: true,
  notifyQuizzes: true,
  hasPassword: true,
  createdAt: TODAY,
};

export const photo: MediaItem = {
  id: ids.photo,
  albumId: ids.album,
  type: 'photo',
  status: 'ready',
  url: `/media/${ids.photo}/800x600.webp`,
  thumbUrl: `/media/${ids.photo}/thumb.webp`,
  width: 800,
  height: 600,
  durationSec: null,
};

/** One public item of each type. */
export function createContent(language: Language) {
  const text = texts[language];
  const revision = {language, version: 1};
  const topic: Topic = {
    id: ids.topic,
    name: text.topic,
    description: '',
    language,
  };
  const article: Article = {
    ...revision,
    id: ids.article,
    kind: 'post',
    title: text.articleTitle,
    body: text.articleBody,
    excerpt: text.articleBody,
    readingMinutes: 1,
    topic: ids.topic,
    coverUrl: photo.url,
    coverSeed: ids.article,
    publishedAt: NOW,
    translationId: null,
  };
  const story: Story = {
    ...revision,
    id: ids.story,
    topic: ids.topic,
    title: text.storyTitle,
    body: text.storyBody,
    contentNote: null,
    approvedAt: TODAY,
  };
  const field: FormField = {
    id: 'reason',
    label: text.fieldLabel,
    type: 'longText',
    required: true,
    options: [],
  };
  const event: NetworkEvent = {
    ...revision,
    id: ids.event,
    title: text.eventTitle,
    description: text.eventDescription,
    location: text.location,
    coverUrl: null,
    status: 'published',
    timeZone: 'Asia/Amman',
    timeZoneName: 'Amman',
    startsAt: '2027-01-20T07:00:00.000Z',
    endsAt: '2027-01-20T13:00:00.000Z',
    applyDeadline: '2027-01-18T15:00:00.000Z',
    utcOffsets: {startsAt: 180, endsAt: 180, applyDeadline: 180},
    capacity: 20,
    placesLeft: 20,
    formId: ids.form,
    fields: [field],
    mediaCount: 1,
    albumIds: [ids.album],
  };
  const question: EditorQuestion = {
    id: ids.question,
    text: text.question,
    options: [text.option, text.otherOption],
    correctIndex: 0,
    explanation: null,
  };
  const quiz: Quiz = {
    ...revision,
    id: ids.quiz,
    title: text.quizTitle,
    description: '',
    publishedAt: NOW,
    questionCount: 1,
    questions: [question],
    translationId: null,
  };
  const album: Album = {
    ...revision,
    id: ids.album,
    title: text.albumTitle,
    eventId: ids.event,
    coverUrl: photo.thumbUrl,
    day: TODAY,
    photoCount: 1,
    videoCount: 0,
    createdAt: NOW,
  };
  return {topic, article, story, field, event, question, quiz, album};
}

import type {SampleArticle} from './types';

/** A negative daysAgo is a day in the coming week. */
export const scheduledSamplePosts: SampleArticle[] = [
  {
    topic: 'health',
    daysAgo: -1,
    en: {
      title: 'A short walk still counts',
      body: `Moving does not need a gym or special shoes. Take the stairs, get off the bus one stop early, or walk while you talk to a friend.

**Ten minutes is a real start.** Notice how you feel before and after.`,
    },
    ar: {
      title: 'المشي القصير يُحسب أيضًا',
      body: `لا تحتاج الحركة إلى نادٍ أو حذاء خاص. يكفي صعود الدرج، أو النزول من الحافلة قبل محطة، أو المشي أثناء مكالمة.

**عشر دقائق بداية حقيقية.** كيف كان المزاج قبلها، وكيف صار بعدها؟`,
    },
  },
  {
    topic: 'school',
    daysAgo: -3,
    en: {
      title: 'Someone else has the same question',
      body: `When a lesson stops making sense, you are rarely the only one who is lost.

Try saying: "I followed until this step. Can we go over it again?" If asking in class is too much, write the question down and hand it over afterwards.`,
    },
    ar: {
      title: 'سؤالك في بال غيرك أيضًا',
      body: `حين يصعب فهم الدرس، فالأغلب أن في الصف من يشاركك الحيرة.

جملة تفيد: «فهمت حتى هذه الخطوة، فهل يمكن أن نعيدها؟». وإن كان السؤال أمام الجميع صعبًا، فيمكن كتابته على ورقة وتسليمه بعد الحصة.`,
    },
  },
  {
    topic: 'family',
    daysAgo: -4,
    en: {
      title: 'A small challenge: say what the thanks is for',
      body: `Pick one thing that someone at home did for you this week, and thank them for exactly that.

"Thank you for keeping my dinner warm" tells them that you noticed.`,
    },
    ar: {
      title: 'تحدٍّ صغير: شكر له سبب',
      body: `تحدي اليوم أن نشكر شخصًا في البيت على شيء محدد فعله من أجلنا هذا الأسبوع.

عبارة مثل «شكرًا على العشاء الذي بقي دافئًا» تقول له إننا انتبهنا.`,
    },
  },
];

export const draftSamplePost = {
  topic: 'network',
  title: 'What should our next circles talk about?',
  body: 'We are planning the topics for next month. Bring one idea to your circle this week.',
} as const;

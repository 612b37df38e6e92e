export const en = {
  quizEditor: {
    new: 'New quiz',
    questions: 'Questions',
    options: 'Options (tick the correct one)',
    markCorrect: 'Option {{number}} is correct',
    explanation: 'Explanation (optional)',
    nothingToPreview: 'Finish one question to preview the quiz.',
    partialPreview: "The preview leaves out questions that aren't ready.",
    deleteMessage: "The quiz and everyone's results for it are erased.",
    statistics: 'Results',
    members: 'Members who took it',
    attempts: 'Attempts',
    guestsNotCounted: "Guests' answers aren't stored, so they aren't counted.",
    rightFirstTime:
      '{{percentage}}% right the first time ({{correctCount}} of {{answerCount}})',
    notAnswered: 'No first answers yet',
    noAttempts: 'Nobody has taken it yet',
    noAttemptsMessage: "You'll see totals for each question here, never names.",
  },
};

export const ar = {
  quizEditor: {
    new: 'اختبار جديد',
    questions: 'الأسئلة',
    options: 'الخيارات (مع تحديد الصحيح)',
    markCorrect: 'الخيار {{number}} هو الصحيح',
    explanation: 'الشرح (اختياري)',
    nothingToPreview: 'المعاينة تحتاج إلى سؤال مكتمل واحد على الأقل.',
    partialPreview: 'لا تشمل المعاينة الأسئلة غير المكتملة.',
    deleteMessage: 'سيُمحى الاختبار ونتائج الجميع فيه.',
    statistics: 'النتائج',
    members: 'عدد المشاركين',
    attempts: 'عدد المحاولات',
    guestsNotCounted: 'إجابات الزوار لا تُحفظ، فلا تدخل في هذه الأرقام.',
    rightFirstTime:
      'إجابات صحيحة من أول مرة: {{correctCount}} من {{answerCount}} ({{percentage}}%)',
    notAnswered: 'لا إجابات أولى بعد',
    noAttempts: 'لم يجرّبه أحد بعد',
    noAttemptsMessage: 'ستظهر هنا أرقام كل سؤال، بلا أسماء.',
  },
};

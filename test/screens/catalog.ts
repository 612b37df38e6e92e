import {sampleArticles} from '../../dev/content/articles';
import {sampleEvents} from '../../dev/content/events';
import {samplePosts} from '../../dev/content/posts';
import {sampleQuizzes} from '../../dev/content/quizzes';
import {PIN_LENGTH} from '../../src/services/pinLock';

/** A step is the message key of a button or tab, or a function of the phone. */
export async function runStep(phone, step) {
  if (typeof step === 'function') {
    return step(phone);
  }
  const role = step.startsWith('tabs.') ? 'tab' : 'button';
  const name = new RegExp(`^${phone.t(step.replace('button:', ''))}`);
  await phone.page.getByRole(role, {name}).first().click();
}

const tapSample = getText => phone => phone.tapText(getText(phone.language));
const fillField = (key, text) => phone =>
  phone.fillField(phone.t(key), text[phone.language] ?? text);
const tapFirstItem = phone => phone.tapButton(/^.?1\. /);
const goOffline = phone => phone.goOffline();

const [newestArticle] = sampleArticles.toSorted(
  (first, second) => first.daysAgo - second.daysAgo,
);
const openArticle = tapSample(language => newestArticle[language].title);
const openPost = tapSample(language => samplePosts[0][language].title);
const openEvent = tapSample(language => sampleEvents[0].title[language]);
const openAlbum = tapSample(language => sampleEvents[5].title[language]);
const openQuiz = tapSample(language => sampleQuizzes[0][language].title);
const chooseOption = index => phone =>
  phone.page.getByRole('radio').nth(index).click();

// Every answer is correct but the second.
const answerQuiz = sampleQuizzes[0].en.questions.flatMap(
  ({correctIndex, options}, index, questions) => [
    chooseOption(
      index === 1 ? (correctIndex + 1) % options.length : correctIndex,
    ),
    index < questions.length - 1 ? 'common.next' : 'quizzes.submit',
  ],
);

const writeStory = [
  'tabs.StoriesTab',
  'stories.share',
  tapSample(language => ({en: 'School', ar: 'المدرسة'})[language]),
  fillField('composer.body', {
    en: 'In my last year at school I was afraid to speak in class. Then I joined a circle, and someone listened. If you want to talk, call 079 000 0000',
    ar: 'في سنتي الأخيرة في المدرسة كنت أخاف من الكلام. ثم انضممت إلى حلقة، وهناك سمعني أحد. من أراد الحديث فهذا رقمي ٠٧٩٠٠٠٠٠٠٠',
  }),
];

const enterPin = Array(PIN_LENGTH).fill(phone => phone.tapButton('1'));
const more = 'tabs.MoreTab';
const desk = 'tabs.EditorTab';
const signIn = ['tabs.StoriesTab', 'stories.share'];
const album = [more, 'gallery.title', openAlbum];
const editorEvent = [desk, 'button:tabs.EventsTab', openEvent];
const editorQuiz = [desk, 'button:tabs.QuizzesTab', openQuiz];

/** How to reach every screen of the sample content, by role. */
export const catalog = {
  guest: {
    home: [],
    'home-offline': [goOffline],
    article: [openArticle],
    'text-size': [openArticle, 'reading.textSize'],
    topic: [openArticle, 'reading.seeAll'],
    search: ['search.title'],
    'search-results': [
      'search.title',
      fillField('search.placeholder', {en: 'exams', ar: 'الامتحان'}),
    ],
    saved: ['reading.save', more, 'reading.saved'],
    'saved-empty': [more, 'reading.saved'],
    stories: ['tabs.StoriesTab'],
    story: ['tabs.StoriesTab', phone => phone.tapText(/…$/)],
    'load-failed': ['tabs.StoriesTab', goOffline, 'language.showOther'],
    gone: [
      phone =>
        phone.page.evaluate(() =>
          window.phone.openLink('halqa://quiz/missing'),
        ),
    ],
    'sign-in': signIn,
    'sign-in-password': [...signIn, 'auth.usePassword', 'auth.signIn'],
    'sign-in-register': [...signIn, 'auth.registerTitle'],
    'sign-in-code': [
      ...signIn,
      fillField('auth.email', 'you@example.org'),
      'auth.emailCode',
    ],
    event: ['tabs.EventsTab', openEvent],
    quizzes: ['tabs.QuizzesTab'],
    'quiz-player': ['tabs.QuizzesTab', openQuiz, ...answerQuiz.slice(0, 3)],
    'quiz-result': ['tabs.QuizzesTab', openQuiz, ...answerQuiz],
    'quiz-result-offline': [
      'tabs.QuizzesTab',
      openQuiz,
      goOffline,
      ...answerQuiz,
    ],
    'my-results': [
      'tabs.QuizzesTab',
      openQuiz,
      ...answerQuiz,
      'common.done',
      'quizzes.myResults',
    ],
    albums: [more, 'gallery.title'],
    album,
    'media-viewer': [...album, phone => phone.tapButton(/0:06/)],
    help: [more, 'help.title'],
    privacy: [more, 'privacy.title'],
    about: [more, 'about.title'],
  },
  member: {
    notifications: ['notifications.title'],
    report: ['tabs.StoriesTab', 'stories.options', 'stories.report'],
    composer: writeStory,
    'composer-name': [
      ...writeStory,
      fillField('composer.body', {
        en: 'The teacher said, "Yousef, stand up", and the whole class turned to look.',
        ar: 'قالت المعلمة: «قفي يا مريم»، فالتفت الصف كله إليّ ولم أعرف ماذا أقول.',
      }),
    ],
    'composer-reminder': [...writeStory, 'composer.send'],
    'my-stories': [more, 'myStories.title'],
    'set-pin': [more, 'myStories.title', 'pin.set'],
    'pin-lock': [
      more,
      'myStories.title',
      'pin.set',
      ...enterPin,
      phone => phone.getText(phone.t('pin.repeat')).waitFor(),
      ...enterPin,
      phone => phone.getText(phone.t('pin.remove')).waitFor(),
      phone => phone.restartApp(),
      more,
      'myStories.title',
    ],
    events: ['tabs.EventsTab'],
    'application-form': [
      'tabs.EventsTab',
      openEvent,
      'events.apply',
      chooseOption(1),
      'events.submit',
    ],
    'my-applications': [more, 'events.myApplications', 'events.showAnswers'],
    more: [more],
    account: [more, 'account.title'],
    'set-password': [more, 'account.title', 'account.changePassword'],
    'delete-account': [more, 'account.title', 'account.delete'],
  },
  editor: {
    desk: [desk],
    moderation: [desk, 'desk.moderation'],
    'moderation-reported': [
      desk,
      'desk.moderation',
      'moderation.queues.reported',
    ],
    'moderation-list': [desk, 'desk.moderation', 'moderation.showList'],
    'editor-articles': [desk, 'articleEditor.listTitle'],
    'article-editor': [desk, 'articleEditor.listTitle', openPost],
    'article-editor-schedule': [
      desk,
      'articleEditor.newPost',
      'articleEditor.timings.later',
    ],
    'article-preview': [
      desk,
      'articleEditor.listTitle',
      openPost,
      'editor.preview',
    ],
    'editor-events': editorEvent.slice(0, 2),
    'event-editor': editorEvent,
    'form-builder': [
      ...editorEvent,
      phone => phone.tapButton(/^.?2\. /),
      'editor.addOption',
    ],
    'form-preview': [...editorEvent, 'editor.preview'],
    'application-events': [desk, 'applications.title'],
    applications: [
      desk,
      'applications.title',
      openEvent,
      phone => phone.tapText('applicant2@example.org'),
    ],
    'editor-quizzes': editorQuiz.slice(0, 2),
    'quiz-editor': editorQuiz,
    'quiz-builder': [
      ...editorQuiz,
      tapFirstItem,
      'editor.addOption',
      'common.save',
    ],
    'quiz-preview': [...editorQuiz, 'editor.preview'],
    'quiz-statistics': [...editorQuiz.slice(0, 2), 'quizEditor.statistics'],
    'editor-albums': [desk, 'albumEditor.listTitle'],
    'album-media': [desk, 'albumEditor.listTitle', openAlbum],
    'media-preview': [
      desk,
      'albumEditor.listTitle',
      openAlbum,
      phone => phone.tapButton(/0:06/),
      'common.view',
    ],
    'album-editor': [
      desk,
      'albumEditor.listTitle',
      'albumEditor.new',
      'events.event',
    ],
    'editor-settings': [desk, 'settings.title'],
    'editor-topics': [desk, 'settings.title', 'reading.topics'],
    'topic-editor': [
      desk,
      'settings.title',
      'reading.topics',
      'settings.newTopic',
    ],
    'page-editor': [desk, 'desk.fillHelp', 'settings.addContact'],
    editors: [desk, 'settings.title', 'settings.editors'],
  },
};

/** What a new network's first guest and first editor see. */
export const emptyCatalog = {
  guest: {
    'home-empty': [],
    'events-empty': ['tabs.EventsTab'],
    'stories-empty': ['tabs.StoriesTab'],
    'quizzes-empty': ['tabs.QuizzesTab'],
  },
  editor: {'desk-empty': [desk]},
};

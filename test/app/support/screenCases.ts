import {language, t} from './app';
import {createContent, ids, texts, user} from './content';

const text = texts[language];
const {article, field, question} = createContent(language);
const photoLabel = t('gallery.itemLabels.photo', {number: 1});
const viewerCase = [
  t('common.position', {index: 1, total: 1}),
  {albumId: ids.album, mediaId: ids.photo},
];

/** By tab, then by screen: [text that the loaded screen shows, route params]. */
export const tabScreenCases = {
  HomeTab: {
    Home: [text.articleTitle],
    Topic: [text.articleTitle, {id: ids.topic}],
    Notifications: [text.quizTitle],
  },
  EventsTab: {
    Events: [text.eventTitle],
    MyApplications: [text.eventTitle],
    Albums: [text.albumTitle, {}],
    Album: [photoLabel, {id: ids.album}],
  },
  StoriesTab: {Stories: [text.storyBody]},
  QuizzesTab: {Quizzes: [text.quizTitle], MyResults: [text.quizTitle]},
  MoreTab: {
    More: [user.email],
    Saved: [t('reading.nothingSaved')],
    Privacy: [t('privacy.promise.title')],
    About: [text.pageBody],
    Account: [user.displayName],
    MyStories: [text.storyTitle],
  },
  EditorTab: {
    Desk: [t('desk.drafts', {count: 3})],
    EditorArticles: [text.articleTitle],
    EditorEvents: [text.eventTitle],
    ApplicationEvents: [text.eventTitle],
    EditorQuizzes: [text.quizTitle],
    EditorAlbums: [text.albumTitle],
    EditorSettings: [t('settings.editorsHint')],
    EditorTopics: [text.topic],
  },
};

export const rootScreenCases = {
  Tabs: [text.articleTitle],
  SignIn: [t('auth.emailCode'), {reason: 'general'}],
  SetPassword: [t('auth.passwordLabels.reset')],
  DeleteAccount: [t('account.storyChoices.keep')],
  Article: [text.articleBody, {id: ids.article}],
  Search: [t('search.introMessage')],
  Help: [text.contactName],
  Story: [text.storyBody, {id: ids.story}],
  StoryComposer: [text.topic, {}],
  SetPin: [t('pin.setMessage')],
  Event: [text.eventDescription, {id: ids.event}],
  ApplicationForm: [text.fieldLabel, {eventId: ids.event}],
  QuizPlayer: [text.question, {id: ids.quiz}],
  QuizResult: [text.question, {attemptId: ids.attempt}],
  MediaViewer: viewerCase,
  Moderation: [text.storyBody, {queue: 'pending'}],
  Applications: [user.displayName, {eventId: ids.event}],
  ArticleEditor: [text.articleBody, {id: ids.article}],
  ArticlePreview: [text.articleBody, {article}],
  EventEditor: [text.eventDescription, {id: ids.event}],
  FormPreview: [text.fieldLabel, {fields: [field], language}],
  QuizEditor: [text.quizTitle, {id: ids.quiz}],
  QuizPreview: [
    text.question,
    {title: text.quizTitle, language, questions: [question]},
  ],
  QuizStatistics: [text.question, {id: ids.quiz}],
  AlbumEditor: [text.albumTitle, {id: ids.album}],
  AlbumMedia: [photoLabel, {id: ids.album}],
  MediaPreview: viewerCase,
  TopicEditor: [text.topic, {id: ids.topic}],
  PageEditor: [text.pageBody, {name: 'help'}],
  Editors: [user.email],
};

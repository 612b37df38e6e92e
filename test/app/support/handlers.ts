import {
  createArticleResult,
  scoreAnswers,
  type EditorAlbum,
  type EditorArticle,
  type EditorEvent,
  type EditorQuiz,
  type EditorTopic,
  type Language,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@halqa/contract';
import {
  createContent,
  getLocalizedText,
  ids,
  NOW,
  photo,
  texts,
  TODAY,
  user,
} from './content';

export type Handlers = {
  [Name in RouteName]?: (request: RouteRequest<Name>) => RouteResponse<Name>;
};

const PENDING_REVIEW = {
  status: 'pending',
  reason: null,
  createdAt: TODAY,
} as const;
const APPLICATION = {
  id: ids.application,
  eventId: ids.appliedEvent,
  status: 'submitted',
  answers: {},
  createdAt: NOW,
  updatedAt: NOW,
} as const;

function createPage<Item>(...items: Item[]) {
  return {items, nextCursor: null, fallback: false};
}

function createPublicHandlers(language: Language): Handlers {
  const {topic, article, story, event, quiz, album} = createContent(language);
  const {pageBody, contactName} = texts[language];
  return {
    listChanges: () => ({items: [], nextCursor: null, nextSince: TODAY}),
    listTopics: () => createPage(topic),
    listArticles: ({query}) =>
      createPage({...article, kind: query.kind ?? 'post'}),
    getArticle: () => article,
    search: () => createPage(createArticleResult(article)),
    listStories: () => createPage(story),
    getStory: () => story,
    listEvents: () => ({...createPage(event), otherLanguageCount: 0}),
    getEvent: ({params}) => ({...event, ...params}),
    listQuizzes: () => createPage(quiz),
    getQuiz: () => quiz,
    listAlbums: () => createPage(album),
    getAlbum: () => album,
    listAlbumMedia: () => createPage(photo),
    getPage: ({params}) => ({
      ...params,
      language,
      body: pageBody,
      contacts: [{name: contactName, details: '', phone: '000 000'}],
    }),
  };
}

function createMemberHandlers(language: Language): Handlers {
  const {story, field, event, question, quiz} = createContent(language);
  const attempt = {
    ...scoreAnswers([question], [0]),
    id: ids.attempt,
    quizId: quiz.id,
    quizTitle: quiz.title,
    language,
    finishedAt: NOW,
  };
  return {
    signInWithPassword: () => ({
      token: 'test-token',
      revocationKey: 'test-key',
      user,
    }),
    getMe: () => user,
    updateMe: ({body}) => ({...user, ...body}),
    registerDevice: () => ({}),
    listMyStories: () => createPage({...story, ...PENDING_REVIEW}),
    listMyApplications: () =>
      createPage({
        ...APPLICATION,
        fields: [field],
        event: {...event, id: ids.appliedEvent},
      }),
    listMyAttempts: () => createPage(attempt),
    listMyBestScores: () => createPage(attempt),
    listMyReminders: () => createPage(),
    listMyNotifications: () =>
      createPage({
        key: `quiz:${quiz.id}`,
        type: 'quiz',
        id: quiz.id,
        title: quiz.title,
        body: question.text,
        sequence: 1,
        createdAt: NOW,
      }),
  };
}

function createEditorItems(language: Language) {
  const content = createContent(language);
  const publication = {status: 'published', translationOf: null} as const;
  const topic: EditorTopic = {
    id: ids.topic,
    name: getLocalizedText('topic'),
    description: {},
    version: 1,
  };
  const article: EditorArticle = {
    ...content.article,
    ...publication,
    isScheduled: false,
    updatedAt: NOW,
  };
  const event: EditorEvent = {
    ...content.event,
    title: getLocalizedText('eventTitle'),
    description: getLocalizedText('eventDescription'),
    location: getLocalizedText('location'),
    startsAt: '2027-01-20T10:00',
    endsAt: '2027-01-20T16:00',
    applyDeadline: '2027-01-18T18:00',
    fields: [
      {...content.field, label: getLocalizedText('fieldLabel'), options: []},
    ],
    isOver: false,
    applicationCounts: {submitted: 1, accepted: 0, declined: 0, withdrawn: 0},
  };
  const quiz: EditorQuiz = {
    ...content.quiz,
    ...publication,
    questions: [content.question],
  };
  const album: EditorAlbum = {
    ...content.album,
    title: getLocalizedText('albumTitle'),
    eventTitle: event.title,
    coverId: photo.id,
  };
  return {...content, topic, article, event, quiz, album};
}

function createEditorHandlers(language: Language): Handlers {
  const {topic, article, story, field, event, question, quiz, album} =
    createEditorItems(language);
  return {
    getOverview: () => ({
      week: [{day: TODAY, posts: [article]}],
      pendingStoryCount: 1,
      reportedStoryCount: 0,
      submittedApplicationCount: 1,
      draftArticleCount: 3,
      upcomingEventCount: 1,
      publishedQuizCount: 1,
      albumCount: 1,
      hasHelpContacts: true,
    }),
    listEditors: () => createPage(user),
    listEditorTopics: () => createPage(topic),
    getEditorTopic: () => topic,
    listEditorArticles: () => createPage(article),
    getEditorArticle: () => article,
    listModeratedStories: () =>
      createPage({
        ...story,
        ...PENDING_REVIEW,
        reportCount: 0,
        reportsByReason: {},
      }),
    listEditorEvents: () => createPage(event),
    getEditorEvent: () => event,
    listTimeZones: () =>
      createPage({
        id: event.timeZone,
        name: 'Amman',
        city: 'Amman',
        keywords: '',
        utcOffset: 180,
      }),
    listEventApplications: () =>
      createPage({...user, ...APPLICATION, fields: [field]}),
    listEditorQuizzes: () => createPage(quiz),
    getEditorQuiz: () => quiz,
    getQuizStatistics: () => ({
      ...quiz,
      memberCount: 1,
      attemptCount: 1,
      questions: [{...question, answerCount: 1, correctCount: 1}],
    }),
    listEditorAlbums: () => createPage(album),
    getEditorAlbum: () => album,
    listEditorAlbumMedia: () => createPage(photo),
    getEditorPage: ({params}) => ({
      ...params,
      body: getLocalizedText('pageBody'),
      contacts: [],
      version: 1,
    }),
  };
}

/** Returns fixed content in language, and enforces none of the server's rules. */
export function createHandlers(language: Language): Handlers {
  return {
    ...createPublicHandlers(language),
    ...createMemberHandlers(language),
    ...createEditorHandlers(language),
  };
}

import {randomUUID} from 'node:crypto';
import {fieldTypes, hasOptions, routes} from '@halqa/contract';
import {
  buildArticle,
  buildEvent,
  buildQuiz,
  buildStory,
  createApprovedStory,
  createArticle,
  createEvent,
  createQuiz,
} from './factories';
import {createPhoto} from './mediaFiles';

export const SESSION_ENDING_ROUTES = ['signOut', 'deleteMe'];

const TEXT = {en: 'A label', ar: 'عنوان'};
const FORM_FIELDS = fieldTypes.map(type => ({
  id: type,
  type,
  label: TEXT,
  required: true,
  options: hasOptions(type) ? [{id: 'first', label: TEXT}] : [],
}));
const ANSWERS = {
  text: 'نص',
  longText: 'Two\nlines',
  number: '١٩',
  single: 'first',
  multi: ['first'],
  yesNo: false,
};

const PHOTO = new Blob([await createPhoto({width: 16, height: 12})]);

/**
 * Creates what the route acts on, and returns the input of a request that
 * succeeds when member sends it with the required role.
 */
export async function createValidRequest(backend, member, name) {
  const callRoute = async (client, routeName) =>
    client.call(
      routeName,
      await createValidRequest(backend, member, routeName),
    );

  const itemFactories = {
    articles: () => createArticle(backend),
    stories: () => createApprovedStory(backend, {author: member}),
    events: () => createEvent(backend, {fields: FORM_FIELDS}),
    quizzes: () => createQuiz(backend),
    applications: () => callRoute(member, 'createApplication'),
    topics: () => callRoute(backend.editor, 'createTopic'),
    albums: () =>
      callRoute(backend.editor, 'uploadAlbumMedia').then(({albumId}) =>
        backend.editor.call('getEditorAlbum', {params: {id: albumId}}),
      ),
    media: () => callRoute(backend.editor, 'uploadAlbumMedia'),
    editors: () => callRoute(backend.editor, 'addEditor'),
    pages: () => backend.editor.call('getEditorPage', {params: {name: 'help'}}),
  };
  const [, collection, parameter] =
    routes[name].path.match(/(\w+)\/:(\w+)/) ?? [];
  const item = await (name === 'uploadAlbumMedia'
    ? callRoute(backend.editor, 'createAlbum')
    : itemFactories[collection]?.());
  const params = item && {[parameter]: item[parameter]};
  const id = randomUUID();
  const email = `${id}@example.org`;
  const password = 'a long password';

  const bodyFactories = {
    revokeSession: () => ({revocationKey: 'A'.repeat(43)}),
    requestCode: () => ({email, locale: 'ar'}),
    async verifyCode() {
      await backend.guest.call('requestCode', {body: {email}});
      return {
        email,
        password,
        code: backend.mail.findLatestCode(email),
        displayName: 'Lina',
        locale: 'ar',
      };
    },
    async signInWithPassword() {
      await backend.createMember({email, password});
      return {email, password};
    },
    updateMe: () => ({
      displayName: 'Lina',
      locale: 'ar',
      notifyEvents: true,
      notifyQuizzes: true,
    }),
    addEditor: () => ({email}),
    registerDevice: () => ({pushToken: id, platform: 'ios', locale: 'ar'}),
    createStory: () => buildStory(backend, {title: 'A title'}),
    updateStory: () => buildStory(backend, {title: 'A title', editId: id}),
    reportStory: () => ({reason: 'harmful'}),
    decideStory: () => ({
      status: 'rejected',
      reason: 'spam',
      contentNote: 'grief',
    }),
    createTopic: () => ({name: TEXT, description: TEXT}),
    createArticle: () =>
      buildArticle(backend, {
        coverUrl: null,
        translationOf: null,
        publishedAt: '2020-01-01T00:00:00Z',
      }),
    createEvent: () =>
      buildEvent(backend, {fields: FORM_FIELDS, capacity: 10, coverUrl: null}),
    createQuiz: () => buildQuiz({translationOf: null}),
    createAlbum: () => ({title: TEXT, eventId: null}),
    updateMedia: () => ({index: 0, isCover: true}),
    updatePage: () => ({
      body: TEXT,
      contacts: [{name: TEXT, details: TEXT, phone: '116'}],
    }),
    createApplication: () => ({id, answers: ANSWERS}),
    decideApplication: () => ({status: 'accepted'}),
    async decideApplications() {
      await member.call('createApplication', {
        params,
        body: {id, answers: ANSWERS},
      });
      return {ids: [id], status: 'accepted'};
    },
    createAttempt: () => ({id, answers: [0, 0, 0, 1]}),
  };
  const queries = {search: {q: 'help'}, deleteMe: {stories: 'delete'}};
  // A PUT takes the body of its POST, plus the version.
  const createBody =
    bodyFactories[name] ?? bodyFactories[name.replace('update', 'create')];

  return {
    params,
    query: queries[name],
    body: createBody && {
      ...(await createBody()),
      ...(item?.version && {version: item.version}),
    },
    file: routes[name].transport === 'upload' ? PHOTO : undefined,
  };
}

import {randomUUID} from 'node:crypto';
import {queueStory} from '../../../src/services/queue/storyQueue';
import {saveDraft} from '../../../src/store/drafts';
import {addSavedItem} from '../../../src/store/offline';
import {selectDrafts, selectOwnerId} from '../../../src/store/selectors';

// What the screens do, as calls to a test phone's services.

export const POSTS = ['listArticles', {query: {locale: 'en', kind: 'post'}}];
export const STORIES = ['listStories', {query: {locale: 'en'}}];
export const MY_STORIES = ['listMyStories', {}];
export const HELP_PAGE = [
  'getPage',
  {params: {name: 'help'}, query: {locale: 'en'}},
];
export const NEW_STORY_KEY = 'story:new';

export function refreshList({services: {queryClient, queries}}, list) {
  return queryClient.fetchQuery({
    ...queries.getListOptions(...list),
    staleTime: 0,
  });
}

export async function loadPages(phone, list, pageCount) {
  const {queries} = phone.services;
  await refreshList(phone, list);
  for (let index = 1; index < pageCount; index += 1) {
    const {verifiedCount} = await getCachedData(phone, list);
    await queries.loadThrough(queries.getKey(...list), verifiedCount);
  }
}

export async function getCachedData({services}, query) {
  await services.persistence.restoreAll();
  return services.queryClient.getQueryData(services.queries.getKey(...query));
}

export async function listCachedIds(phone, list) {
  return (await getCachedData(phone, list))?.items.map(item => item.id) ?? [];
}

export function saveItem({services: {items, store}}, type, item) {
  items.setItem(type, item);
  store.dispatch(addSavedItem({type, id: item.id}));
}

export function typeDraft(phone, values, key = NEW_STORY_KEY) {
  const ownerId = selectOwnerId(phone.getState());
  phone.services.store.dispatch(saveDraft({ownerId, key, values}));
}

export const getDrafts = phone => selectDrafts(phone.getState());

/** Resolves to the story's id. With storyId, it is an edit. */
export async function submitStory(phone, {storyId, ...input}) {
  const storing = queueStory(phone.services, {
    storyId,
    input,
    sourceDraftKey: NEW_STORY_KEY,
  });
  const {subjectId} = phone.getState().queue.at(-1);
  await storing;
  return subjectId;
}

export async function submitAttempt({services}, quiz) {
  const body = {id: randomUUID(), version: quiz.version, answers: [0, 0, 0, 1]};
  await services.sendQueue.addItem({
    subjectId: body.id,
    request: {name: 'createAttempt', input: {params: {id: quiz.id}, body}},
  });
  return body.id;
}

export async function submitApplication({services}, event) {
  const body = {id: randomUUID(), answers: {}};
  await services.sendQueue.addItem({
    subjectId: event.id,
    request: {name: 'createApplication', input: {params: {id: event.id}, body}},
    draft: {key: `application:${event.id}`, values: body.answers},
  });
  return body.id;
}

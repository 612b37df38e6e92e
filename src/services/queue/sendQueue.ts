import {deleteDraft, saveDraft} from '../../store/drafts';
import {
  addQueueItem,
  removeQueueItems,
  updateQueueItem,
  type QueueItem,
} from '../../store/queue';
import {selectDrafts, selectOwnerId, selectQueue} from '../../store/selectors';
import {getBackoffMs} from '../../utils/async';
import {createId} from '../../utils/createId';
import {getErrorCode, RequestError} from '../api/RequestError';
import type {CoreServices} from '../coreServices';
import {deliverRequest} from './deliverRequest';

const MAX_CONCURRENT_SENDS = 4;
// A rate limit can last all day, and each attempt uploads the whole item.
const MAX_RATE_LIMIT_BACKOFF_MS = 15 * 60_000;

type NewItem = Pick<QueueItem, 'subjectId' | 'request' | 'draft'> & {
  /** The draft that the item replaces. */
  sourceDraftKey?: string;
};

function getStatus(error: unknown): number | undefined {
  return error instanceof RequestError ? error.status : undefined;
}

/** Anything else may succeed later: 401 after a sign-in, the rest after a wait. */
function isRefusal(error: unknown): error is RequestError {
  const status = getStatus(error);
  return (
    status !== undefined && status < 500 && status !== 401 && status !== 429
  );
}

/** Responses are merged into cached lists, so sending waits for the cache to be restored. */
export function createSendQueue(services: CoreServices) {
  const {store, persistence} = services;
  const activeSends = new Map<string, Promise<void>>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const unstoredIds = new Set<string>();

  const listItems = (subjectId: string) =>
    selectQueue(store.getState()).filter(item => item.subjectId === subjectId);

  const isQueued = (id: string) =>
    store.getState().queue.some(item => item.id === id);

  function scheduleRetry(id: string, error: unknown) {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    const delayMs =
      getStatus(error) === 429
        ? getBackoffMs(failureCount, MAX_RATE_LIMIT_BACKOFF_MS)
        : getBackoffMs(failureCount);
    const timer = setTimeout(() => {
      backoffTimers.delete(id);
      sendDueItems();
    }, delayMs);
    failureCounts.set(id, failureCount);
    backoffTimers.set(id, timer);
    store.dispatch(updateQueueItem({id, lastErrorCode: getErrorCode(error)}));
  }

  function returnToDraft(item: QueueItem, {code, fields}: RequestError) {
    const {ownerId, request, draft} = item;
    const subjectItems = listItems(item.subjectId);
    // Without the story, the edits queued behind it cannot succeed either.
    const refusedIds = (
      request.name === 'createStory' ? subjectItems : [item]
    ).map(({id}) => id);
    // The subject's last item supersedes the others, and a deletion has no draft.
    const lastItem = subjectItems.at(-1);
    if (draft && lastItem?.draft && refusedIds.includes(lastItem.id)) {
      // An existing draft was typed after the item was queued.
      const {values} =
        store.getState().drafts[ownerId]?.[draft.key] ?? lastItem.draft;
      store.dispatch(
        saveDraft({ownerId, key: draft.key, values, refusal: {code, fields}}),
      );
    }
    store.dispatch(removeQueueItems(refusedIds));
  }

  async function sendItem(item: QueueItem) {
    try {
      await deliverRequest(services, item);
      store.dispatch(removeQueueItems([item.id]));
      // The throttled write waits for a pause, so a crash would repeat the whole backlog.
      await store.flush();
    } catch (error) {
      if (isRefusal(error)) {
        returnToDraft(item, error);
        // A refusal means that the phone's copy of something is out of date.
        services.queryClient.invalidateQueries();
      } else {
        scheduleRetry(item.id, error);
      }
    }
  }

  function sendDueItems() {
    const blockedSubjectIds = new Set<string>();
    for (const item of selectQueue(store.getState())) {
      const isDue =
        !blockedSubjectIds.has(item.subjectId) &&
        ![activeSends, backoffTimers, unstoredIds].some(ids =>
          ids.has(item.id),
        );
      blockedSubjectIds.add(item.subjectId);
      if (isDue && activeSends.size < MAX_CONCURRENT_SENDS) {
        const send = sendItem(item).finally(() => {
          activeSends.delete(item.id);
          sendDueItems();
        });
        activeSends.set(item.id, send);
      }
    }
  }

  return {
    listItems,

    /** Resolves once the item is on disk; sending goes on in the background. */
    async addItem({sourceDraftKey = '', ...newItem}: NewItem) {
      const id = createId();
      const ownerId = selectOwnerId(store.getState());
      const sourceDraft = selectDrafts(store.getState())[sourceDraftKey];
      const queuedOn = new Date().toISOString().slice(0, 10);
      // One write holds both changes, so a crash cannot leave a draft to send again.
      unstoredIds.add(id);
      store.dispatch(addQueueItem({...newItem, id, ownerId, queuedOn}));
      store.dispatch(deleteDraft({ownerId, key: sourceDraftKey}));
      const isStored = await store.flush();
      unstoredIds.delete(id);
      if (!isStored) {
        // If a sign-out erased the item during the write, the draft stays erased too.
        if (sourceDraft && isQueued(id)) {
          store.dispatch(
            saveDraft({ownerId, key: sourceDraftKey, ...sourceDraft}),
          );
        }
        store.dispatch(removeQueueItems([id]));
        throw new RequestError('storageFull');
      }
      persistence.restoreAll().then(sendDueItems);
    },

    /** Tries every item now, and resolves when each has succeeded or failed. */
    async sendAll() {
      await persistence.restoreAll();
      backoffTimers.forEach(timer => clearTimeout(timer));
      backoffTimers.clear();
      sendDueItems();
      while (activeSends.size > 0) {
        await Promise.all(activeSends.values());
      }
    },
  };
}
export type SendQueue = ReturnType<typeof createSendQueue>;

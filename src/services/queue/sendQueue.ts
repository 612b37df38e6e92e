import {deleteDraft, saveDraft} from '../../store/drafts';
import {
  addQueueItem,
  removeQueueItems,
  updateQueueItem,
  type QueueItem,
} from '../../store/queue';
import {selectOwnerId, selectQueue} from '../../store/selectors';
import {getBackoffMs} from '../../utils/async';
import {createId} from '../../utils/createId';
import {getErrorCode, RequestError} from '../api/RequestError';
import type {CoreServices} from '../coreServices';
import {deliverRequest} from './deliverRequest';

const MAX_CONCURRENT_SENDS = 4;

type NewItem = Pick<QueueItem, 'subjectId' | 'request' | 'draft'> & {
  /** The draft that the item replaces. */
  sourceDraftKey?: string;
  /** Untried items that this one makes unnecessary. */
  replacedIds?: string[];
};

/** Anything else may succeed later: 401 after a sign-in, the rest after a wait. */
function isRefusal(error: unknown): error is RequestError {
  const status = error instanceof RequestError ? error.status : undefined;
  return (
    status !== undefined && status < 500 && status !== 401 && status !== 429
  );
}

export function createSendQueue(services: CoreServices) {
  const {store} = services;
  const activeSends = new Map<string, Promise<void>>();
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const unstoredIds = new Set<string>();

  const listItems = (subjectId: string) =>
    selectQueue(store.getState()).filter(item => item.subjectId === subjectId);

  function scheduleRetry(id: string) {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount);
    const timer = setTimeout(() => {
      backoffTimers.delete(id);
      sendDueItems();
    }, getBackoffMs(failureCount));
    backoffTimers.set(id, timer);
  }

  function returnToDraft(
    {id, ownerId, subjectId, draft}: QueueItem,
    {code, fields}: RequestError,
  ) {
    // A later edit or deletion of the same subject is the member's last word.
    if (draft && listItems(subjectId).at(-1)?.id === id) {
      store.dispatch(saveDraft({ownerId, ...draft, refusal: {code, fields}}));
    }
    store.dispatch(removeQueueItems([id]));
  }

  async function sendItem(item: QueueItem) {
    const {id} = item;
    try {
      if (!item.wasTried) {
        store.dispatch(updateQueueItem({id, wasTried: true}));
        await store.flush();
      }
      if (!listItems(item.subjectId).some(candidate => candidate.id === id)) {
        // The owner's session ended during the write above.
        return;
      }
      await deliverRequest(services, item);
      store.dispatch(removeQueueItems([id]));
    } catch (error) {
      if (isRefusal(error)) {
        returnToDraft(item, error);
        // A refusal means that the phone's copy of something is out of date.
        services.queryClient.invalidateQueries();
      } else {
        store.dispatch(
          updateQueueItem({id, lastErrorCode: getErrorCode(error)}),
        );
        scheduleRetry(id);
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
    async addItem({sourceDraftKey, replacedIds = [], ...newItem}: NewItem) {
      const ownerId = selectOwnerId(store.getState());
      const id = createId();
      const heldIds = [id, ...replacedIds];
      heldIds.forEach(heldId => unstoredIds.add(heldId));
      store.dispatch(addQueueItem({...newItem, id, ownerId, wasTried: false}));
      const isStored = await store.flush();
      store.dispatch(removeQueueItems(isStored ? replacedIds : [id]));
      if (isStored && sourceDraftKey) {
        store.dispatch(deleteDraft({ownerId, key: sourceDraftKey}));
      }
      heldIds.forEach(heldId => unstoredIds.delete(heldId));
      sendDueItems();
      if (!isStored) {
        throw new RequestError('storageFull');
      }
    },

    /** Tries every item now, and resolves when each has succeeded or failed. */
    async sendAll() {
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

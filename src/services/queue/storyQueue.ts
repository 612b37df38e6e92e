import {limits, type StoryInput} from '@halqa/contract';
import {draftPrefixes} from '../../store/drafts';
import {removeQueueItems, updateQueueItem} from '../../store/queue';
import {createId} from '../../utils/createId';
import type {Services} from '../createServices';

type QueueServices = Pick<Services, 'sendQueue' | 'store'>;

const REDACTED_BODY = '.'.repeat(limits.storyMinLength);

/** Queues a new story, or an edit when storyId is given. */
export function queueStory(
  {sendQueue}: QueueServices,
  {
    storyId,
    input,
    sourceDraftKey,
  }: {storyId?: string; input: StoryInput; sourceDraftKey: string},
) {
  if (storyId) {
    return sendQueue.addItem({
      subjectId: storyId,
      request: {
        name: 'updateStory',
        input: {params: {id: storyId}, body: {...input, editId: createId()}},
      },
      draft: {key: draftPrefixes.story + storyId, values: input},
      sourceDraftKey,
    });
  }
  const id = createId();
  return sendQueue.addItem({
    subjectId: id,
    request: {name: 'createStory', input: {body: {...input, id}}},
    draft: {key: `${draftPrefixes.story}new:${id}`, values: input},
    sourceDraftKey,
  });
}

/** Removes a story's text from the queue, so that it is neither kept nor uploaded. */
function redactQueuedStory({store, sendQueue}: QueueServices, storyId: string) {
  for (const {id, request} of sendQueue.listItems(storyId)) {
    if (request.name === 'updateStory') {
      store.dispatch(removeQueueItems([id]));
    } else if (request.name === 'createStory') {
      // Still sent, to use up the id: a delayed earlier request could arrive after the deletion.
      const body = {
        id: storyId,
        topic: request.input.body.topic,
        body: REDACTED_BODY,
      };
      store.dispatch(
        updateQueueItem({
          id,
          request: {name: 'createStory', input: {body}},
          draft: undefined,
        }),
      );
    }
  }
}

export async function queueStoryDeletion(
  services: QueueServices,
  storyId: string,
) {
  await services.sendQueue.addItem({
    subjectId: storyId,
    request: {name: 'deleteStory', input: {params: {id: storyId}}},
    sourceDraftKey: draftPrefixes.story + storyId,
  });
  redactQueuedStory(services, storyId);
  await services.store.flush();
}

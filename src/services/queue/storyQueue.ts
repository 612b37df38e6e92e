import type {StoryInput} from '@halqa/contract';
import {deleteDraft, draftPrefixes} from '../../store/drafts';
import {removeQueueItems} from '../../store/queue';
import {selectOwnerId} from '../../store/selectors';
import {createId} from '../../utils/createId';
import type {Services} from '../createServices';

type QueueServices = Pick<Services, 'sendQueue' | 'store'>;

function findUntriedItems({sendQueue}: QueueServices, storyId: string) {
  const items = sendQueue.listItems(storyId).filter(item => !item.wasTried);
  return {
    replacedIds: items.map(item => item.id),
    isUnknownToServer: items.some(item => item.request.name === 'createStory'),
  };
}

/** Queues a new story, or an edit when storyId is given. */
export function queueStory(
  services: QueueServices,
  story: {storyId?: string; input: StoryInput; sourceDraftKey: string},
) {
  const {storyId = createId(), input, sourceDraftKey} = story;
  const {replacedIds, isUnknownToServer} = findUntriedItems(services, storyId);
  return services.sendQueue.addItem({
    subjectId: storyId,
    request:
      !story.storyId || isUnknownToServer
        ? {name: 'createStory', input: {body: {...input, id: storyId}}}
        : {
            name: 'updateStory',
            input: {
              params: {id: storyId},
              body: {...input, editId: createId()},
            },
          },
    draft: {key: draftPrefixes.story + storyId, values: input},
    sourceDraftKey,
    replacedIds,
  });
}

export async function queueStoryDeletion(
  services: QueueServices,
  storyId: string,
) {
  const {store, sendQueue} = services;
  const {replacedIds, isUnknownToServer} = findUntriedItems(services, storyId);
  store.dispatch(
    deleteDraft({
      ownerId: selectOwnerId(store.getState()),
      key: draftPrefixes.story + storyId,
    }),
  );
  if (isUnknownToServer) {
    store.dispatch(removeQueueItems(replacedIds));
    await store.flush();
  } else {
    await sendQueue.addItem({
      subjectId: storyId,
      request: {name: 'deleteStory', input: {params: {id: storyId}}},
      replacedIds,
    });
  }
}

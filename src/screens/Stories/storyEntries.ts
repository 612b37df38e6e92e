import type {OwnStory, StoryInput} from '@halqa/contract';
import {removeDuplicates} from '../../services/cache/lists';
import {draftPrefixes, type Draft} from '../../store/drafts';
import type {QueueItem} from '../../store/queue';

/** The id of a new story's draft starts with this. Any other draft has its story's id. */
export const NEW_DRAFT_ID = 'new';

type StoryDraft = Draft<StoryInput> & {id: string};

export type StoryEntry = {
  /** Also the id of the entry's draft. */
  id: string;
  /** The story that sending this entry edits. Without it, sending creates a story. */
  storyId?: string;
  status: OwnStory['status'] | 'queued' | 'draft';
  input: StoryInput;
  day?: string;
  rejectionReason?: OwnStory['reason'];
  hasUnsentEdit?: boolean;
  /** Why the latest text was refused or is delayed. */
  errorCode?: string;
};

export function isStoryMissing(errorCode: string | undefined): boolean {
  return errorCode === 'notFound' || errorCode === 'storyDeleted';
}

function toQueuedEntries(item: QueueItem): StoryEntry[] {
  if (!item.draft?.key.startsWith(draftPrefixes.story)) {
    return [];
  }
  const isDelayed = item.lastErrorCode === 'dailyStoryLimit';
  return [
    {
      id: item.subjectId,
      storyId: item.subjectId,
      status: 'queued',
      input: item.draft.values as StoryInput,
      day: item.queuedOn,
      errorCode: isDelayed ? item.lastErrorCode : undefined,
    },
  ];
}

function toStoredEntry(story: OwnStory): StoryEntry {
  return {
    id: story.id,
    storyId: story.id,
    status: story.status,
    input: story,
    day: story.createdAt,
    rejectionReason: story.reason,
  };
}

/** An edit stays an edit, even with no list loaded, until the server says that its story is gone. */
function toDraftEntry({id, values, refusal}: StoryDraft): StoryEntry {
  const isNewStory =
    id.startsWith(NEW_DRAFT_ID) || isStoryMissing(refusal?.code);
  return {
    id,
    storyId: isNewStory ? undefined : id,
    status: 'draft',
    input: values,
    errorCode: refusal?.code,
  };
}

/** Drafts, then queued stories, then the server's, with one entry for each story. */
export function buildStoryEntries({
  drafts,
  queue,
  stories,
}: {
  drafts: StoryDraft[];
  queue: QueueItem[];
  stories: OwnStory[];
}): StoryEntry[] {
  const sentEntries = removeDuplicates([
    ...queue.flatMap(toQueuedEntries).reverse(),
    ...stories.map(toStoredEntry),
  ]).map(entry => {
    const draft = drafts.find(({id}) => id === entry.id);
    return draft
      ? {...entry, hasUnsentEdit: true, errorCode: draft.refusal?.code}
      : entry;
  });
  const draftEntries = drafts
    .filter(({values}) => values.body || values.title)
    .filter(({id}) => !sentEntries.some(entry => entry.id === id))
    .map(toDraftEntry);
  const deletedIds = queue
    .filter(item => item.request.name === 'deleteStory')
    .map(item => item.subjectId);

  return [...draftEntries, ...sentEntries].filter(
    entry => !deletedIds.includes(entry.id),
  );
}

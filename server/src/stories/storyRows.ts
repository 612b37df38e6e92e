import {and, eq, ne, type SQL} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {requireRow} from '../database/queries';
import {indexDocument, removeDocument} from '../search/searchIndex';
import {stories, storyReports, type StoryRow} from './tables';

export const isNotDeleted = ne(stories.status, 'deleted');

export function lockStory(
  transaction: Transaction,
  id: string,
  condition?: SQL,
) {
  return transaction
    .select()
    .from(stories)
    .where(and(eq(stories.id, id), condition))
    .for('update')
    .then(requireRow);
}

/** Changes the text or status of a story, and updates the search index and /changes. */
export async function updateStoryRow(
  transaction: Transaction,
  lockedRow: StoryRow,
  values: PgUpdateSetSource<typeof stories>,
  now: Date,
) {
  const {id} = lockedRow;
  const row = await transaction
    .update(stories)
    .set(values)
    .where(eq(stories.id, id))
    .returning()
    .then(requireRow);
  const publishedAt =
    row.status === 'approved' && row.approvedOn
      ? new Date(row.approvedOn)
      : null;
  if (publishedAt) {
    await indexDocument(transaction, {
      id,
      type: 'story',
      publishedAt,
      text: `${row.title ?? ''}\n${row.body}`,
    });
  } else {
    await removeDocument(transaction, id, 'story');
  }
  await recordChange(
    transaction,
    {
      id,
      type: 'story',
      version: publishedAt ? row.version : null,
      wasPublic: lockedRow.status === 'approved',
    },
    now,
  );
  return row;
}

export async function eraseStory(
  transaction: Transaction,
  lockedRow: StoryRow,
  now: Date,
) {
  if (lockedRow.status === 'deleted') {
    return;
  }
  await transaction
    .delete(storyReports)
    .where(eq(storyReports.storyId, lockedRow.id));
  await updateStoryRow(
    transaction,
    lockedRow,
    {
      status: 'deleted',
      topic: null,
      title: null,
      body: '',
      language: null,
      contentNote: null,
      reason: null,
      reportCount: 0,
      editIds: [],
      queueSequence: null,
      feedSequence: null,
      approvedOn: null,
    },
    now,
  );
}

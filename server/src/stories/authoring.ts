import {
  detectLanguage,
  limits,
  type PageQuery,
  type RouteRequest,
} from '@halqa/contract';
import {and, desc, eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {equalsAny, requireRow} from '../database/queries';
import {ApiError} from '../http/ApiError';
import {createCursor, loadPage} from '../http/pagination';
import {formatDay} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {computeTag, type Keys} from '../runtime/keys';
import {requireTopic} from '../topics/requireTopic';
import {toStoryWithStatus} from './reading';
import {eraseStory, isNotDeleted, lockStory, updateStoryRow} from './storyRows';
import {nextQueueSequence, stories} from './tables';
import {rewriteTombstones} from './tombstones';

const MAX_STORED_EDIT_IDS = 50;

/** One tag for each story that a member can ever write. Without the key they are unrelated. */
function computeAuthorTags(keys: Keys, userId: string): string[] {
  return Array.from({length: limits.storiesPerMember}, (_, slot) =>
    computeTag(keys.storyAuthor, userId, slot),
  );
}

function isWrittenBy(keys: Keys, userId: string) {
  return equalsAny(stories.authorTag, computeAuthorTags(keys, userId));
}

/** A row lock on the user would store this transaction's id beside the account. */
async function lockAuthor(
  transaction: Transaction,
  keys: Keys,
  userId: string,
) {
  await acquireLock(transaction, computeTag(keys.storyAuthor, userId, 'lock'));
  // A story stored after its account's deletion could never be deleted by its author.
  if ((await transaction.$count(users, eq(users.id, userId))) === 0) {
    throw new ApiError('unauthenticated');
  }
}

function buildPendingContent({
  topic,
  title,
  body,
}: {
  topic: string;
  title?: string | null;
  body: string;
}) {
  return {
    topic,
    title: title || null,
    body,
    language: detectLanguage(`${title ?? ''} ${body}`, 'ar'),
    status: 'pending' as const,
    queueSequence: nextQueueSequence,
  };
}

/** The cursor is an offset: a gap in queueSequence would reveal another member's submission. */
export function listOwnStories(
  {database, keys}: Context,
  userId: string,
  query: PageQuery,
) {
  return loadPage(query, {
    async loadRows({cursor, rowLimit}) {
      const offset = Math.max(0, cursor?.sortValue ?? 0);
      const rows = await database
        .select()
        .from(stories)
        .where(and(isWrittenBy(keys, userId), isNotDeleted))
        .orderBy(desc(stories.queueSequence))
        .offset(offset)
        .limit(rowLimit);
      return rows.map((row, index) => ({
        ...row,
        nextOffset: offset + index + 1,
      }));
    },
    getCursor: row => createCursor(row.nextOffset, row.id),
    toItem: toStoryWithStatus,
  });
}

export function createStory(
  {database, keys, clock}: Context,
  userId: string,
  input: RouteRequest<'createStory'>['body'],
) {
  const authorTags = computeAuthorTags(keys, userId);
  const today = formatDay(clock.now());
  return database.transaction(async transaction => {
    await lockAuthor(transaction, keys, userId);
    const [existingRow] = await transaction
      .select()
      .from(stories)
      .where(eq(stories.id, input.id));
    if (existingRow) {
      if (!authorTags.includes(existingRow.authorTag)) {
        throw new ApiError('idTaken');
      }
      return existingRow;
    }

    await requireTopic(transaction, input.topic);
    const ownRows = await transaction
      .select({authorTag: stories.authorTag, createdOn: stories.createdOn})
      .from(stories)
      .where(equalsAny(stories.authorTag, authorTags));
    const usedTags = new Set(ownRows.map(row => row.authorTag));
    const authorTag = authorTags.find(tag => !usedTags.has(tag));
    if (!authorTag) {
      throw new ApiError('storyLimit');
    }
    if (
      ownRows.filter(row => row.createdOn === today).length >=
      limits.storiesPerDay
    ) {
      throw new ApiError('dailyStoryLimit');
    }
    return transaction
      .insert(stories)
      .values({
        id: input.id,
        authorTag,
        createdOn: today,
        ...buildPendingContent(input),
      })
      .returning()
      .then(requireRow);
  });
}

export function updateOwnStory(
  {database, keys, clock}: Context,
  userId: string,
  {params, body: {editId, ...edit}}: RouteRequest<'updateStory'>,
) {
  return database.transaction(async transaction => {
    const row = await lockStory(
      transaction,
      params.id,
      and(isWrittenBy(keys, userId), isNotDeleted),
    );
    if (editId && row.editIds.includes(editId)) {
      return row;
    }
    const content = buildPendingContent({...toStoryWithStatus(row), ...edit});
    await requireTopic(transaction, content.topic);
    return updateStoryRow(
      transaction,
      row,
      {
        ...content,
        reason: null,
        approvedOn: null,
        feedSequence: null,
        editIds: row.editIds.concat(editId ?? []).slice(-MAX_STORED_EDIT_IDS),
        version: row.version + 1,
      },
      clock.now(),
    );
  });
}

export function eraseOwnStory(
  {database, keys, clock}: Context,
  userId: string,
  id: string,
) {
  return database.transaction(async transaction =>
    eraseStory(
      transaction,
      await lockStory(transaction, id, isWrittenBy(keys, userId)),
      clock.now(),
    ),
  );
}

export async function eraseAllOwnStories(
  {keys, clock}: Context,
  transaction: Transaction,
  userId: string,
) {
  await lockAuthor(transaction, keys, userId);
  const rows = await transaction
    .select()
    .from(stories)
    .where(and(isWrittenBy(keys, userId), isNotDeleted))
    .for('update');
  for (const row of rows) {
    await eraseStory(transaction, row, clock.now());
  }
  if (rows.length > 1) {
    await rewriteTombstones(transaction);
  }
}

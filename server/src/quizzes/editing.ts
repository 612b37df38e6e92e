import {randomUUID} from 'node:crypto';
import type {EditorQuestion, QuizInput} from '@halqa/contract';
import {and, eq, isNotNull} from 'drizzle-orm';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {insertRowOnce} from '../database/insertRowOnce';
import {buildSearchText, requireRow, requireVersion} from '../database/queries';
import {resolveTranslationGroup} from '../database/translations';
import {publishNotifications} from '../notifications/publishing';
import type {Context} from '../runtime/context';
import {quizVersions, quizzes, type QuizRow} from './tables';

/** Statistics follow a question's id, so unchanged text keeps the id it had. */
function assignQuestionIds(
  questions: QuizInput['questions'],
  previousQuestions: EditorQuestion[],
): EditorQuestion[] {
  const usedIds = new Set(questions.map(question => question.id));
  return questions.map(question => {
    const id =
      question.id ??
      previousQuestions.find(
        ({id: previousId, text}) =>
          text === question.text && !usedIds.has(previousId),
      )?.id ??
      randomUUID();
    usedIds.add(id);
    return {...question, id};
  });
}

async function wasGroupPublished(
  transaction: Transaction,
  translationGroup: string,
) {
  const publishedCount = await transaction.$count(
    quizzes,
    and(
      eq(quizzes.translationGroup, translationGroup),
      isNotNull(quizzes.publishedAt),
    ),
  );
  return publishedCount > 0;
}

type QuizWrite = {id: string; input: QuizInput; previous?: QuizRow; now: Date};

async function writeQuiz(
  transaction: Transaction,
  {id, input, previous, now}: QuizWrite,
) {
  const {title, description, language, status} = input;
  const isPublished = status === 'published';
  const row: QuizRow = {
    id,
    title,
    description,
    language,
    status,
    searchText: buildSearchText(title, description),
    questions: assignQuestionIds(input.questions, previous?.questions ?? []),
    translationGroup: await resolveTranslationGroup(transaction, quizzes, {
      ...input,
      id,
      currentGroup: previous?.translationGroup,
    }),
    publishedAt: previous?.publishedAt ?? (isPublished ? now : null),
    updatedAt: now,
    version: (previous?.version ?? 0) + 1,
  };
  const {version, questions, translationGroup} = row;
  const isFirstPublication =
    isPublished &&
    !previous?.publishedAt &&
    !(await wasGroupPublished(transaction, translationGroup));

  await transaction
    .insert(quizzes)
    .values(row)
    .onConflictDoUpdate({target: quizzes.id, set: row});
  await recordChange(
    transaction,
    {
      id,
      type: 'quiz',
      version: isPublished ? version : null,
      wasPublic: previous?.status === 'published',
    },
    now,
  );
  if (isPublished) {
    await transaction
      .insert(quizVersions)
      .values({quizId: id, version, questions});
  }
  if (isFirstPublication) {
    await publishNotifications(
      transaction,
      [
        {
          type: 'quiz',
          key: `quiz:${translationGroup}`,
          quizGroup: translationGroup,
        },
      ],
      now,
    );
  }
}

export function createQuiz({database, clock}: Context, input: QuizInput) {
  return insertRowOnce(
    database,
    {table: quizzes, id: input.id},
    (transaction, id) => writeQuiz(transaction, {id, input, now: clock.now()}),
  );
}

export function updateQuiz(
  {database, clock}: Context,
  id: string,
  input: QuizInput & {version: number},
) {
  return database.transaction(async transaction => {
    const previous = await transaction
      .select()
      .from(quizzes)
      .where(eq(quizzes.id, id))
      .for('no key update')
      .then(requireRow);
    requireVersion(previous, input.version);
    await writeQuiz(transaction, {id, input, previous, now: clock.now()});
  });
}

export function deleteQuiz({database, clock}: Context, id: string) {
  return database.transaction(async transaction => {
    const row = await transaction
      .delete(quizzes)
      .where(eq(quizzes.id, id))
      .returning()
      .then(requireRow);
    await recordChange(
      transaction,
      {id, type: 'quiz', version: null, wasPublic: row.status === 'published'},
      clock.now(),
    );
  });
}

import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createQuiz, updateQuiz} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();

let quiz;
let member;
beforeEach(async () => {
  quiz = await createQuiz(backend);
  member = await insertMember(backend);
});

const THREE_CORRECT = [0, 0, 0, 1];

function sendAttempt(client, answers, overrides = {}) {
  return client.send('createAttempt', {
    params: quiz,
    body: {id: randomUUID(), version: quiz.version, answers, ...overrides},
  });
}

const listAttempts = async () => (await member.call('listMyAttempts')).items;
const getStatistics = () =>
  backend.editor.call('getQuizStatistics', {params: quiz});

/** Removes the first question and moves each correct option to index 1. */
async function publishSecondVersion() {
  const questions = quiz.questions.slice(1).map(question => ({
    ...question,
    options: question.options.toReversed(),
    correctIndex: 1,
  }));
  quiz = await updateQuiz(backend, quiz, {questions});
}

describe('scoring', () => {
  test('scores three of four as 75%', async () => {
    const {body} = await sendAttempt(member, THREE_CORRECT);
    expect(body).toMatchObject({score: 3, total: 4, percentage: 75});
  });

  test('reveals the correct option and the explanation', async () => {
    const {body} = await sendAttempt(member, THREE_CORRECT);

    expect(body.questions[3]).toEqual({
      text: 'Question text 4',
      options: ['Right 4', 'Wrong 4'],
      chosenIndex: 1,
      correctIndex: 0,
      explanation: 'Explanation 4',
    });
  });

  test('rounds the percentage', async () => {
    await publishSecondVersion();
    expect((await sendAttempt(member, [1, 1, 0])).body.percentage).toBe(67);
  });

  test.each([
    [[0, 0, 0], 'answers', {code: 'wrongAnswerCount', limit: 4}],
    [[0, 0, 0, 0, 0], 'answers', {code: 'wrongAnswerCount', limit: 4}],
    [[0, 0, 2, 0], 'answers.2', {code: 'unknownOption'}],
    [[0, -1, 0, 0], 'answers.1', {code: 'tooSmall', limit: 0}],
    [[0.5, 0, 0, 0], 'answers.0', {code: 'invalid'}],
    [[0, 0, 0, null], 'answers.3', {code: 'invalid'}],
  ])('returns 400 for %j and names %s', async (answers, field, expected) => {
    const {status, body} = await sendAttempt(member, answers);
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({[field]: expected});
  });

  test('scores and lists a late attempt against the version taken', async () => {
    await publishSecondVersion();
    const {body} = await sendAttempt(member, THREE_CORRECT, {version: 1});
    expect(body).toMatchObject({score: 3, total: 4});
    expect(body.questions[0].options).toEqual(['Right 1', 'Wrong 1']);
    expect(await listAttempts()).toEqual([body]);
  });

  test('refuses a version that was never published', async () => {
    const draft = await updateQuiz(backend, quiz, {status: 'draft'});
    await updateQuiz(backend, draft, {status: 'published'});
    const {body} = await sendAttempt(member, THREE_CORRECT, {
      version: draft.version,
    });
    expect(body.error.fields).toEqual({version: {code: 'unknownReference'}});
  });

  test('refuses an unpublished quiz', async () => {
    await updateQuiz(backend, quiz, {status: 'draft'});
    expect((await sendAttempt(member, THREE_CORRECT)).status).toBe(404);
  });
});

describe('storing attempts', () => {
  test('scores a guest and stores nothing', async () => {
    expect((await sendAttempt(backend.guest, THREE_CORRECT)).body.score).toBe(
      3,
    );
    expect((await getStatistics()).attemptCount).toBe(0);
  });

  test("stores a guest's attempt when it is resent after sign-in", async () => {
    const {id} = (await sendAttempt(backend.guest, THREE_CORRECT)).body;
    await sendAttempt(member, THREE_CORRECT, {id});
    expect(await listAttempts()).toMatchObject([{id, score: 3}]);
  });

  test('refuses an ended session instead of treating it as a guest', async () => {
    await member.call('signOut');
    expect((await sendAttempt(member, THREE_CORRECT)).status).toBe(401);
  });

  test('stores one attempt for concurrent repeats of an id', async () => {
    const id = randomUUID();
    const outcomes = await countOutcomes(10, () =>
      sendAttempt(member, THREE_CORRECT, {id}),
    );
    expect(outcomes).toEqual({201: 10});
    expect(await listAttempts()).toHaveLength(1);
  });

  test('responds to a repeated id with the first result', async () => {
    const {body} = await sendAttempt(member, THREE_CORRECT);
    expect(
      (await sendAttempt(member, [0, 0, 0, 0], {id: body.id})).body,
    ).toEqual(body);
  });

  test('refuses a stored id to anyone else', async () => {
    const {id} = (await sendAttempt(member, THREE_CORRECT)).body;
    for (const client of [backend.guest, backend.editor]) {
      expect(await getOutcome(sendAttempt(client, THREE_CORRECT, {id}))).toBe(
        '409 idTaken',
      );
    }
  });

  test('deletes the attempts with their quiz', async () => {
    await sendAttempt(member, THREE_CORRECT);
    await backend.editor.call('deleteQuiz', {params: quiz});
    expect(await listAttempts()).toEqual([]);
  });

  test("takes the member's best percentage across versions as their best score", async () => {
    await sendAttempt(backend.editor, [0, 0, 0, 0]);
    await sendAttempt(member, THREE_CORRECT);
    quiz = await updateQuiz(backend, quiz, {
      questions: quiz.questions.slice(2),
    });
    await sendAttempt(member, [0, 0]);
    await sendAttempt(member, [0, 1]);
    expect((await member.call('listMyBestScores')).items).toEqual([
      {quizId: quiz.id, score: 2, total: 2, percentage: 100},
    ]);
  });
});

describe('statistics', () => {
  test("gives only totals, over each member's first attempt", async () => {
    await sendAttempt(member, [0, 1, 1, 1]);
    await sendAttempt(member, [0, 0, 0, 0]);
    await sendAttempt(await insertMember(backend), THREE_CORRECT);
    expect(await getStatistics()).toEqual({
      title: 'A quiz',
      language: 'en',
      memberCount: 2,
      attemptCount: 3,
      questions: [2, 1, 1, 0].map((correctCount, index) => ({
        id: quiz.questions[index].id,
        text: quiz.questions[index].text,
        answerCount: 2,
        correctCount,
      })),
    });
  });

  test('follows a question across versions', async () => {
    await sendAttempt(member, THREE_CORRECT);
    await publishSecondVersion();
    await sendAttempt(await insertMember(backend), [1, 0, 0]);
    expect((await getStatistics()).questions).toMatchObject([
      {text: 'Question text 2', answerCount: 2, correctCount: 2},
      {text: 'Question text 3', answerCount: 2, correctCount: 1},
      {text: 'Question text 4', answerCount: 2, correctCount: 0},
    ]);
  });
});

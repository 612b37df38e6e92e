import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildQuiz,
  createQuiz,
  updateQuiz,
} from '../../../test/support/factories';
import {getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {quizzes} from './tables';

const backend = await setUpBackend();
beforeEach(async () => {
  await backend.context.database.delete(quizzes);
});

const INCOMPLETE_QUESTIONS = [
  {text: '', options: ['Yes', 'No'], correctIndex: 0},
  {text: 'One option', options: ['Yes'], correctIndex: 0},
  {
    text: 'Blank and repeated options',
    options: ['Yes', '', 'Yes'],
    correctIndex: 0,
  },
  {text: 'Unmarked', options: ['Yes', 'No']},
  {text: 'Marked out of range', options: ['Yes', 'No'], correctIndex: 2},
];

const sendCreation = overrides =>
  backend.editor.send('createQuiz', {body: buildQuiz(overrides)});
const listQuizzes = query => backend.guest.call('listQuizzes', {query});

describe('building a quiz', () => {
  test('saves an incomplete draft that readers cannot see', async () => {
    const draft = await createQuiz(backend, {
      status: 'draft',
      questions: INCOMPLETE_QUESTIONS,
    });
    expect(draft.questions).toMatchObject(INCOMPLETE_QUESTIONS);
    expect((await listQuizzes()).items).toEqual([]);
    expect((await backend.guest.send('getQuiz', {params: draft})).status).toBe(
      404,
    );
  });

  test('names each question that is not ready for publication', async () => {
    const {body} = await sendCreation({questions: INCOMPLETE_QUESTIONS});
    expect(body.error.fields).toEqual({
      'questions.0.text': {code: 'required'},
      'questions.1.options': {code: 'tooFew', limit: 2},
      'questions.2.options.1': {code: 'required'},
      'questions.2.options.2': {code: 'duplicate'},
      'questions.3.correctIndex': {code: 'noCorrectOption'},
      'questions.4.correctIndex': {code: 'noCorrectOption'},
    });
  });

  test.each([
    ['questions', {code: 'tooFew', limit: 1}, []],
    [
      'questions',
      {code: 'tooMany', limit: 100},
      Array(101).fill(buildQuiz().questions[0]),
    ],
    [
      'questions.0.options',
      {code: 'tooMany', limit: 6},
      [{text: 'Seven', options: [...'abcdefg'], correctIndex: 0}],
    ],
  ])('refuses %s with %j', async (field, expected, questions) => {
    expect((await sendCreation({questions})).body.error.fields).toEqual({
      [field]: expected,
    });
  });

  test('refuses an edit of a stale version', async () => {
    const quiz = await createQuiz(backend);
    await updateQuiz(backend, quiz);
    await expect(updateQuiz(backend, quiz)).rejects.toThrow('staleVersion');
  });

  test('keeps the ids of reordered questions that are sent without ids', async () => {
    const quiz = await createQuiz(backend);
    const {questions} = await updateQuiz(backend, quiz, {
      questions: buildQuiz().questions.toReversed(),
    });
    expect(questions).toEqual(quiz.questions.toReversed());
  });
});

describe('reading quizzes', () => {
  test.each(['guest', 'editor'])(
    'withholds answers and explanations on public routes from the %s',
    async role => {
      const params = await createQuiz(backend);
      for (const route of ['getQuiz', 'listQuizzes']) {
        const json = JSON.stringify(await backend[role].call(route, {params}));
        expect(json).toContain('Question text 1');
        expect(json).not.toMatch(/correctIndex|explanation/i);
      }
    },
  );

  test("forbids storing the editor's response", async () => {
    const {headers} = await backend.editor.send('getEditorQuiz', {
      params: await createQuiz(backend),
    });
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('lists the quizzes of a language by first publication, newest first', async () => {
    const olderQuiz = await createQuiz(backend);
    const newerQuiz = await createQuiz(backend);
    await createQuiz(backend, {language: 'ar'});
    await updateQuiz(backend, olderQuiz);
    expect((await listQuizzes()).items).toMatchObject([
      {id: newerQuiz.id, questionCount: 4},
      {id: olderQuiz.id},
    ]);
  });

  test('falls back when no quiz has the language', async () => {
    const {id} = await createQuiz(backend);
    expect(await listQuizzes({locale: 'ar'})).toMatchObject({
      items: [{id}],
      fallback: true,
    });
  });
});

describe('translations', () => {
  test('links a translation for readers once it is published', async () => {
    const quiz = await createQuiz(backend);
    const getTranslationId = async () =>
      (await backend.guest.call('getQuiz', {params: quiz})).translationId;
    const draft = await createQuiz(backend, {
      language: 'ar',
      translationOf: quiz.id,
      status: 'draft',
    });
    expect(await getTranslationId()).toBeNull();
    await updateQuiz(backend, draft, {status: 'published'});
    expect(await getTranslationId()).toBe(draft.id);
  });

  test('refuses a translation into the same language', async () => {
    const {id} = await createQuiz(backend);
    expect(await getOutcome(sendCreation({translationOf: id}))).toBe(
      '409 translationExists',
    );
  });
});

import {randomUUID} from 'node:crypto';
import {createQuiz, updateQuiz} from '../support/factories';
import {expect, test} from './support/fixtures';

const THREE_CORRECT = ['Right 1', 'Right 2', 'Wrong 3', 'Right 4'];

const getOption = (phone, name) => phone.page.getByRole('radio', {name});

async function openQuiz(phone, title = 'A quiz') {
  await phone.openTab(phone.t('tabs.QuizzesTab'));
  await phone.tapButton(new RegExp(title));
}

async function submitAnswers(phone, answers) {
  for (const [index, answer] of answers.entries()) {
    await getOption(phone, answer).click();
    await phone.tapButton(index < answers.length - 1 ? 'Next' : 'Submit');
  }
}

async function openEditorQuizzes(phone) {
  await phone.openTab('Editor');
  await phone.tapButton(/^Quizzes/);
}

async function listAttempts(member) {
  return (await member.call('listMyAttempts')).items;
}

test('acceptance check 6: three of four correct shows 3/4, 75% and the answers', async ({
  backend,
  openPhone,
}) => {
  await createQuiz(backend);
  const phone = await openPhone({account: await backend.createMember()});
  await phone.openTab('Quizzes');
  await phone.tapButton(/New.*4 questions.*A quiz/);
  await expect(phone.getButton('Next')).toBeDisabled();
  await submitAnswers(phone, THREE_CORRECT);

  for (const text of [
    '3/4',
    '75%',
    'Your answer is correct: Right 1',
    'Your answer is correct: Right 2',
    'Your answer: Wrong 3',
    'Correct: Right 3',
    'Explanation 3',
    'Your answer is correct: Right 4',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }

  await phone.tapButton('Retry');
  await submitAnswers(phone, ['Right 1', 'Wrong 2', 'Wrong 3', 'Wrong 4']);
  await expect(phone.getText('25%')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText('Best 3/4')).toBeVisible();
  await expect(phone.getText('New')).toBeHidden();
});

test("signing in from a guest's result saves it", async ({
  backend,
  openPhone,
}) => {
  const login = {email: 'player@example.org', password: 'a long password'};
  const member = await backend.createMember(login);
  await createQuiz(backend);
  const phone = await openPhone();
  await openQuiz(phone);
  await submitAnswers(phone, THREE_CORRECT);

  await phone.tapButton('Sign in');
  const heldSave = new Promise(resolve =>
    phone.page.route('**/quizzes/*/attempts', resolve),
  );
  await phone.tapButton(phone.t('auth.usePassword'));
  await phone.fillField(phone.t('auth.email'), login.email);
  await phone.fillField('Password', login.password);
  await phone.getField('Password').press('Enter');

  const saveRoute = await heldSave;
  await expect(phone.getText('75%')).toBeVisible();
  await saveRoute.continue();
  await expect.poll(() => listAttempts(member)).toMatchObject([{score: 3}]);
  await phone.tapButton('Done');
  await expect(phone.getText('Best 3/4')).toBeVisible();
});

test('a quiz played offline is scored after reconnecting, and the result stays readable', async ({
  backend,
  openPhone,
}) => {
  await createQuiz(backend);
  const member = await backend.createMember();
  const phone = await openPhone({account: member});
  const tabDot = phone.page
    .getByRole('tab', {name: 'Quizzes'})
    .getByLabel('Updated');
  await openQuiz(phone);
  await phone.goOffline();
  await submitAnswers(phone, THREE_CORRECT);
  await expect(
    phone.getText("Your result comes when you're back online"),
  ).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText('Result on its way')).toBeVisible();

  await phone.goOnline();
  await expect(tabDot).toBeVisible();
  await phone.tapButton('View');
  await expect(phone.getText('3/4')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText('Best 3/4')).toBeVisible();
  await expect(tabDot).toBeHidden();
  expect(await listAttempts(member)).toHaveLength(1);

  await phone.goOffline();
  await phone.tapButton('My results');
  await phone.tapButton(/3 of 4 correct/);
  await expect(phone.getText('Correct: Right 3')).toBeVisible();
});

test('a restart resumes the quiz at the same question of the same version', async ({
  backend,
  openPhone,
}) => {
  const quiz = await createQuiz(backend);
  const phone = await openPhone();
  await openQuiz(phone);
  for (const answer of ['Right 1', 'Right 2']) {
    await getOption(phone, answer).click();
    await phone.tapButton('Next');
  }
  await phone.page.waitForFunction(() =>
    /questionIndex\W+2/.test(localStorage['storage:state']),
  );
  await updateQuiz(backend, quiz, {questions: quiz.questions.slice(2)});

  await phone.restartApp();
  await openQuiz(phone, 'In progress');
  await expect(phone.getText('3 of 4')).toBeVisible();
  await phone.tapButton('Back');
  await expect(getOption(phone, 'Right 2')).toBeChecked();
  await submitAnswers(phone, THREE_CORRECT.slice(1));
  await expect(phone.getText('3/4')).toBeVisible();
});

test('the progress bar fills from the right in Arabic', async ({
  backend,
  openPhone,
}) => {
  await createQuiz(backend, {title: 'اختبار النوم', language: 'ar'});
  const phone = await openPhone({language: 'ar'});
  await openQuiz(phone, 'اختبار النوم');
  await getOption(phone, 'Right 1').click();
  await phone.tapButton('التالي');

  const measureFill = () =>
    phone.page.getByRole('progressbar', {name: '2 من 4'}).evaluate(bar => {
      const track = bar.getBoundingClientRect();
      const {left, right} = bar.firstElementChild.getBoundingClientRect();
      return [left, right].map(x =>
        Math.round((100 * (x - track.left)) / track.width),
      );
    });
  await expect.poll(measureFill).toEqual([50, 100]);
});

test('an editor builds a quiz from an incomplete draft to publication', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({account: backend.editor});
  await openEditorQuizzes(phone);
  await phone.tapButton('New quiz');

  await test.step('save an incomplete draft', async () => {
    await phone.fillField('Title', 'Sleep');
    await phone.tapButton('Add question');
    await phone.fillField('Question', 'Does coffee help?');
    await phone.tapButton('Add question');
    await phone.tapButton('Save draft');
    await phone.tapButton(/Sleep.*Draft.*2 questions/);
  });

  await test.step('publishing marks each question that is not ready', async () => {
    await phone.tapButton('Publish');
    await expect(phone.getText('Not ready')).toHaveCount(2);
    await phone.tapButton(/1\. Does coffee help/);
    await expect(
      phone.getText(phone.t('fieldErrors.noCorrectOption')),
    ).toBeVisible();
    await phone.fillField('Option 1', 'It does');
    await phone.fillField('Option 2', 'Not at all');
    await getOption(phone, 'Option 2 is correct').click();
    await expect(phone.getText('Not ready')).toHaveCount(1);
  });

  await test.step('duplicate, reorder and remove', async () => {
    await phone.tapButton('Duplicate');
    await phone.fillField('Question', 'Does darkness help?');
    await getOption(phone, 'Option 1 is correct').click();
    await phone.tapButton('Move up');
    await phone.tapButton(/3\. Untitled.*Not ready/);
    await phone.tapButton('Remove');
    await phone.page
      .getByRole('dialog')
      .getByRole('button', {name: 'Remove'})
      .click();
  });

  await test.step('preview in the player', async () => {
    await phone.tapButton('Preview');
    await submitAnswers(phone, ['It does', 'Not at all']);
    await expect(phone.getText('2/2')).toBeVisible();
    await phone.tapButton('Done');
  });

  await phone.tapButton('Publish');
  await expect(phone.getButton(/Sleep.*Published/)).toBeVisible();
  const {items} = await backend.editor.call('listEditorQuizzes');
  expect(items[0].questions).toMatchObject([
    {text: 'Does darkness help?', correctIndex: 0},
    {text: 'Does coffee help?', correctIndex: 1},
  ]);
});

test('a translation that an editor adds is offered in the player', async ({
  backend,
  openPhone,
}) => {
  await createQuiz(backend);
  const editor = await openPhone({account: backend.editor});
  await openEditorQuizzes(editor);
  await editor.tapText('A quiz');
  await editor.tapButton(/Add translation/);
  await expect(editor.getField('Title')).toHaveCount(1);
  await editor.fillField('Title', 'اختبار النوم');
  await editor.tapButton(/1\. Question text 1/);
  await editor.fillField('Question', 'كم ساعة نحتاج؟');
  await editor.tapButton('Publish');
  await expect(editor.getButton(/اختبار النوم.*Published/)).toBeVisible();

  const reader = await openPhone();
  await openQuiz(reader);
  await reader.tapButton(/الاختبار بالعربية/);
  await expect(reader.getText(/كم ساعة نحتاج؟/)).toBeVisible();
});

test("statistics count each member's first answers", async ({
  backend,
  openPhone,
}) => {
  const {id, version} = await createQuiz(backend);
  const firstMember = await backend.createMember();
  const secondMember = await backend.createMember();
  for (const [member, answers] of [
    [firstMember, [0, 1, 1, 0]],
    [firstMember, [0, 0, 0, 0]],
    [secondMember, [0, 0, 1, 0]],
  ]) {
    await member.call('createAttempt', {
      params: {id},
      body: {id: randomUUID(), version, answers},
    });
  }
  const phone = await openPhone({account: backend.editor});
  await openEditorQuizzes(phone);
  await phone.tapButton('Results: A quiz');

  await expect(phone.getText(/right the first time/)).toHaveText([
    '100% right the first time (2 of 2)',
    '50% right the first time (1 of 2)',
    '0% right the first time (0 of 2)',
    '100% right the first time (2 of 2)',
  ]);
  await expect(phone.getText('2Members who took it')).toBeVisible();
  await expect(phone.getText('3Attempts')).toBeVisible();
});

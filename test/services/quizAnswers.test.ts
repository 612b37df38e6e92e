import {expect, it} from 'vitest';
import {saveDraft} from '../../src/store/drafts';
import {createQuiz} from '../support/factories';
import {setUpBackend} from './support/fixtures';

const ANSWER_FIELDS = /correctIndex|explanation/i;

const {backend, createPhone} = await setUpBackend();

it('leaves no quiz answers on a phone that an editor has signed out of', async () => {
  const quiz = await createQuiz(backend);
  const phone = await createPhone();
  await phone.startServices();
  await phone.signIn(backend.editor);
  const {account, items, persistence, queries, queryClient, store} =
    phone.services;
  await persistence.restoreAll();
  await queryClient.fetchQuery(queries.getListOptions('listEditorQuizzes', {}));
  store.dispatch(
    saveDraft({
      ownerId: backend.editor.user.id,
      key: `quiz:${quiz.id}`,
      values: quiz,
    }),
  );
  await Promise.all([store.flush(), persistence.flush()]);
  expect(phone.dumpStorage()).toMatch(ANSWER_FIELDS);

  await account.signOut();
  phone.proxy.clearRequests();
  await queryClient.fetchQuery(
    queries.getListOptions('listQuizzes', {query: {locale: 'en'}}),
  );
  await items.fetchItem('quiz', quiz.id);
  await persistence.flush();

  const responses = phone.proxy.requests.map(request => request.responseBody);
  for (const text of [responses.join(), phone.dumpStorage()]) {
    expect(text).toContain('Question text 1');
    expect(text).not.toMatch(ANSWER_FIELDS);
  }
});

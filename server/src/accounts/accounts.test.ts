import {randomUUID} from 'node:crypto';
import {afterEach, describe, expect, test} from 'vitest';
import {dumpDatabase, runQuery} from '../../../test/support/databaseInspection';
import {
  buildStory,
  createApprovedStory,
  createArticle,
  createEvent,
  createQuiz,
} from '../../../test/support/factories';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {enqueueJobs} from '../jobs/queue';
import {DAY_MS} from '../runtime/clock';
import {createStory} from '../stories/authoring';
import {addEditor} from './editors';

const backend = await setUpBackend();
afterEach(() => backend.clock.reset());

describe('sessions', () => {
  test.each([
    ['session', '200'],
    ['account', '401 unauthenticated'],
  ])(
    'after signing out with scope %s another device gets %s',
    async (scope, expected) => {
      const member = await backend.createMember();
      const otherDevice = await backend.createMember({
        email: member.user.email,
      });
      await member.call('signOut', {query: {scope}});
      expect(await getOutcome(member.send('getMe'))).toBe(
        '401 unauthenticated',
      );
      expect(await getOutcome(otherDevice.send('getMe'))).toBe(expected);
      expect(await getOutcome(backend.editor.send('getMe'))).toBe('200');
    },
  );

  test('a session lasts 90 days', async () => {
    backend.clock.setTime('2020-01-01T12:00Z');
    const member = await backend.createMember();
    backend.clock.advanceBy(89 * DAY_MS);
    expect(await getOutcome(member.send('getMe'))).toBe('200');
    backend.clock.advanceBy(DAY_MS);
    expect(await getOutcome(member.send('getMe'))).toBe('401 unauthenticated');
  });

  test('the cleanup job deletes expired sessions, codes and attempts only', async () => {
    const countRows = () =>
      runQuery(
        backend.databaseUrl,
        `select (select count(*) from sessions where expires_on < '2021-01-01')::int as sessions,
          (select count(*) from sign_in_codes where expires_at < '2021-01-01')::int as codes,
          (select count(*) from sign_in_attempts where expires_at < '2021-01-01')::int as attempts`,
      ).then(([counts]) => Object.values(counts));
    const email = 'cleanup@example.org';
    backend.clock.setTime('2020-01-01T12:00Z');
    await backend.createMember({email});
    await backend.guest.call('requestCode', {body: {email}});
    expect(await countRows()).not.toContain(0);
    backend.clock.reset();
    await backend.guest.call('requestCode', {body: {email}});

    await enqueueJobs(backend.context.database, 'deleteExpiredData', [{}]);

    await expect.poll(countRows).toEqual([0, 0, 0]);
    const body = {email, code: backend.mail.findLatestCode(email)};
    expect(await getOutcome(backend.guest.send('verifyCode', {body}))).toBe(
      '200',
    );
    expect(await getOutcome(backend.editor.send('getMe'))).toBe('200');
  });
});

describe('the profile', () => {
  test('changes only the fields that are sent', async () => {
    const member = await backend.createMember();
    await member.call('updateMe', {
      body: {displayName: ' ليلى ', notifyEvents: false},
    });
    expect(await member.call('getMe')).toEqual({
      ...member.user,
      displayName: 'ليلى',
      notifyEvents: false,
    });
  });

  test('ignores role, email and id', async () => {
    const member = await backend.createMember();
    const body = {role: 'editor', email: 'other@example.org', id: randomUUID()};
    expect(await member.call('updateMe', {body})).toEqual(member.user);
  });
});

describe('editors', () => {
  const removeEditor = (caller, target) =>
    caller.send('removeEditor', {params: {id: target.user.id}});

  afterEach(async () => {
    await runQuery(backend.databaseUrl, "update users set role = 'member'");
    await addEditor(backend.context, backend.editor.user.email);
  });

  test('a role change applies to the next request', async () => {
    const member = await backend.createMember();
    await backend.editor.call('addEditor', {body: {email: member.user.email}});
    expect(await getOutcome(member.send('listEditors'))).toBe('200');
    await removeEditor(backend.editor, member);
    expect(await getOutcome(member.send('listEditors'))).toBe('403 forbidden');
  });

  test('adding an address does not tell whether it had an account', async () => {
    const {user} = await backend.createMember();
    for (const email of [user.email, 'unregistered@example.org']) {
      expect(await backend.editor.call('addEditor', {body: {email}})).toEqual({
        id: expect.any(String),
        email,
      });
    }
  });

  test('the last editor cannot be removed', async () => {
    expect(await getOutcome(removeEditor(backend.editor, backend.editor))).toBe(
      '409 lastEditor',
    );
  });

  test('the last editor cannot delete their account', async () => {
    expect(
      await getOutcome(
        backend.editor.send('deleteMe', {query: {stories: 'keep'}}),
      ),
    ).toBe('409 lastEditor');
  });

  test('one of the last two editors remains when both leave at once', async () => {
    const editors = [
      backend.editor,
      await backend.createMember({isEditor: true}),
    ];
    expect(
      await countOutcomes(2, index =>
        removeEditor(editors[index], editors[index]),
      ),
    ).toEqual({200: 1, '409 lastEditor': 1});
  });

  test("a deleted editor's article stays published", async () => {
    const editor = await backend.createMember({isEditor: true});
    const {id} = await createArticle({...backend, editor});
    await editor.call('deleteMe', {query: {stories: 'delete'}});
    expect(
      await getOutcome(backend.guest.send('getArticle', {params: {id}})),
    ).toBe('200');
  });
});

describe('account deletion', () => {
  test('requires the choice about stories', async () => {
    const member = await backend.createMember();
    expect(await getOutcome(member.send('deleteMe'))).toBe('400 invalidInput');
  });

  test.each(['keep', 'delete'])(
    'with stories=%s removes the profile, sessions, devices, applications and attempts',
    async stories => {
      const [displayName, pushToken, applicationId, attemptId] = Array.from(
        {length: 4},
        () => randomUUID(),
      );
      const member = await backend.createMember({displayName});
      const event = await createEvent(backend);
      const quiz = await createQuiz(backend);
      await member.call('registerDevice', {
        body: {pushToken, platform: 'android', locale: 'ar'},
      });
      await member.call('createApplication', {
        params: {id: event.id},
        body: {id: applicationId, answers: {}},
      });
      await member.call('createAttempt', {
        params: {id: quiz.id},
        body: {id: attemptId, version: quiz.version, answers: [0, 0, 0, 0]},
      });

      await member.call('deleteMe', {query: {stories}});

      const dump = await dumpDatabase(backend.databaseUrl);
      const values = [
        member.user.id,
        member.user.email,
        displayName,
        pushToken,
        applicationId,
        attemptId,
      ];
      expect(values.filter(value => dump.includes(value))).toEqual([]);
      expect(await getOutcome(member.send('getMe'))).toBe(
        '401 unauthenticated',
      );
    },
  );

  test('stories=keep does not write to the story row', async () => {
    const author = await backend.createMember();
    const {id} = await createApprovedStory(backend, {author});
    const readRow = () =>
      runQuery(
        backend.databaseUrl,
        'select xmin, xmax, * from stories where id = $1',
        [id],
      );
    const expected = await readRow();
    await author.call('deleteMe', {query: {stories: 'keep'}});
    expect(await readRow()).toEqual(expected);
    expect(
      await getOutcome(backend.guest.send('getStory', {params: {id}})),
    ).toBe('200');
  });

  test('registering the same address again does not reach kept stories', async () => {
    const author = await backend.createMember();
    await createApprovedStory(backend, {author});
    await author.call('deleteMe', {query: {stories: 'keep'}});
    const newAccount = await backend.createMember({email: author.user.email});
    expect((await newAccount.call('listMyStories')).items).toEqual([]);
  });

  test("stories=delete erases this member's stories and no others", async () => {
    const author = await backend.createMember();
    const otherStory = await createApprovedStory(backend);
    await createApprovedStory(backend, {author, title: 'zqxmark'});
    await author.call('createStory', {
      body: buildStory(backend, {title: 'zqxmark'}),
    });
    await author.call('deleteMe', {query: {stories: 'delete'}});
    expect(await dumpDatabase(backend.databaseUrl)).not.toContain('zqxmark');
    expect(
      await getOutcome(
        backend.guest.send('getStory', {params: {id: otherStory.id}}),
      ),
    ).toBe('200');
  });

  test('a story that was in flight during the deletion is not stored', async () => {
    const author = await backend.createMember();
    await author.call('deleteMe', {query: {stories: 'delete'}});
    await expect(
      createStory(backend.context, author.user.id, buildStory(backend)),
    ).rejects.toMatchObject({code: 'unauthenticated'});
  });
});

import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {createApiClient} from '../../../dev/apiClient';
import {
  buildEventTimes,
  createApplicant,
  createApprovedStory,
  createEvent,
  createQuiz,
  sendDecision,
  updateEvent,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {openLiveSocket} from '../../../test/support/liveSocket';
import {startServerProcess} from '../../../test/support/serverProcess';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {sendDueNotifications} from './scheduled';

const backend = await setUpBackend();

let member;
beforeEach(async () => {
  member = await insertMember(backend);
});

async function connectClient({token}, server = backend) {
  const socket = await openLiveSocket(server.url, token);
  onTestFinished(socket.close);
  return socket;
}

/** Everything published so far: a last quiz marks the end, so no delay is needed. */
async function collectMessages(...sockets) {
  const {id} = await createQuiz(backend);
  await Promise.all(sockets.map(socket => socket.waitForMessage('quiz', id)));
  return sockets.map(socket =>
    socket.messages.filter(message => message.id !== id),
  );
}

describe('live delivery', () => {
  test('sends the same notification that the list holds', async () => {
    const socket = await connectClient(member);
    const message = await socket.waitForMessage(
      'quiz',
      (await createQuiz(backend)).id,
    );
    expect((await member.call('listMyNotifications')).items[0]).toEqual(
      message,
    );
  });

  test("prefers the device's language to the account's", async () => {
    await member.call('registerDevice', {
      body: {pushToken: 'token', platform: 'ios', locale: 'ar'},
    });
    const socket = await connectClient(member);
    const message = await socket.waitForMessage(
      'event',
      (await createEvent(backend)).id,
    );
    expect(message.title).toBe('فعالية جديدة');
  });

  test('respects a toggle that is turned off while connected', async () => {
    const socket = await connectClient(member);
    await member.call('updateMe', {body: {notifyEvents: false}});
    await createEvent(backend);
    expect(await collectMessages(socket)).toEqual([[]]);
  });

  test('sends a decision to its applicant only', async () => {
    const applicant = await createApplicant(
      backend,
      await createEvent(backend),
      {notifyEvents: false},
    );
    const otherMember = await insertMember(backend, {notifyEvents: false});
    const sockets = [
      await connectClient(applicant),
      await connectClient(otherMember),
    ];
    await sendDecision(backend, applicant.application, 'accepted');
    expect(await collectMessages(...sockets)).toMatchObject([
      [{type: 'application'}],
      [],
    ]);
  });

  test('sends an urgent report to editors only', async () => {
    const params = await createApprovedStory(backend, {author: member});
    const sockets = [
      await connectClient(backend.editor),
      await connectClient(member),
    ];
    const reporter = await insertMember(backend);
    await reporter.call('reportStory', {params, body: {reason: 'harmful'}});
    const [editorMessages, authorMessages] = await collectMessages(...sockets);
    expect(editorMessages.map(({id}) => id)).toContain('reported');
    expect(authorMessages).toEqual([]);
  });

  test('delivers what was published while its LISTEN connection was down', async () => {
    const socket = await connectClient(member);
    const {rowCount} = await backend.context.database.execute(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen session_ended'",
    );
    const {id} = await createQuiz(backend);
    await socket.waitForMessage('quiz', id);
    expect(rowCount).toBe(1);
    expect(await collectMessages(socket)).toMatchObject([[{id}]]);
  });
});

describe('the session of a socket', () => {
  test('must be valid', async () => {
    await expect(connectClient({token: 'unknown'})).rejects.toThrow('401');
  });

  test.each([
    ['signOut', {}],
    ['signOut', {scope: 'account'}],
    ['deleteMe', {stories: 'keep'}],
  ])('closes that socket alone on %s %j', async (route, query) => {
    const socket = await connectClient(member);
    const otherSocket = await connectClient(await insertMember(backend));
    await member.call(route, {query});
    expect(await socket.closeCode).toBe(4401);
    expect(await collectMessages(otherSocket)).toEqual([[]]);
  });

  test('receives nothing of a cancellation after sign-out', async () => {
    const event = await createEvent(backend);
    const applicant = await createApplicant(backend, event, {
      notifyEvents: false,
    });
    const socket = await connectClient(applicant);
    await applicant.call('signOut');
    await backend.editor.call('cancelEvent', {params: event});
    await socket.closeCode;
    expect(socket.messages).toEqual([]);
  });
});

describe('with two servers', () => {
  let secondServer;
  beforeAll(async () => {
    secondServer = await startServerProcess(backend);
    return () => secondServer.stop();
  });
  const connectToBoth = async () => [
    await connectClient(member),
    await connectClient(member, secondServer),
  ];

  test('delivers concurrent publications from both once to each', async () => {
    const sockets = await connectToBoth();
    const publishers = [
      backend,
      {editor: createApiClient(secondServer.url, backend.editor.token)},
    ];
    const quizzes = await Promise.all(
      Array.from({length: 20}, (_, index) => createQuiz(publishers[index % 2])),
    );
    const [firstMessages, secondMessages] = await collectMessages(...sockets);
    expect(firstMessages.map(({id}) => id).sort()).toEqual(
      quizzes.map(({id}) => id).sort(),
    );
    expect(secondMessages).toEqual(firstMessages);
  });

  test('lists an event from the other server as soon as it announces it', async () => {
    const socket = await connectClient(member, secondServer);
    const listEvents = () =>
      createApiClient(secondServer.url).call('listEvents');
    await listEvents();
    const {id} = await createEvent(backend);
    await socket.waitForMessage('event', id);
    expect((await listEvents()).items.map(event => event.id)).toContain(id);
  });

  test('sends one reminder for each start time, and none after a cancellation', async () => {
    const sockets = await connectToBoth();
    const movedEvent = await createEvent(backend);
    const retitledEvent = await createEvent(
      backend,
      buildEventTimes(backend, 10),
    );
    const cancelledEvent = await backend.editor.call('cancelEvent', {
      params: await createEvent(backend),
    });
    await updateEvent(backend, movedEvent, buildEventTimes(backend, 12));
    await updateEvent(backend, retitledEvent, {title: {en: 'Renamed'}});
    await updateEvent(backend, cancelledEvent, buildEventTimes(backend, 14));
    await Promise.all([
      sendDueNotifications(backend.context),
      sendDueNotifications(backend.context),
    ]);
    for (const messages of await collectMessages(...sockets)) {
      const reminders = messages.filter(({type}) => type === 'reminder');
      expect(reminders.map(({id}) => id).sort()).toEqual(
        [movedEvent.id, retitledEvent.id].sort(),
      );
    }
  });

  test('neither loses nor repeats a notification when one is killed and restarted', async () => {
    const firstSocket = await connectClient(member, secondServer);
    const {sequence} = await firstSocket.waitForMessage(
      'quiz',
      (await createQuiz(backend)).id,
    );
    await secondServer.stop('SIGKILL');
    const missedQuiz = await createQuiz(backend);
    secondServer = await startServerProcess(backend);

    const secondSocket = await connectClient(member, secondServer);
    const {items} = await createApiClient(secondServer.url, member.token).call(
      'listMyNotifications',
      {query: {after: sequence}},
    );
    expect(items).toMatchObject([{id: missedQuiz.id}]);
    expect(await collectMessages(secondSocket)).toEqual([[]]);
  });
});

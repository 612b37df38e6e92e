import {afterEach, describe, expect, test, vi} from 'vitest';
import {buildDatabaseUrl} from '../../dev/databaseAdmin';
import {runQuery} from '../support/databaseInspection';
import {buildStory, createQuiz} from '../support/factories';
import {openLiveSocket} from '../support/liveSocket';
import {countOutcomes, getOutcome} from '../support/outcomes';
import {setUpBackend} from '../support/setUpBackend';
import {createValidRequest} from '../support/validRequests';

const backend = await setUpBackend();

async function checkHealth() {
  const response = await fetch(`${backend.url}/health`);
  return getOutcome({status: response.status, body: await response.json()});
}

/** Affects this backend's throwaway database only. */
async function setDatabaseAvailable(isAvailable) {
  const administrationUrl = buildDatabaseUrl('postgres');
  const name = new URL(backend.databaseUrl).pathname.slice(1);
  await runQuery(
    administrationUrl,
    `alter database ${name} allow_connections ${isAvailable}`,
  );
  if (isAvailable) {
    await expect.poll(checkHealth).toBe('200');
  } else {
    await runQuery(
      administrationUrl,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
      [name],
    );
  }
}

/** Accepting an application queues a mail job. */
async function queueMailJob(member) {
  await backend.editor.call(
    'decideApplication',
    await createValidRequest(backend, member, 'decideApplication'),
  );
}

const countMails = member =>
  backend.mail.messages.filter(mail => mail.to === member.user.email).length;

async function waitForLogMessage(message) {
  await expect.poll(() => backend.logLines.join()).toContain(message);
}

afterEach(async () => {
  vi.restoreAllMocks();
  backend.mail.setAvailable(true);
  await setDatabaseAvailable(true);
  backend.logLines.length = 0;
});

describe('with the database connections cut', () => {
  test('the health check fails', async () => {
    await setDatabaseAvailable(false);
    expect(await checkHealth()).toBe('503 databaseUnavailable');
  });

  test('reads and writes get a clear error, then succeed without a restart', async () => {
    const body = buildStory(backend);
    const sendRequests = () =>
      Promise.all(
        [
          backend.guest.send('listStories'),
          backend.editor.send('createStory', {body}),
        ].map(getOutcome),
      );
    await setDatabaseAvailable(false);
    expect(await sendRequests()).toEqual(
      Array(2).fill('503 databaseUnavailable'),
    );
    await setDatabaseAvailable(true);
    expect(await sendRequests()).toEqual(['200', '201']);
  });

  test('transactions that fail to begin do not exhaust the pool', async () => {
    const {database} = backend.context;
    for (let index = 0; index < database.$client.options.max; index += 1) {
      const client = await database.$client.connect();
      await client.end();
      vi.spyOn(database.$client, 'connect').mockResolvedValueOnce(client);
      await expect(database.transaction(async () => {})).rejects.toThrow(
        'begin',
      );
    }
    expect(await checkHealth()).toBe('200');
  });

  test('an open socket gets notifications again afterwards', async ({
    onTestFinished,
  }) => {
    const socket = await openLiveSocket(backend.url, backend.editor.token);
    onTestFinished(socket.close);
    await setDatabaseAvailable(false);
    await waitForLogMessage('Signal connection failed');
    await setDatabaseAvailable(true);
    const quiz = await createQuiz(backend);
    await expect
      .poll(() => socket.messages.map(({id}) => id))
      .toContain(quiz.id);
  });

  test('a job that fails meanwhile runs again afterwards', async () => {
    const member = await backend.createMember();
    const expectedCount = countMails(member) + 1;
    vi.spyOn(backend.context.mailer, 'send').mockImplementationOnce(
      async () => {
        await setDatabaseAvailable(false);
        throw new Error('Timeout');
      },
    );
    await queueMailJob(member);
    await waitForLogMessage('Restarting the job runner failed');
    await setDatabaseAvailable(true);
    await expect.poll(() => countMails(member)).toBe(expectedCount);
  });
});

describe('with SMTP down', () => {
  test('a code request gets a clear error and does not count towards the limit', async () => {
    const requestCode = () =>
      backend.guest.send('requestCode', {body: {email: 'lina@example.org'}});
    backend.mail.setAvailable(false);
    expect(await countOutcomes(5, requestCode)).toEqual({
      '503 mailUnavailable': 5,
    });
    backend.mail.setAvailable(true);
    expect(await getOutcome(requestCode())).toBe('202');
  });

  test("a failed job does not store the recipient's address", async () => {
    const member = await backend.createMember();
    vi.spyOn(backend.context.mailer, 'send').mockRejectedValueOnce(
      new Error(`550 ${member.user.email} is unknown`),
    );
    await queueMailJob(member);
    await expect
      .poll(() =>
        runQuery(
          backend.databaseUrl,
          "select last_error from graphile_worker.jobs where task_identifier = 'mailApplicant'",
        ),
      )
      .toEqual([{last_error: 'Sending mail failed'}]);
  });

  test('a queued mail is sent once SMTP is back', async () => {
    const member = await backend.createMember();
    const expectedCount = countMails(member) + 1;
    backend.mail.setAvailable(false);
    await queueMailJob(member);
    await waitForLogMessage('Job mailApplicant failed');
    backend.mail.setAvailable(true);
    await expect.poll(() => countMails(member)).toBe(expectedCount);
  });
});

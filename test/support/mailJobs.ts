import {enqueueJobs} from '../../server/src/jobs/queue';
import {waitForValue} from './polling';
import type {TestBackend} from './testBackend';

const MAIL_JOBS =
  "graphile_worker.jobs where task_identifier = 'mailApplicant'";

function waitUntilEmpty(backend: TestBackend, query: string) {
  return waitForValue(
    async () => (await backend.context.database.execute(query)).rowCount === 0,
  );
}

/** Resolves once every mail job has either finished or failed. */
export function waitForMailAttempts(backend: TestBackend) {
  return waitUntilEmpty(
    backend,
    `select from ${MAIL_JOBS} and (attempts = 0 or locked_at is not null)`,
  );
}

/** Skips the backoff of failed mail jobs, and resolves once none is left. */
export async function flushMailJobs(backend: TestBackend) {
  await backend.context.database.execute(
    `select graphile_worker.reschedule_jobs(array(select id from ${MAIL_JOBS}), run_at => now())`,
  );
  // A new job wakes the worker before its next poll.
  await enqueueJobs(backend.context.database, 'sendDueNotifications', [{}]);
  await waitUntilEmpty(backend, `select from ${MAIL_JOBS}`);
}

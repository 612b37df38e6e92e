import {sql} from 'drizzle-orm';
import {Logger} from 'graphile-worker';
import type {Executor} from '../database/connection';

export type JobPayloads = {
  mailApplicant: {
    applicationId: string;
    update: 'accepted' | 'declined' | 'changed' | 'cancelled';
  };
  convertVideos: object;
  sendDueNotifications: object;
  deleteExpiredData: object;
};
export type JobName = keyof JobPayloads;

/** graphile-worker's own messages quote job errors, which can hold addresses. */
export const silentJobLogger = new Logger(() => () => {});

/** The jobs exist only if the surrounding transaction commits. */
export async function enqueueJobs<Name extends JobName>(
  executor: Executor,
  name: Name,
  payloads: JobPayloads[Name][],
) {
  // Lower runs first: a backlog of mail must not delay reminders.
  const priority = name === 'mailApplicant' ? 1 : 0;
  const jobs = payloads.map(payload => ({identifier: name, payload, priority}));
  await executor.execute(
    sql`select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)}::json)))`,
  );
}

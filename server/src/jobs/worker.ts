import {run} from 'graphile-worker';
import {deleteExpiredSignInData} from '../accounts/cleanup';
import {convertQueuedVideos} from '../albums/videoConversion';
import {mailApplicant} from '../applications/applicantMail';
import {deleteUnusedMedia} from '../media/cleanup';
import {sendDueNotifications} from '../notifications/scheduled';
import type {Context} from '../runtime/context';
import {
  enqueueJobs,
  silentJobLogger,
  type JobName,
  type JobPayloads,
} from './queue';

const CONCURRENCY = 4;
const CRONTAB = `
* * * * * sendDueNotifications ?max=1
* * * * * convertVideos ?max=1
7 * * * * deleteExpiredData ?max=1
`;

export async function startWorker(context: Context) {
  const shutdown = new AbortController();
  const taskList: Record<JobName, (payload: unknown) => Promise<void>> = {
    mailApplicant: payload =>
      mailApplicant(context, payload as JobPayloads['mailApplicant']),
    convertVideos: () => convertQueuedVideos(context, shutdown.signal),
    sendDueNotifications: () => sendDueNotifications(context),
    async deleteExpiredData() {
      await deleteExpiredSignInData(context);
      await deleteUnusedMedia(context);
    },
  };
  // Resumes a conversion that the previous process left unfinished.
  await enqueueJobs(context.database, 'convertVideos', [{}]);
  const runner = await run({
    pgPool: context.database.$client,
    logger: silentJobLogger,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList,
  });
  runner.events.on('job:error', ({job, error}) =>
    context.logger.error(`Job ${job.task_identifier} failed`, error),
  );

  return async function stopWorker() {
    shutdown.abort();
    await runner.stop();
  };
}

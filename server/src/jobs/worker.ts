import {deleteExpiredSignInData} from '../accounts/cleanup';
import {convertQueuedVideos} from '../albums/videoConversion';
import {mailApplicant} from '../applications/applicantMail';
import {deleteUnusedMedia} from '../media/cleanup';
import {deleteOldNotifications} from '../notifications/cleanup';
import {sendDueNotifications} from '../notifications/scheduled';
import type {Context} from '../runtime/context';
import {enqueueJobs, type JobName, type JobPayloads} from './queue';
import {startSupervisedRunner} from './supervisedRunner';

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
      mailApplicant(context, payload as JobPayloads['mailApplicant']).catch(
        cause => {
          // The job row keeps this message, and an SMTP error quotes the address.
          throw new Error('Sending mail failed', {cause});
        },
      ),
    convertVideos: () => convertQueuedVideos(context, shutdown.signal),
    sendDueNotifications: () => sendDueNotifications(context),
    async deleteExpiredData() {
      await deleteExpiredSignInData(context);
      await deleteOldNotifications(context);
      await deleteUnusedMedia(context);
    },
  };
  // Resumes a conversion that the previous process left unfinished.
  await enqueueJobs(context.database, 'convertVideos', [{}]);
  const stopRunner = await startSupervisedRunner(context, {
    concurrency: CONCURRENCY,
    crontab: CRONTAB,
    taskList,
  });

  return async function stopWorker() {
    shutdown.abort();
    await stopRunner();
  };
}

import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {run, type RunnerOptions} from 'graphile-worker';
import type {Context} from '../runtime/context';
import {silentJobLogger} from './queue';

const RESTART_DELAY_MS = 1_000;

/**
 * graphile-worker stops for good when it cannot store a job's result, so this
 * starts it again once the database is back. Returns a function that stops it.
 */
export async function startSupervisedRunner(
  {database, logger}: Context,
  options: RunnerOptions,
) {
  const failedPoolIds = new Set<string>();
  let isStopping = false;

  async function startRunner() {
    // Their jobs would otherwise stay locked for four hours.
    await database.execute(
      sql`select graphile_worker.force_unlock_workers(${sql.param([...failedPoolIds])})`,
    );
    failedPoolIds.clear();
    const newRunner = await run({
      ...options,
      pgPool: database.$client,
      logger: silentJobLogger,
      noHandleSignals: true,
      // Without batching, a result that cannot be stored is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    });
    newRunner.events.on('job:error', ({job, error}) =>
      logger.error(`Job ${job.task_identifier} failed`, error),
    );
    newRunner.events.on('pool:fatalError', ({workerPool, error}) => {
      failedPoolIds.add(workerPool.id);
      logger.error('Storing a job result failed', error);
    });
    return newRunner;
  }

  let runner = await startRunner();

  async function restartUntilStopped() {
    await runner.promise;
    while (!isStopping) {
      try {
        runner = await startRunner();
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error('Restarting the job runner failed', error);
        await sleep(RESTART_DELAY_MS);
      }
    }
  }
  const supervision = restartUntilStopped();

  return async function stopRunner() {
    isStopping = true;
    // stop() rejects if the runner has already stopped.
    await Promise.allSettled([runner.stop(), supervision]);
  };
}

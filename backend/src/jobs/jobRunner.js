import { Logger, parseCronItems, run } from 'graphile-worker';
import { JOBS } from './index.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
const RESTART_DELAY_MS = 5000;

function startWorker(dependencies) {
  const { pool, config, logger } = dependencies;
  return run({
    pgPool: pool,
    concurrency: config.jobConcurrency,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    // Without batching, graphile-worker 0.17 terminates the process when it cannot record a job's result.
    // With batching, only the worker stops. Remove this once it handles that rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, () => job.run(dependencies)])),
    // A failed run is not retried, because the next scheduled run processes the same pending rows.
    parsedCronItems: parseCronItems(
      JOBS.map((job) => ({
        task: job.name,
        match: job.schedule,
        options: { maxAttempts: 1, backfillPeriod: 0 },
      })),
    ),
  });
}

/** Runs JOBS until `stop` is called, and restarts the worker whenever a database outage stops it. */
export async function startJobRunner(dependencies) {
  let worker = null;
  let restartTimer = null;
  let restart = null;
  let isStopping = false;

  async function launchWorker() {
    try {
      worker = await startWorker(dependencies);
      worker.promise.then(scheduleRestart, scheduleRestart);
    } catch (error) {
      scheduleRestart(error);
    }
  }

  function scheduleRestart(error) {
    worker = null;
    if (!isStopping) {
      dependencies.logger.warn({ reason: error?.message }, `job worker restarts in ${RESTART_DELAY_MS} ms`);
      restartTimer = setTimeout(() => {
        restart = launchWorker();
      }, RESTART_DELAY_MS);
    }
  }

  await launchWorker();
  return {
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      await restart;
      await worker?.stop();
    },
  };
}

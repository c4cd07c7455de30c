import { Logger, parseCronItems, run } from 'graphile-worker';
import { JOBS } from './index.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export function startJobRunner(dependencies) {
  const { pool, config, logger } = dependencies;
  return run({
    pgPool: pool,
    concurrency: config.jobConcurrency,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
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

import sql from 'sql-template-tag';
import { executeStatement } from './database.js';

/** Runs the scheduled job `jobName` as soon as the transaction commits, instead of at its next interval. */
export function enqueueJob(transaction, jobName) {
  return executeStatement(
    transaction,
    sql`SELECT FROM graphile_worker.add_job(${jobName}, max_attempts => 1)`,
  );
}

import { readDatabaseUrl } from '../config/environment.js';
import { createLogger } from '../config/logger.js';
import { createPool } from '../config/pool.js';

/** Calls `command` with a pool for DATABASE_URL. On failure, prints the error and sets exit code 1. */
export async function runCommand(command) {
  let pool;
  try {
    const config = { databaseUrl: readDatabaseUrl(process.env), databasePoolSize: 2, logLevel: 'warn' };
    pool = createPool(config, createLogger(config));
    await command(pool);
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}

import { readDatabaseUrl } from '../config/environment.js';
import { runWithPool } from '../config/pool.js';

/** Calls `command` with a pool for DATABASE_URL. On failure, prints the error and sets exit code 1. */
export async function runCommand(command) {
  try {
    await runWithPool(readDatabaseUrl(process.env), command);
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
}

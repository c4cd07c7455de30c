import os from 'node:os';
import pg from 'pg';
import { createLogger } from './logger.js';

const CONNECTION_TIMEOUT_MS = 5000;

// pg takes its default user from USER, which containers often leave unset; psql uses the OS user.
pg.defaults.user ??= os.userInfo().username;

function buildTypeParsers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // A calendar date stays "YYYY-MM-DD"; a Date would depend on the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}

export function createPool(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: config.queryTimeoutMs,
    keepAlive: true,
    // The search plans assume SSD storage, and no statement runs long enough to benefit from JIT.
    options: '-c random_page_cost=1.1 -c jit=off -c timezone=UTC',
    types: buildTypeParsers(),
  });

  function logConnectionError(error) {
    logger.warn({ reason: error.message }, 'database connection lost');
  }

  pool.on('error', logConnectionError);
  // A checked-out client emits `error` on itself, and without a listener that terminates the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Calls `operation` with a small pool for `databaseUrl`, and closes the pool afterwards. */
export async function runWithPool(databaseUrl, operation) {
  const pool = createPool({ databaseUrl, databasePoolSize: 2 }, createLogger({ logLevel: 'silent' }));
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

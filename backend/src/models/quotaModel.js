import { RateLimiterPostgres } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import { executeStatement } from './database.js';

export function createQuotaCounter(pool, { name, limit, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'quota_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
}

export function deleteExpiredQuotaCounters(database) {
  return executeStatement(database, sql`DELETE FROM quota_counters WHERE expire < ${Date.now()}`);
}

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

export const LATEST_MIGRATION_NAME = path.basename(readdirSync(MIGRATIONS_DIRECTORY).sort().at(-1), '.sql');

/** Applies the pending migrations and returns their names. Concurrent callers wait for each other. */
export async function applyMigrations(pool) {
  await migrateJobQueue({ pgPool: pool, logger: new Logger(() => () => {}) });
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

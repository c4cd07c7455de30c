import { applyMigrations } from '@chairwell/backend/src/config/migrations.js';
import { runWithPool } from '@chairwell/backend/src/config/pool.js';
import { importGazetteer } from '@chairwell/backend/src/gazetteer/importGazetteer.js';
import pg from 'pg';
import { describeDatabaseError } from './databaseErrors.js';

const CONNECTION_TIMEOUT_MS = 5000;

/** Calls `operation(client, databaseName)` on the maintenance database of the server in `databaseUrl`. */
async function runOnServer(databaseUrl, operation) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client, databaseName);
  } catch (error) {
    throw new Error(describeDatabaseError(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl) {
  return runOnServer(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl) {
  return runOnServer(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE ${pg.escapeIdentifier(databaseName)}`),
  );
}

export async function prepareDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  console.log('Migrating the database...');
  await runWithPool(databaseUrl, async (pool) => {
    await applyMigrations(pool);
    await importGazetteer(pool);
  });
}

import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { applyMigrations, MIGRATIONS_DIRECTORY } from '../../src/config/migrations.js';
import { runWithPool } from '../../src/config/pool.js';
import { getLocalDatabaseUrl } from './localServerUrl.js';

// Tests use only the server and role in DATABASE_URL, never the database that it names.
const SERVER_URL = process.env.DATABASE_URL ?? getLocalDatabaseUrl('postgres');

function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function runWithAdminPool(operation) {
  return runWithPool(getDatabaseUrl('postgres'), operation);
}

function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

// The template is renamed last, so that an interrupted build is never used.
async function buildTemplate(adminClient, templateName, populateDatabase) {
  const partialName = `${templateName}_partial`;
  await adminClient.query(`CREATE DATABASE ${partialName} TEMPLATE template0 ENCODING 'UTF8'`);
  await runWithPool(getDatabaseUrl(partialName), async (pool) => {
    await applyMigrations(pool);
    await populateDatabase?.(pool);
  });
  await adminClient.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
}

async function dropDatabasesByPrefix(adminClient, namePrefix) {
  const { rows } = await adminClient.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
    namePrefix,
  ]);
  for (const { datname } of rows) {
    await adminClient.query(`DROP DATABASE ${datname}`);
  }
}

async function ensureTemplate(adminPool, { name, populateDatabase }) {
  const namePrefix = `chairwell_template_${name}_`;
  const templateName = namePrefix + hashMigrations();
  const client = await adminPool.connect();
  try {
    // Test files run in parallel processes; the first builds the template while the others wait.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [templateName]);
    if (rowCount === 0) {
      await dropDatabasesByPrefix(client, namePrefix);
      await buildTemplate(client, templateName, populateDatabase);
    }
    return templateName;
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}

/**
 * Clones a migrated template and returns `{ name, url, drop }`. `template` is `{ name, populateDatabase? }`,
 * and is rebuilt whenever the migrations change.
 */
export async function createTestDatabase(template = { name: 'empty' }) {
  const name = `chairwell_test_${randomUUID().replaceAll('-', '')}`;
  await runWithAdminPool(async (pool) => {
    const templateName = await ensureTemplate(pool, template);
    await pool.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  });
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runWithAdminPool((pool) => pool.query(`DROP DATABASE ${name}`)),
  };
}

import { rm } from 'node:fs/promises';
import { runWithPool } from '@chairwell/backend/src/config/pool.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { createDatabaseIfMissing, dropDatabase } from './database.js';
import { startDevBackend } from './devBackend.js';
import { getDatabaseUrl, MEDIA_DIRECTORY } from './settings.js';

/** DATABASE_URL may be left over from other work, so only an empty or seeded database is dropped. */
async function isDisposable(pool) {
  const { rows: tables } = await pool.query('SELECT relname AS name FROM pg_stat_user_tables');
  if (!tables.some((table) => table.name === 'pro_profiles')) {
    return tables.length === 0;
  }
  const { rows } = await pool.query(
    'SELECT coalesce(bool_or(email = ANY($1)), true) AS is_seeded FROM users',
    [Object.values(TEST_LOGINS)],
  );
  return rows[0].is_seeded;
}

try {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  if (!(await runWithPool(databaseUrl, isDisposable))) {
    throw new Error('The database at DATABASE_URL has data but no test login, so it was not reset.');
  }
  await dropDatabase(databaseUrl);
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  const backend = await startDevBackend();
  await backend.stop();
  console.log('The database is reseeded.');
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

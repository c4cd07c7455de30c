import sql from 'sql-template-tag';
import { queryRow } from './database.js';

export async function isMigrationApplied(database, migrationName) {
  const { hasTable } = await queryRow(
    database,
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  return (
    hasTable && (await queryRow(database, sql`SELECT FROM migrations WHERE name = ${migrationName}`)) !== null
  );
}

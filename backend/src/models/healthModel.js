import sql from 'sql-template-tag';
import { executeStatement } from './database.js';

export function pingDatabase(database) {
  return executeStatement(database, sql`SELECT 1`);
}

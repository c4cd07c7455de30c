import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

export function insertMediaFile(database, { storageKey, ownerId }) {
  return executeStatement(
    database,
    sql`INSERT INTO media_files (storage_key, owner_id) VALUES (${storageKey}, ${ownerId})`,
  );
}

export async function isMediaFileReferenced(database, storageKey) {
  return (
    (await queryRow(database, sql`SELECT id FROM media_items WHERE storage_key = ${storageKey}`)) !== null
  );
}

export function deleteMediaFile(database, storageKey) {
  return executeStatement(database, sql`DELETE FROM media_files WHERE storage_key = ${storageKey}`);
}

export function listUserMediaFiles(database, ownerId) {
  return queryRows(database, sql`SELECT storage_key FROM media_files WHERE owner_id = ${ownerId}`);
}

/** Excludes recent files, whose upload may not have committed its item yet. */
export function listOrphanedMediaFiles(database) {
  return queryRows(
    database,
    sql`
      SELECT storage_key FROM media_files
      WHERE created_at < now() - interval '1 hour'
        AND NOT EXISTS (SELECT FROM media_items WHERE storage_key = media_files.storage_key)`,
  );
}

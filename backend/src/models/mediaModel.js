import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

export const MEDIA_ITEM_COLUMNS = sql`
  id, owner_id, kind, '/media/' || id AS path, mime, size_bytes, file_name, caption, sort_order, created_at`;

export function findMediaItem(database, mediaId) {
  return queryRow(database, sql`SELECT ${MEDIA_ITEM_COLUMNS} FROM media_items WHERE id = ${mediaId}`);
}

export function listOwnMediaItems(database, { ownerId, kind, sortKey, limit }) {
  return queryRows(
    database,
    sql`
      SELECT ${MEDIA_ITEM_COLUMNS} FROM media_items
      WHERE owner_id = ${ownerId} AND NOT is_archived
        ${kind ? sql`AND kind = ${kind}` : empty}
        ${sortKey ? sql`AND (kind, sort_order, id) > (${sortKey.kind}, ${sortKey.sortOrder}, ${sortKey.id})` : empty}
      ORDER BY kind, sort_order, id
      LIMIT ${limit + 1}`,
  );
}

export async function countMediaItems(database, { ownerId, kind }) {
  const { count } = await queryRow(
    database,
    sql`SELECT count(*) FROM media_items WHERE owner_id = ${ownerId} AND kind = ${kind}`,
  );
  return count;
}

/** Returns those of `mediaIds` that match `ownerId` and `kind`, and locks them against deletion. */
export async function lockOwnMediaIds(transaction, { ownerId, kind, mediaIds }) {
  const rows = await queryRows(
    transaction,
    sql`
      SELECT id FROM media_items
      WHERE id = ANY(${mediaIds}) AND owner_id = ${ownerId} AND kind = ${kind}
      FOR KEY SHARE`,
  );
  return rows.map((row) => row.id);
}

/** Appends `item` unless it has a `sortOrder`. Returns null if its id has another owner or kind. */
export function upsertMediaItem(transaction, item) {
  const nextSortOrder = sql`
    SELECT max(sort_order) + 1 FROM media_items WHERE owner_id = ${item.ownerId} AND kind = ${item.kind}`;
  return queryRow(
    transaction,
    sql`
      INSERT INTO media_items (id, owner_id, kind, storage_key, mime, size_bytes, file_name, caption, sort_order)
      VALUES (
        ${item.id}, ${item.ownerId}, ${item.kind}, ${item.storageKey}, ${item.mime}, ${item.sizeBytes},
        ${item.fileName}, ${item.caption}, coalesce(${item.sortOrder}, (${nextSortOrder}), 0)
      )
      ON CONFLICT (id) DO UPDATE SET
        storage_key = excluded.storage_key,
        mime = excluded.mime,
        size_bytes = excluded.size_bytes,
        file_name = excluded.file_name,
        caption = excluded.caption,
        sort_order = coalesce(${item.sortOrder}, media_items.sort_order),
        is_archived = false
      WHERE (media_items.owner_id, media_items.kind) = (excluded.owner_id, excluded.kind)
      RETURNING ${MEDIA_ITEM_COLUMNS}`,
  );
}

export function updateCaption(database, { mediaId, ownerId, caption }) {
  return queryRow(
    database,
    sql`
      UPDATE media_items SET caption = ${caption}
      WHERE id = ${mediaId} AND owner_id = ${ownerId} AND NOT is_archived
      RETURNING ${MEDIA_ITEM_COLUMNS}`,
  );
}

/** Photos that are absent from `mediaIds`, such as one just uploaded, follow in their previous order. */
export function updatePortfolioOrder(transaction, { ownerId, mediaIds }) {
  return executeStatement(
    transaction,
    sql`
      UPDATE media_items SET sort_order = ranked.sort_order
      FROM (
        SELECT id,
          row_number() OVER (ORDER BY array_position(${mediaIds}::uuid[], id), sort_order, id) - 1 AS sort_order
        FROM media_items
        WHERE owner_id = ${ownerId} AND kind = 'portfolio'
      ) AS ranked
      WHERE media_items.id = ranked.id`,
  );
}

export function archivePreviousResumes(transaction, { ownerId, currentMediaId }) {
  return executeStatement(
    transaction,
    sql`
      UPDATE media_items SET is_archived = true
      WHERE owner_id = ${ownerId} AND kind = 'resume' AND NOT is_archived AND id <> ${currentMediaId}`,
  );
}

/** Returns whether `ownerId` had the item. */
export async function archiveMediaItem(transaction, { mediaId, ownerId }) {
  const rowCount = await executeStatement(
    transaction,
    sql`
      UPDATE media_items SET is_archived = true
      WHERE id = ${mediaId} AND owner_id = ${ownerId} AND NOT is_archived`,
  );
  return rowCount > 0;
}

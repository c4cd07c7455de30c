import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';
import { buildBusinessReadableCondition } from './listingFragments.js';

const INVALID_PARAMETER_ERROR_CODE = '22023';

const BUSINESS_COLUMNS = sql`
  id, owner_id, name, type, address_label, lat, lng, country_code, time_zone, currency, description,
  photo_media_ids, ARRAY(SELECT '/media/' || unnest(photo_media_ids)) AS photo_paths, created_at`;

export function findBusiness(database, businessId) {
  return queryRow(database, sql`SELECT ${BUSINESS_COLUMNS} FROM businesses WHERE id = ${businessId}`);
}

export function findReadableBusiness(database, { businessId, viewerId }) {
  return queryRow(
    database,
    sql`
      SELECT ${BUSINESS_COLUMNS} FROM businesses
      WHERE id = ${businessId} AND ${buildBusinessReadableCondition(viewerId)}`,
  );
}

export function findOwnBusiness(database, { businessId, ownerId }) {
  return queryRow(
    database,
    sql`
      SELECT ${BUSINESS_COLUMNS} FROM businesses
      WHERE id = ${businessId} AND owner_id = ${ownerId} AND deleted_at IS NULL`,
  );
}

export function listOwnBusinesses(database, { ownerId, limit, after }) {
  return queryRows(
    database,
    sql`
      SELECT ${BUSINESS_COLUMNS} FROM businesses
      WHERE owner_id = ${ownerId} AND deleted_at IS NULL
        ${after ? sql`AND (created_at, id) > (${after.timestamp}, ${after.id})` : empty}
      ORDER BY created_at, id
      LIMIT ${limit + 1}`,
  );
}

export async function countOwnBusinesses(database, ownerId) {
  const { count } = await queryRow(
    database,
    sql`SELECT count(*) FROM businesses WHERE owner_id = ${ownerId} AND deleted_at IS NULL`,
  );
  return count;
}

/** Returns the saved business, or null if `business.id` belongs to another owner or to a deleted business. */
export function upsertBusiness(database, business) {
  const columns = sql`
    name, type, address_label, lat, lng, country_code, time_zone, currency, description, photo_media_ids`;
  const values = sql`
    ${business.name}, ${business.type}, ${business.addressLabel}, ${business.lat}, ${business.lng},
    ${business.countryCode}, ${business.timeZone}, ${business.currency}, ${business.description},
    ${business.photoMediaIds}`;
  return queryRow(
    database,
    sql`
      INSERT INTO businesses (id, owner_id, ${columns}) VALUES (${business.id}, ${business.ownerId}, ${values})
      ON CONFLICT (id) DO UPDATE SET (${columns}) = (${values})
        WHERE businesses.owner_id = excluded.owner_id AND businesses.deleted_at IS NULL
      RETURNING ${BUSINESS_COLUMNS}`,
  );
}

/** The row remains, because other users' applications and conversations show its name. */
export function markBusinessDeleted(database, businessId) {
  return executeStatement(
    database,
    sql`
      UPDATE businesses SET deleted_at = now(), description = '', photo_media_ids = '{}'
      WHERE id = ${businessId}`,
  );
}

/** Call it outside a transaction, which an unknown `timeZone` would abort. */
export async function isDatabaseTimeZone(pool, timeZone) {
  try {
    await executeStatement(pool, sql`SELECT now() AT TIME ZONE ${timeZone}`);
    return true;
  } catch (error) {
    if (error.code === INVALID_PARAMETER_ERROR_CODE) {
      return false;
    }
    throw error;
  }
}

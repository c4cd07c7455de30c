import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

const SAVED_SEARCH_COLUMNS = sql`
  id, location_label, created_at,
  jsonb_build_object('kind', kind, 'lat', lat, 'lng', lng, 'radiusKm', radius_km) || filters AS criteria`;

export function insertSavedSearch(database, { userId, locationLabel, criteria }) {
  const { kind, lat, lng, radiusKm, ...filters } = criteria;
  return queryRow(
    database,
    sql`
      INSERT INTO saved_searches (user_id, kind, lat, lng, radius_km, location_label, filters)
      VALUES (${userId}, ${kind}, ${lat}, ${lng}, ${radiusKm}, ${locationLabel}, ${filters})
      RETURNING ${SAVED_SEARCH_COLUMNS}`,
  );
}

export function findSavedSearches(database, userId) {
  return queryRows(
    database,
    sql`SELECT ${SAVED_SEARCH_COLUMNS} FROM saved_searches WHERE user_id = ${userId} ORDER BY created_at DESC, id`,
  );
}

export function deleteSavedSearch(database, { userId, id }) {
  return executeStatement(database, sql`DELETE FROM saved_searches WHERE id = ${id} AND user_id = ${userId}`);
}

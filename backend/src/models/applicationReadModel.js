import sql from 'sql-template-tag';
import { APPLICATION_SUMMARY_COLUMNS, STATUS_EVENTS } from './applicationColumns.js';
import { buildApplicationReadableCondition } from './applicationFragments.js';
import { queryRow } from './database.js';

export function findReadableApplication(database, { applicationId, viewerId }) {
  return queryRow(
    database,
    sql`
      SELECT ${APPLICATION_SUMMARY_COLUMNS}, ${STATUS_EVENTS},
        CASE WHEN owner_id = ${viewerId} THEN private_note END AS private_note
      FROM applications
      WHERE id = ${applicationId} AND ${buildApplicationReadableCondition(viewerId)}`,
  );
}

export async function findApplicationId(database, { listingId, proId }) {
  const application = await queryRow(
    database,
    sql`SELECT id FROM applications WHERE listing_id = ${listingId} AND pro_id = ${proId}`,
  );
  return application?.id;
}

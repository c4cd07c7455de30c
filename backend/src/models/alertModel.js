import sql from 'sql-template-tag';
import { executeStatement } from './database.js';

export function insertPendingAlert(database, listingId) {
  return executeStatement(
    database,
    sql`INSERT INTO pending_listing_alerts (listing_id) VALUES (${listingId})`,
  );
}

import { EXPIRY_REMINDER_DAYS } from '@chairwell/common/listingExpiry.js';
import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { LISTING_IS_OVERDUE, LISTING_IS_VISIBLE } from './listingFragments.js';

const BATCH_SIZE = 100;

function updateListingBatch(transaction, { condition, assignment }) {
  return queryRows(
    transaction,
    sql`
      UPDATE listings SET ${assignment}
      WHERE id = ANY (ARRAY(
        SELECT id FROM listings WHERE ${condition} LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      ))
      RETURNING id, owner_id, is_hidden`,
  );
}

export function markListingBatchExpired(transaction) {
  return updateListingBatch(transaction, {
    condition: LISTING_IS_OVERDUE,
    assignment: sql`status = 'expired'`,
  });
}

/** A listing expires at local midnight, so the additional 12 hours put its reminder at local noon. */
export function markListingBatchReminded(transaction) {
  return updateListingBatch(transaction, {
    condition: sql`
      ${LISTING_IS_VISIBLE} AND expiry_reminded_at IS NULL
      AND expires_at <= now() + make_interval(days => ${EXPIRY_REMINDER_DAYS}, hours => 12)`,
    assignment: sql`expiry_reminded_at = now()`,
  });
}

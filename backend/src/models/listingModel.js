import sql, { empty } from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';
import {
  LISTING_EXPIRY_DATE,
  LISTING_IS_OPEN,
  LISTING_IS_OVERDUE,
  LISTING_IS_VISIBLE,
} from './listingFragments.js';

/** Locks the listing's row until the transaction ends, and returns its state, or null if it does not exist. */
export function lockListing(transaction, listingId) {
  return queryRow(
    transaction,
    sql`
      SELECT id, business_id, owner_id, kind, status, title, resume_required, available_until, time_zone,
        removed_at, ${LISTING_EXPIRY_DATE} AS expires_on, ${LISTING_IS_VISIBLE} AS is_visible,
        ${LISTING_IS_OVERDUE} IS TRUE AS is_overdue
      FROM listings
      WHERE id = ${listingId}
      FOR NO KEY UPDATE`,
  );
}

/** Counts the owner's active and paused listings; with `businessId`, only those of that business. */
export async function countOpenListings(database, ownerId, businessId) {
  const { count } = await queryRow(
    database,
    sql`
      SELECT count(*) FROM listings
      WHERE owner_id = ${ownerId} AND ${LISTING_IS_OPEN}
        ${businessId ? sql`AND business_id = ${businessId}` : empty}`,
  );
  return count;
}

export function updateListingStatus(database, { listingId, status, isPublication = false }) {
  return executeStatement(
    database,
    sql`
      UPDATE listings SET status = ${status} ${isPublication ? sql`, published_at = now()` : empty}
      WHERE id = ${listingId}`,
  );
}

/** Sets `expires_at` to the last millisecond of `expiresOn` in the listing's time zone. */
export function updateListingExpiry(database, { listingId, expiresOn }) {
  return executeStatement(
    database,
    sql`
      UPDATE listings SET
        expires_at = (${expiresOn}::date + time '23:59:59.999') AT TIME ZONE time_zone,
        expiry_reminded_at = NULL
      WHERE id = ${listingId}`,
  );
}

/** Deletes the drafts of a deleted business. Its other listings remain, closed, for their applicants. */
export async function archiveBusinessListings(transaction, businessId) {
  await executeStatement(
    transaction,
    sql`DELETE FROM listings WHERE business_id = ${businessId} AND status = 'draft'`,
  );
  await executeStatement(
    transaction,
    sql`UPDATE listings SET status = 'closed', photo_media_ids = '{}' WHERE business_id = ${businessId}`,
  );
}

export function deleteListing(database, listingId) {
  return executeStatement(database, sql`DELETE FROM listings WHERE id = ${listingId}`);
}

export function markListingRemoved(database, listingId) {
  return executeStatement(
    database,
    sql`UPDATE listings SET status = 'closed', removed_at = coalesce(removed_at, now()) WHERE id = ${listingId}`,
  );
}

/** Hides or restores all of an owner's listings without changing their statuses. */
export function setOwnerListingsHidden(database, { ownerId, isHidden }) {
  return executeStatement(
    database,
    sql`UPDATE listings SET is_hidden = ${isHidden} WHERE owner_id = ${ownerId}`,
  );
}

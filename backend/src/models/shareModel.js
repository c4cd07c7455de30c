import sql from 'sql-template-tag';
import { queryRow, queryRows } from './database.js';
import { LISTING_CARD_COLUMNS, LISTING_IS_VISIBLE } from './listingFragments.js';

const UUID_DIGIT_COUNT = 32;
const LISTING_IS_VISIBLE_JOB = sql`listings.kind = 'job' AND ${LISTING_IS_VISIBLE}`;

/** Returns null for a draft. The caller must check `isVisible` before it shows the listing. */
export function findPublishedListing(database, listingId) {
  return queryRow(
    database,
    sql`
      SELECT ${LISTING_CARD_COLUMNS}, businesses.address_label, businesses.country_code
      FROM listings JOIN businesses ON businesses.id = listings.business_id
      WHERE listings.id = ${listingId} AND listings.status <> 'draft'`,
  );
}

/** Stops counting at `limit`. */
export async function countVisibleJobs(database, { limit }) {
  const { count } = await queryRow(
    database,
    sql`SELECT count(*) FROM (SELECT FROM listings WHERE ${LISTING_IS_VISIBLE_JOB} LIMIT ${limit}) jobs`,
  );
  return count;
}

/** Lists the visible jobs whose id starts with the hexadecimal `idPrefix`. */
export function listVisibleJobs(database, { idPrefix, limit }) {
  return queryRows(
    database,
    sql`
      SELECT id, published_at FROM listings
      WHERE ${LISTING_IS_VISIBLE_JOB}
        AND id BETWEEN ${idPrefix.padEnd(UUID_DIGIT_COUNT, '0')} AND ${idPrefix.padEnd(UUID_DIGIT_COUNT, 'f')}
      LIMIT ${limit}`,
  );
}

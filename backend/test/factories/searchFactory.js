import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES } from './accountFactory.js';

/** Returns the parameters of a job search around Austin, overridden by `criteria`. */
export function buildCriteria(criteria) {
  return { kind: 'job', ...AUSTIN_COORDINATES, radiusKm: 40, ...criteria };
}

export function createSavedSearch(professional, criteria) {
  return getBody(professional.api.post('/saved-searches').send(buildCriteria(criteria)));
}

export function createSavedListing(professional, listing) {
  return getBody(professional.api.put(`/saved-listings/${listing.id}`));
}

/** Closes the listings of earlier tests, which a search would otherwise find. */
export function closeAllListings(backend) {
  return backend.pool.query(`UPDATE listings SET status = 'closed' WHERE status = 'active'`);
}

/** Inserts a copy of `listing` for each `{ lat?, lng?, publishedAt? }` of `overrides`, and returns the copies. */
export async function insertListingCopies(backend, listing, overrides) {
  const { rows } = await backend.pool.query(
    `INSERT INTO listings (business_id, owner_id, kind, status, title, currency, time_zone, expires_at,
       lat, lng, published_at)
     SELECT business_id, owner_id, kind, 'active', title, currency, time_zone, expires_at,
       coalesce(override.lat, listings.lat), coalesce(override.lng, listings.lng),
       coalesce(override."publishedAt", published_at)
     FROM listings, json_to_recordset($2) AS override (lat float8, lng float8, "publishedAt" timestamptz)
     WHERE id = $1
     RETURNING id, lat, lng, published_at AS "publishedAt"`,
    [listing.id, JSON.stringify(overrides)],
  );
  return rows;
}

import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';

const LOCAL_DATE = sql`(now() AT TIME ZONE listings.time_zone)::date`;

// The statuses are literals, so that a prepared plan can use the partial indexes.
export const LISTING_IS_OPEN = sql`listings.status IN ('active', 'paused')`;

export const LISTING_IS_VISIBLE = sql`(
  listings.status = 'active' AND NOT listings.is_hidden AND listings.expires_at > now()
  AND (listings.available_until IS NULL OR listings.available_until >= ${LOCAL_DATE})
)`;

/** Holds for an open listing past its expiry or its last available day, until the expiry job updates it. */
export const LISTING_IS_OVERDUE = sql`(
  ${LISTING_IS_OPEN} AND (listings.expires_at <= now() OR listings.available_until < ${LOCAL_DATE})
)`;

export const LISTING_EXPIRY_DATE = sql`(listings.expires_at AT TIME ZONE listings.time_zone)::date`;

const LISTING_BASE_COLUMNS = sql`
  listings.id, listings.business_id, listings.owner_id, listings.kind, listings.status,
  listings.lat, listings.lng, listings.currency, listings.profession, listings.custom_profession_label,
  listings.employment_type, listings.experience_level, listings.pay_type, listings.pay_min, listings.pay_max,
  listings.resume_required, listings.worker_classification, listings.guaranteed_weekly_pay,
  listings.product_charge_percent, listings.benefits,
  listings.space_type, listings.rent_amount, listings.rent_period, listings.available_from,
  listings.available_until, listings.amenities, listings.published_at, listings.expires_at,
  ${LISTING_IS_VISIBLE} AS is_visible,
  CASE WHEN listings.removed_at IS NULL
    THEN coalesce(listings.photo_media_ids[1], businesses.photo_media_ids[1])
  END AS cover_media_id,
  json_build_object('id', businesses.id, 'name', nullif(businesses.name, ''), 'type', businesses.type) AS business`;

/** A Listing in another user's list, from `listings JOIN businesses`. */
export const LISTING_CARD_COLUMNS = sql`
  ${LISTING_BASE_COLUMNS}, CASE WHEN listings.removed_at IS NULL THEN listings.title END AS title,
  CASE WHEN ${LISTING_IS_VISIBLE} THEN listings.description END AS description`;

/** Includes a removed listing's text, so the query must return a removed listing only to its owner. */
export const LISTING_DETAIL_COLUMNS = sql`
  ${LISTING_BASE_COLUMNS}, listings.title, listings.description, listings.photo_media_ids, listings.time_zone,
  listings.created_at, listings.removed_at, ${LISTING_EXPIRY_DATE} AS expires_on`;

/** Returns an SQL condition on `listings`. An ended listing stays readable to users who applied or asked. */
export function buildListingReadableCondition(viewerId) {
  return sql`(
    listings.owner_id = ${viewerId} OR (
      listings.removed_at IS NULL AND NOT listings.is_hidden
      AND ${buildNotBlockedCondition(viewerId, sql`listings.owner_id`)}
      AND (
        ${LISTING_IS_VISIBLE}
        OR EXISTS (SELECT FROM applications WHERE listing_id = listings.id AND pro_id = ${viewerId})
        OR EXISTS (SELECT FROM conversations WHERE listing_id = listings.id AND pro_id = ${viewerId})
      )
    )
  )`;
}

/** Returns an SQL condition on `businesses`. */
export function buildBusinessReadableCondition(viewerId) {
  return sql`(
    businesses.deleted_at IS NULL
    AND ${buildNotBlockedCondition(viewerId, sql`businesses.owner_id`)}
    AND EXISTS (
      SELECT FROM users
      WHERE users.id = businesses.owner_id AND users.suspended_at IS NULL AND users.deleted_at IS NULL
    )
  )`;
}

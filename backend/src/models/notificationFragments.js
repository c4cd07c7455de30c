import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';

export const NOTIFICATION_IS_UNBLOCKED = buildNotBlockedCondition(
  sql`notifications.user_id`,
  sql`notifications.actor_id`,
);

export const NOTIFICATION_JOINS = sql`
  LEFT JOIN listings ON listings.id = notifications.listing_id
  LEFT JOIN applications ON applications.id = notifications.application_id`;

/** Returns the columns that `getDisplayedNames` reads, for a row of `listings` and the professional `proId`. */
export function buildNameColumns({ proId, recipientId }) {
  return sql`
    listings.owner_id IS NOT DISTINCT FROM ${recipientId} AS is_own_listing,
    CASE WHEN listings.removed_at IS NULL THEN listings.title END AS listing_title,
    (
      SELECT nullif(businesses.name, '') FROM businesses JOIN users ON users.id = businesses.owner_id
      WHERE businesses.id = listings.business_id AND users.deleted_at IS NULL
    ) AS business_name,
    (
      SELECT pro_profiles.display_name FROM pro_profiles JOIN users ON users.id = pro_profiles.user_id
      WHERE pro_profiles.user_id = ${proId} AND users.deleted_at IS NULL
    ) AS pro_name`;
}

/** The Notification entity, from `notifications` and NOTIFICATION_JOINS. */
export const NOTIFICATION_COLUMNS = sql`
  notifications.id, notifications.user_id, notifications.type, notifications.listing_id,
  notifications.application_id, notifications.details, notifications.created_at, notifications.read_at,
  listings.time_zone,
  ${buildNameColumns({ proId: sql`applications.pro_id`, recipientId: sql`notifications.user_id` })}`;

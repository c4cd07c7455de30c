import { ACTIVE_APPLICATION_STATUSES } from '@chairwell/common/applicationStatus.js';
import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from './blockModel.js';

export const APPLICATION_IS_ACTIVE = sql`applications.status = ANY (${ACTIVE_APPLICATION_STATUSES})`;

export const APPLICATION_IS_NOT_BLOCKED = buildNotBlockedCondition(
  sql`applications.owner_id`,
  sql`applications.pro_id`,
);

/** A block hides an application from the owner. The professional keeps it, in order to withdraw it. */
export function buildApplicationReadableCondition(viewerId) {
  return sql`(
    applications.pro_id = ${viewerId} OR (applications.owner_id = ${viewerId} AND ${APPLICATION_IS_NOT_BLOCKED})
  )`;
}

// With IS TRUE, the planner hashes the subquery as a filter. As a join, it would discard the index order.
export function buildBusinessCondition(businessId) {
  return sql`(applications.listing_id IN (SELECT id FROM listings WHERE business_id = ${businessId})) IS TRUE`;
}

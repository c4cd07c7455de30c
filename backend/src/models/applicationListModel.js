import { APPLICATION_GROUP_ORDER } from '@chairwell/common/applicationStatus.js';
import sql, { empty } from 'sql-template-tag';
import { APPLICATION_SUMMARY_COLUMNS } from './applicationColumns.js';
import { buildBusinessCondition } from './applicationFragments.js';
import { buildNotBlockedCondition } from './blockModel.js';
import { queryRows } from './database.js';
import { buildDescendingRank } from './sortFragments.js';

// The inner query limits the rows first, so that the summaries are built for one page only.
function listApplications(database, { condition, order, status, businessId, isAwaitingResponse, limit }) {
  return queryRows(
    database,
    sql`
      SELECT ${APPLICATION_SUMMARY_COLUMNS}
      FROM (
        SELECT * FROM applications
        WHERE ${condition}
          ${status ? sql`AND status = ${status}` : empty}
          ${businessId ? sql`AND ${buildBusinessCondition(businessId)}` : empty}
          ${isAwaitingResponse ? sql`AND is_awaiting_response` : empty}
        ORDER BY ${order}
        LIMIT ${limit + 1}
      ) applications
      ORDER BY ${order}`,
  );
}

/** Lists an owner's applicants, newest first. The caller must check that `listingId` belongs to `ownerId`. */
export function listReceivedApplications(database, { ownerId, listingId, after, ...filters }) {
  // With both columns in the condition, the planner underestimates the row count and sorts every applicant.
  const scope = listingId ? sql`listing_id = ${listingId}` : sql`owner_id = ${ownerId}`;
  return listApplications(database, {
    ...filters,
    condition: sql`
      ${scope} AND ${buildNotBlockedCondition(ownerId, sql`applications.pro_id`)}
      ${after ? sql`AND (created_at, id) < (${after.timestamp}, ${after.id})` : empty}`,
    order: sql`created_at DESC, id DESC`,
  });
}

/** Lists a professional's applications in APPLICATION_GROUP_ORDER, and newest first within a status. */
export function listSentApplications(database, { proId, after, ...filters }) {
  const groupRank = buildDescendingRank(sql`status`, APPLICATION_GROUP_ORDER);
  const cursorRank = after && buildDescendingRank(after.status, APPLICATION_GROUP_ORDER);
  return listApplications(database, {
    ...filters,
    condition: sql`
      pro_id = ${proId}
      ${after ? sql`AND (${groupRank}, created_at, id) < (${cursorRank}, ${after.timestamp}, ${after.id})` : empty}`,
    order: sql`${groupRank} DESC, created_at DESC, id DESC`,
  });
}

import {
  MIN_RESPONSE_STATS_APPLICATIONS,
  RESPONSE_DUE_DAYS,
  RESPONSE_STATS_DAYS,
} from '@chairwell/common/applicationLimits.js';
import sql, { empty } from 'sql-template-tag';
import {
  APPLICATION_IS_ACTIVE,
  buildApplicationReadableCondition,
  buildBusinessCondition,
} from './applicationFragments.js';
import { buildBlockedUserIdsQuery } from './blockModel.js';
import { queryRow } from './database.js';

/** Counts those that `userId` sent or received; with `businessId`, only those to that business. */
export async function countActiveApplications(database, { userId, businessId }) {
  const { count } = await queryRow(
    database,
    sql`
      SELECT count(*) FROM applications
      WHERE ${APPLICATION_IS_ACTIVE} AND ${buildApplicationReadableCondition(userId)}
        ${businessId ? sql`AND ${buildBusinessCondition(businessId)}` : empty}`,
  );
  return count;
}

/**
 * Returns `{ applicationCount, responseRate, medianResponseSeconds }`, or null for too few applications.
 * An application without a response lowers `responseRate` only if it was active for RESPONSE_DUE_DAYS. One across
 * a block is omitted, because the owner can neither read nor answer it.
 */
export function findResponseStats(database, { id: businessId, ownerId }) {
  return queryRow(
    database,
    sql`
      SELECT application_count, median_response_seconds,
        responded_count::float8 / (responded_count + overdue_count) AS response_rate
      FROM (
        SELECT count(*) AS application_count, count(responded_at) AS responded_count,
          count(*) FILTER (
            WHERE responded_at IS NULL
              AND CASE WHEN is_awaiting_response THEN now() ELSE updated_at END - created_at
                >= make_interval(days => ${RESPONSE_DUE_DAYS})
          ) AS overdue_count,
          round(percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', responded_at - created_at)))
            AS median_response_seconds
        FROM applications
        WHERE owner_id = ${ownerId} AND ${buildBusinessCondition(businessId)}
          AND pro_id NOT IN ${buildBlockedUserIdsQuery(ownerId)}
          AND created_at > now() - make_interval(days => ${RESPONSE_STATS_DAYS})
      ) totals
      WHERE application_count >= ${MIN_RESPONSE_STATS_APPLICATIONS} AND responded_count + overdue_count > 0`,
  );
}

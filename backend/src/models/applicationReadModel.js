import { PORTFOLIO_PREVIEW_COUNT } from '@chairwell/common/applicationLimits.js';
import { APPLICATION_GROUP_ORDER } from '@chairwell/common/applicationStatus.js';
import sql, { empty } from 'sql-template-tag';
import {
  APPLICATION_IS_NOT_BLOCKED,
  buildApplicationReadableCondition,
  buildBusinessCondition,
} from './applicationFragments.js';
import { buildNotBlockedCondition } from './blockModel.js';
import { queryRow, queryRows } from './database.js';

// PostgreSQL writes a timestamp in JSON with "+00:00"; this format matches the API's other timestamps.
function buildIsoTimestamp(column) {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const APPLICATION_COLUMNS = sql`
  applications.id, applications.listing_id, applications.pro_id, applications.owner_id, applications.status,
  applications.note, applications.created_at, applications.updated_at, applications.is_awaiting_response,
  CASE WHEN applications.status <> 'withdrawn' THEN applications.resume_media_id END AS resume_media_id`;

const LISTING_SUMMARY = sql`(
  SELECT json_build_object(
    'id', listings.id,
    'status', listings.status,
    'timeZone', listings.time_zone,
    'isReadable', is_readable,
    'title', CASE WHEN listings.removed_at IS NULL THEN listings.title END,
    'coverMediaId',
    CASE WHEN is_readable THEN coalesce(listings.photo_media_ids[1], businesses.photo_media_ids[1]) END,
    'business', json_build_object(
      'id', businesses.id,
      'name', CASE WHEN users.deleted_at IS NULL THEN nullif(businesses.name, '') END,
      'addressLabel', CASE WHEN is_readable THEN businesses.address_label END
    )
  )
  FROM listings
    JOIN businesses ON businesses.id = listings.business_id
    JOIN users ON users.id = listings.owner_id,
    LATERAL (
      SELECT listings.removed_at IS NULL AND NOT listings.is_hidden AND ${APPLICATION_IS_NOT_BLOCKED} AS is_readable
    ) access
  WHERE listings.id = applications.listing_id
) AS listing`;

// NULL if the professional's account is deleted or suspended.
const APPLICANT_SUMMARY = sql`(
  SELECT json_build_object(
    'displayName', display_name,
    'primaryProfession', primary_profession,
    'customProfessionLabel', custom_profession_label,
    'yearsExperience', years_experience,
    'avatarMediaId', avatar_media_id,
    'portfolioMediaIds', ARRAY(
      SELECT id FROM media_items
      WHERE owner_id = applications.pro_id AND kind = 'portfolio' AND NOT is_archived
      ORDER BY sort_order, id
      LIMIT ${PORTFOLIO_PREVIEW_COUNT}
    )
  )
  FROM pro_profiles JOIN users ON users.id = pro_profiles.user_id
  WHERE pro_profiles.user_id = applications.pro_id AND users.deleted_at IS NULL AND users.suspended_at IS NULL
) AS applicant`;

const INTERVIEW_SUMMARY = sql`(
  SELECT json_build_object(
    'id', id,
    'proposedTimes', ARRAY(SELECT ${buildIsoTimestamp(sql`unnest(proposed_times)`)}),
    'startsAt', ${buildIsoTimestamp(sql`starts_at`)},
    'durationMinutes', duration_minutes,
    'location', location
  )
  FROM interviews WHERE application_id = applications.id
) AS interview`;

const SUMMARY_COLUMNS = sql`${APPLICATION_COLUMNS}, ${LISTING_SUMMARY}, ${APPLICANT_SUMMARY}, ${INTERVIEW_SUMMARY}`;

const STATUS_EVENTS = sql`(
  SELECT json_agg(
    json_build_object(
      'id', id, 'applicationId', application_id, 'from', from_status, 'to', to_status,
      'byUserId', by_user_id, 'at', ${buildIsoTimestamp(sql`created_at`)}
    )
    ORDER BY created_at
  )
  FROM status_events WHERE application_id = applications.id
) AS status_events`;

export function findReadableApplication(database, { applicationId, viewerId }) {
  return queryRow(
    database,
    sql`
      SELECT ${SUMMARY_COLUMNS}, ${STATUS_EVENTS},
        CASE WHEN owner_id = ${viewerId} THEN private_note END AS private_note
      FROM applications
      WHERE id = ${applicationId} AND ${buildApplicationReadableCondition(viewerId)}`,
  );
}

export async function findApplicationId(database, { listingId, proId }) {
  const application = await queryRow(
    database,
    sql`SELECT id FROM applications WHERE listing_id = ${listingId} AND pro_id = ${proId}`,
  );
  return application?.id;
}

export async function isListingOwner(database, { listingId, ownerId }) {
  const statement = sql`SELECT FROM listings WHERE id = ${listingId} AND owner_id = ${ownerId}`;
  return (await queryRow(database, statement)) !== null;
}

// The inner query limits the rows first, so that the summaries are built for one page only.
function listApplications(database, { condition, order, status, businessId, isAwaitingResponse, limit }) {
  return queryRows(
    database,
    sql`
      SELECT ${SUMMARY_COLUMNS}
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

// The rank is negated so that every sort key descends, which a row comparison requires.
function buildGroupRank(status) {
  return sql`-array_position(${APPLICATION_GROUP_ORDER}::text[], ${status})`;
}

/** Lists a professional's applications in APPLICATION_GROUP_ORDER, and newest first within a status. */
export function listSentApplications(database, { proId, after, ...filters }) {
  const groupRank = buildGroupRank(sql`status`);
  const cursorCondition = after
    ? sql`AND (${groupRank}, created_at, id) < (${buildGroupRank(after.status)}, ${after.timestamp}, ${after.id})`
    : empty;
  return listApplications(database, {
    ...filters,
    condition: sql`pro_id = ${proId} ${cursorCondition}`,
    order: sql`${groupRank} DESC, created_at DESC, id DESC`,
  });
}

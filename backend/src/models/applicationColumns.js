import { PORTFOLIO_PREVIEW_COUNT } from '@chairwell/common/applicationLimits.js';
import sql from 'sql-template-tag';
import { APPLICATION_IS_NOT_BLOCKED } from './applicationFragments.js';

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

export const APPLICATION_SUMMARY_COLUMNS = sql`
  ${APPLICATION_COLUMNS}, ${LISTING_SUMMARY}, ${APPLICANT_SUMMARY}, ${INTERVIEW_SUMMARY}`;

export const STATUS_EVENTS = sql`(
  SELECT json_agg(
    json_build_object(
      'id', id, 'applicationId', application_id, 'from', from_status, 'to', to_status,
      'byUserId', by_user_id, 'at', ${buildIsoTimestamp(sql`created_at`)}
    )
    ORDER BY created_at
  )
  FROM status_events WHERE application_id = applications.id
) AS status_events`;

import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { LISTING_DETAIL_COLUMNS } from './listingFragments.js';
import { MEDIA_ITEM_COLUMNS } from './mediaModel.js';
import { findOwnProfile } from './profileModel.js';
import { REPORT_COLUMNS } from './reportModel.js';
import { findUser } from './userModel.js';

function buildExportQueries(userId) {
  const applicationIds = sql`SELECT id FROM applications WHERE pro_id = ${userId} OR owner_id = ${userId}`;
  return {
    businesses: sql`
      SELECT id, name, type, address_label, lat, lng, country_code, time_zone, description, photo_media_ids,
        created_at, deleted_at
      FROM businesses WHERE owner_id = ${userId} ORDER BY created_at`,
    listings: sql`
      SELECT ${LISTING_DETAIL_COLUMNS}
      FROM listings JOIN businesses ON businesses.id = business_id
      WHERE listings.owner_id = ${userId} ORDER BY listings.created_at`,
    media: sql`SELECT ${MEDIA_ITEM_COLUMNS} FROM media_items WHERE owner_id = ${userId} ORDER BY created_at`,
    applications: sql`
      SELECT id, listing_id, note, resume_media_id, status, created_at, updated_at
      FROM applications WHERE pro_id = ${userId} ORDER BY created_at`,
    receivedApplications: sql`
      SELECT id, listing_id, status, private_note, created_at
      FROM applications WHERE owner_id = ${userId} ORDER BY created_at`,
    statusEvents: sql`
      SELECT application_id, from_status, to_status, created_at
      FROM status_events WHERE application_id IN (${applicationIds}) ORDER BY created_at`,
    interviews: sql`
      SELECT application_id, proposed_times, starts_at, duration_minutes, location
      FROM interviews WHERE application_id IN (${applicationIds})`,
    messages: sql`
      SELECT id, conversation_id, body, media_id, sent_at
      FROM messages WHERE sender_id = ${userId} ORDER BY sent_at`,
    savedListings: sql`
      SELECT listing_id, created_at FROM saved_listings WHERE user_id = ${userId} ORDER BY created_at`,
    savedSearches: sql`
      SELECT kind, lat, lng, radius_km, location_label, filters, created_at
      FROM saved_searches WHERE user_id = ${userId} ORDER BY created_at`,
    notifications: sql`
      SELECT type, listing_id, application_id, details, created_at, read_at
      FROM notifications WHERE user_id = ${userId} ORDER BY created_at`,
    blocks: sql`SELECT blocked_id, created_at FROM blocks WHERE blocker_id = ${userId} ORDER BY created_at`,
    reports: sql`SELECT ${REPORT_COLUMNS} FROM reports WHERE reporter_id = ${userId} ORDER BY created_at`,
  };
}

/** Returns the data of `userId`, without other users' names, messages, private notes, blocks or reports. */
export async function collectAccountData(database, userId) {
  const accountData = {
    user: await findUser(database, userId),
    profile: await findOwnProfile(database, userId),
  };
  for (const [sectionName, query] of Object.entries(buildExportQueries(userId))) {
    accountData[sectionName] = await queryRows(database, query);
  }
  return accountData;
}

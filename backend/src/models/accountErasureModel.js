import sql from 'sql-template-tag';
import { executeStatement } from './database.js';

function buildPersonalDataStatements(userId) {
  return [
    sql`DELETE FROM notifications WHERE user_id = ${userId}`,
    sql`DELETE FROM saved_listings WHERE user_id = ${userId}`,
    sql`DELETE FROM saved_searches WHERE user_id = ${userId}`,
    sql`DELETE FROM sent_listing_alerts WHERE user_id = ${userId}`,
    sql`DELETE FROM calendar_invitations WHERE recipient_id = ${userId}`,
    sql`DELETE FROM applicant_reminders WHERE owner_id = ${userId}`,
    sql`DELETE FROM pro_profiles WHERE user_id = ${userId}`,
    // Owners' notifications are detached first, because deleting an application would cascade to them.
    sql`
      UPDATE notifications SET application_id = NULL
      WHERE application_id IN (SELECT id FROM applications WHERE pro_id = ${userId})`,
    sql`DELETE FROM applications WHERE pro_id = ${userId}`,
  ];
}

// A listing in another user's history is emptied instead of deleted, and so is its business.
function buildBusinessDataStatements(ownerId) {
  return [
    sql`
      UPDATE calendar_invitations SET location = ''
      WHERE listing_id IN (SELECT id FROM listings WHERE owner_id = ${ownerId})`,
    sql`
      DELETE FROM listings
      WHERE owner_id = ${ownerId}
        AND NOT EXISTS (SELECT FROM applications WHERE listing_id = listings.id)
        AND NOT EXISTS (SELECT FROM conversations WHERE listing_id = listings.id)
        AND NOT EXISTS (SELECT FROM saved_listings WHERE listing_id = listings.id)
        AND NOT EXISTS (SELECT FROM notifications WHERE listing_id = listings.id)`,
    sql`
      DELETE FROM businesses
      WHERE owner_id = ${ownerId} AND NOT EXISTS (SELECT FROM listings WHERE business_id = businesses.id)`,
    sql`
      UPDATE businesses SET
        name = '', address_label = '', description = '', photo_media_ids = '{}', lat = 0, lng = 0,
        deleted_at = coalesce(deleted_at, now())
      WHERE owner_id = ${ownerId}`,
    sql`
      UPDATE listings SET
        title = '', description = '', custom_profession_label = NULL, photo_media_ids = '{}', lat = 0, lng = 0,
        pay_min = NULL, pay_max = NULL, guaranteed_weekly_pay = NULL, product_charge_percent = NULL,
        rent_amount = NULL, available_from = NULL, available_until = NULL, benefits = '{}', amenities = '{}'
      WHERE owner_id = ${ownerId}`,
  ];
}

/** Erases every row of a deleted account, other than its messages, its media and its `users` row. */
export async function eraseAccountRows(transaction, userId) {
  for (const statement of [...buildPersonalDataStatements(userId), ...buildBusinessDataStatements(userId)]) {
    await executeStatement(transaction, statement);
  }
}

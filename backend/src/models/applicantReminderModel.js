import { RESPONSE_DUE_DAYS } from '@chairwell/common/applicationLimits.js';
import sql from 'sql-template-tag';
import { APPLICATION_IS_NOT_BLOCKED } from './applicationFragments.js';
import { executeStatement, queryRows } from './database.js';

const EARLIEST_LOCAL_HOUR = 9;
// An abandoned account would otherwise receive an email every day without end.
const MAX_REMINDED_AGE_DAYS = 30;

/** Returns `{ ownerId, applicantCount, localDate }` for each owner whose reminder is due at `currentTime`. */
export function listDueReminders(database, currentTime) {
  return queryRows(
    database,
    sql`
      SELECT owner_id, applicant_count, local_time::date AS local_date
      FROM (
        SELECT applications.owner_id, count(*) AS applicant_count,
          ${currentTime}::timestamptz AT TIME ZONE min(listings.time_zone) AS local_time
        FROM applications JOIN listings ON listings.id = applications.listing_id
        WHERE is_awaiting_response AND NOT listings.is_hidden AND ${APPLICATION_IS_NOT_BLOCKED}
          AND ${currentTime} - applications.created_at
            BETWEEN make_interval(days => ${RESPONSE_DUE_DAYS}) AND make_interval(days => ${MAX_REMINDED_AGE_DAYS})
        GROUP BY applications.owner_id
      ) owners LEFT JOIN applicant_reminders USING (owner_id)
      WHERE extract(hour FROM local_time) >= ${EARLIEST_LOCAL_HOUR}
        AND (reminded_on IS NULL OR reminded_on < local_time::date)`,
  );
}

/** Returns false if the owner already has a reminder for `localDate`. */
export async function recordReminder(database, { ownerId, localDate }) {
  const rowCount = await executeStatement(
    database,
    sql`
      INSERT INTO applicant_reminders (owner_id, reminded_on) VALUES (${ownerId}, ${localDate})
      ON CONFLICT (owner_id) DO UPDATE SET reminded_on = excluded.reminded_on
        WHERE applicant_reminders.reminded_on < excluded.reminded_on`,
  );
  return rowCount === 1;
}

import sql from 'sql-template-tag';
import { executeStatement, queryRow, queryRows } from './database.js';

export function findInterview(database, applicationId) {
  return queryRow(database, sql`SELECT * FROM interviews WHERE application_id = ${applicationId}`);
}

/** Inserts a proposal in place of any earlier interview. A blank `location` becomes the business's address. */
export async function replaceInterview(
  transaction,
  { application, proposedTimes, durationMinutes, location },
) {
  await executeStatement(transaction, sql`DELETE FROM interviews WHERE application_id = ${application.id}`);
  await executeStatement(
    transaction,
    sql`
      INSERT INTO interviews (application_id, proposed_times, duration_minutes, location)
      SELECT ${application.id}, ${proposedTimes}, ${durationMinutes}, coalesce(nullif(${location}, ''), address_label)
      FROM listings JOIN businesses ON businesses.id = listings.business_id
      WHERE listings.id = ${application.listingId}`,
  );
}

export function updateInterviewStart(database, { interviewId, startsAt }) {
  return queryRow(
    database,
    sql`UPDATE interviews SET starts_at = ${startsAt} WHERE id = ${interviewId} RETURNING *`,
  );
}

/** Deletes and returns the applications' proposals and future interviews. */
export function deleteUpcomingInterviews(database, applicationIds) {
  return queryRows(
    database,
    sql`
      DELETE FROM interviews
      WHERE application_id = ANY (${applicationIds}) AND (starts_at IS NULL OR starts_at > now())
      RETURNING *`,
  );
}

/** The API stamps everything with the current time, so this spreads the seeded activity over recent weeks. */
export function backdateActivity(pool) {
  return pool.query(`
    UPDATE listings SET published_at = now() - interval '1 day' * CASE
      WHEN id IN (SELECT listing_id FROM applications) THEN 9
      ELSE abs(hashtext(title || lat)) % 14
    END
    WHERE published_at IS NOT NULL;

    UPDATE status_events SET created_at = now() - interval '19 hours' * later_events.count
    FROM (
      SELECT id, row_number() OVER (PARTITION BY application_id ORDER BY created_at DESC) AS count FROM status_events
    ) later_events
    WHERE later_events.id = status_events.id;

    UPDATE applications SET (created_at, updated_at, responded_at) = (
      SELECT min(created_at), max(created_at),
        min(created_at) FILTER (WHERE to_status NOT IN ('submitted', 'viewed', 'withdrawn'))
      FROM status_events WHERE application_id = applications.id
    );

    UPDATE notifications SET created_at = status_events.created_at
    FROM status_events
    WHERE status_events.application_id = notifications.application_id
      AND to_status = CASE type WHEN 'application_submitted' THEN 'submitted' ELSE details ->> 'status' END;

    UPDATE notifications SET read_at = now() WHERE created_at < now() - interval '1 day';

    UPDATE messages SET sent_at = sent_at - interval '23 minutes' * (last_sequence_number - sequence_number)
    FROM conversations WHERE conversations.id = conversation_id;
  `);
}

/** Moves every notification and message `elapsedTime`, an SQL interval, into the past, and runs both jobs. */
export async function runDigestJobs(backend, elapsedTime = '6 minutes') {
  await backend.pool.query('UPDATE notifications SET email_due_at = email_due_at - $1::interval', [
    elapsedTime,
  ]);
  await backend.pool.query('UPDATE messages SET sent_at = sent_at - $1::interval', [elapsedTime]);
  await backend.runJob('send_activity_digests');
  await backend.runJob('send_alert_digests');
}

const TRANSIENT_ERROR_CODES = ['unreachable', 'invalid_session', 'rate_limited'];
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
// A longer wait is a daily quota, which must not delay the messages that follow.
const MAX_RETRY_AFTER_SECONDS = 60;
// An unreadable file fails like a network error, so an upload is not retried indefinitely.
const MAX_UPLOAD_ATTEMPTS = 5;

/** Returns the delay before `message` is sent again, or null if `error` is permanent. */
export function getRetryDelayMs({ message, error, attemptCount }) {
  const { code, status, retryAfterSeconds = 0 } = error;
  const isTransient = TRANSIENT_ERROR_CODES.includes(code) || status >= 500;
  const isUploadExhausted = message.photoFile && !message.mediaId && attemptCount >= MAX_UPLOAD_ATTEMPTS;
  if (!isTransient || isUploadExhausted || retryAfterSeconds > MAX_RETRY_AFTER_SECONDS) {
    return null;
  }
  const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
  return Math.max(backoffMs, retryAfterSeconds * 1000);
}

import { sendEmail } from './emailService.js';

/**
 * Sends `email` from a job. Returns false if the SMTP server deferred the recipient, so that the job retries
 * it later, and true if it was sent or permanently refused. Throws if the server itself is unavailable.
 */
export async function attemptEmailDelivery(dependencies, email) {
  try {
    await sendEmail(dependencies, email);
    return true;
  } catch (error) {
    if (error.command !== 'RCPT TO') {
      throw error;
    }
    dependencies.logger.warn({ responseCode: error.responseCode }, 'SMTP server refused the recipient');
    return error.responseCode >= 500;
  }
}

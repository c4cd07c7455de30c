import { sendEmail } from './emailService.js';

// An error reply to one of these commands concerns one email, so it must not stop the emails that follow.
const PER_EMAIL_SMTP_COMMANDS = ['RCPT TO', 'DATA'];

/**
 * Sends `email` from a job. Returns false if the SMTP server deferred it, so that the job retries it later, and
 * true if it was sent or permanently refused. Throws if the server itself is unavailable.
 */
export async function attemptEmailDelivery(dependencies, email) {
  try {
    await sendEmail(dependencies, email);
    return true;
  } catch (error) {
    const { command, responseCode } = error;
    if (!PER_EMAIL_SMTP_COMMANDS.includes(command)) {
      throw error;
    }
    dependencies.logger.warn({ command, responseCode }, 'SMTP server refused an email');
    return responseCode >= 500;
  }
}

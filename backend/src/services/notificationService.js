import { insertNotifications } from '../models/notificationModel.js';
import { getEmailDueDate } from '../utils/emailSchedule.js';

/**
 * Stores a notification for each recipient in the caller's transaction, and publishes them after the commit.
 * Each of `recipients` is `{ userId, actorId?, listingId?, applicationId? }`.
 */
export async function createNotifications({ eventPublisher }, transaction, { type, details, recipients }) {
  const emailDueAt = getEmailDueDate(type, new Date());
  const notifications = await insertNotifications(transaction, { type, details, recipients, emailDueAt });
  transaction.afterCommit(() => {
    for (const notification of notifications) {
      eventPublisher.publishToUser(notification.userId, 'notification.new', notification);
    }
  });
}

export function createNotification(dependencies, transaction, { type, details, ...recipient }) {
  return createNotifications(dependencies, transaction, { type, details, recipients: [recipient] });
}

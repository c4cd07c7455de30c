import { insertNotifications } from '../models/notificationModel.js';
import { getEmailDueDate } from '../utils/emailSchedule.js';

/**
 * Stores a notification for each user in the caller's transaction, and publishes them after the commit.
 * `values` is `{ userIds, type, actorId?, listingId?, applicationId?, details? }`.
 */
export async function createNotifications({ eventPublisher }, transaction, values) {
  const emailDueAt = getEmailDueDate(values.type, new Date());
  const notifications = await insertNotifications(transaction, { ...values, emailDueAt });
  transaction.afterCommit(() => {
    for (const notification of notifications) {
      eventPublisher.publishToUser(notification.userId, 'notification.new', notification);
    }
  });
}

export function createNotification(dependencies, transaction, { userId, ...values }) {
  return createNotifications(dependencies, transaction, { ...values, userIds: [userId] });
}

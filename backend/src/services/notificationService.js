import { insertNotification } from '../models/notificationModel.js';

/**
 * Stores a notification in the caller's transaction, and publishes it after the commit.
 * `values` is `{ userId, type, actorId?, listingId?, applicationId?, conversationId?, details? }`.
 */
export async function createNotification({ eventPublisher }, transaction, values) {
  const notification = await insertNotification(transaction, values);
  if (notification) {
    transaction.afterCommit(() =>
      eventPublisher.publishToUser(values.userId, 'notification.new', notification),
    );
  }
}

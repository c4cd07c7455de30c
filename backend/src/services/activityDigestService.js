import { CATEGORIES_BY_NOTIFICATION_TYPE } from '@chairwell/common/notificationTypes.js';
import {
  listActivityRecipients,
  listPendingConversations,
  listPendingNotifications,
  setEmailedSequenceNumber,
} from '../models/activityDigestModel.js';
import { clearEmailDueDates } from '../models/digestModel.js';
import { formatNotificationText, formatUnreadMessagesText } from '../views/notificationText.js';
import { processRecipients, sendDigest } from './digestService.js';

/** Includes the rows that are not yet due, so that a burst of activity makes one email. */
async function sendActivityDigest(dependencies, transaction, recipient) {
  const conversations = await listPendingConversations(transaction, recipient.id);
  const notifications = await listPendingNotifications(transaction, recipient.id);

  const messageEntries = conversations
    .filter((conversation) => conversation.isDeliverable)
    .map((conversation) => ({
      category: 'messages',
      text: formatUnreadMessagesText(conversation, recipient.locale),
    }));
  const notificationEntries = notifications
    .filter((notification) => notification.isDeliverable)
    .map((notification) => ({
      category: CATEGORIES_BY_NOTIFICATION_TYPE[notification.type],
      text: formatNotificationText(notification, recipient.locale),
    }));
  const entries = [...messageEntries, ...notificationEntries];

  if (await sendDigest(dependencies, recipient, { digestName: 'activity', entries })) {
    for (const conversation of conversations) {
      await setEmailedSequenceNumber(transaction, recipient.id, conversation);
    }
    await clearEmailDueDates(transaction, notifications);
  }
}

export function sendActivityDigests(dependencies) {
  return processRecipients(dependencies, {
    listRecipients: listActivityRecipients,
    processRecipient: sendActivityDigest,
  });
}

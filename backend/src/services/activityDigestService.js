import {
  listActivityRecipients,
  listPendingConversations,
  listPendingNotifications,
  setEmailedSequenceNumber,
} from '../models/activityDigestModel.js';
import { clearEmailDueDates } from '../models/digestModel.js';
import { buildConversationEntry, buildNotificationEntry } from '../views/digestEmail.js';
import { canEmailEntry, processRecipients, sendDigest } from './digestService.js';

async function listPendingEntries(transaction, { id, locale }) {
  const conversations = await listPendingConversations(transaction, id);
  const notifications = await listPendingNotifications(transaction, id);
  return [
    ...conversations.map((conversation) => buildConversationEntry(conversation, locale)),
    ...notifications.map((notification) => buildNotificationEntry(notification, locale)),
  ];
}

async function markEntriesProcessed(transaction, userId, entries) {
  for (const entry of entries.filter(({ category }) => category === 'messages')) {
    await setEmailedSequenceNumber(transaction, userId, entry);
  }
  const notifications = entries.filter(({ category }) => category !== 'messages');
  await clearEmailDueDates(transaction, notifications);
}

async function sendActivityDigest(dependencies, transaction, recipient) {
  const pendingEntries = await listPendingEntries(transaction, recipient);
  const dueEntries = pendingEntries.filter(({ isDue }) => isDue);
  // An email also includes the entries that are not yet due, so that a burst of activity makes one email.
  const isEmailDue = dueEntries.some((entry) => canEmailEntry(recipient, entry));
  const entries = isEmailDue ? pendingEntries : dueEntries;
  if (await sendDigest(dependencies, recipient, { digestName: 'activity', entries })) {
    await markEntriesProcessed(transaction, recipient.id, entries);
  }
}

export function sendActivityDigests(dependencies) {
  return processRecipients(dependencies, {
    listRecipients: listActivityRecipients,
    processRecipient: sendActivityDigest,
  });
}

import { isChannelEnabled } from '@chairwell/common/notificationTypes.js';
import { runInTransaction } from '../models/database.js';
import { findRecipient, tryLockRecipient } from '../models/digestModel.js';
import { buildDigestEmail } from '../views/digestEmail.js';
import { attemptEmailDelivery } from './emailDeliveryService.js';
import { buildUnsubscribeUrl } from './unsubscribeService.js';

const MAX_RECIPIENTS_PER_RUN = 500;

export function canEmailEntry({ isActive, notificationSettings }, { isDeliverable, category }) {
  return isActive && isDeliverable && isChannelEnabled(notificationSettings, category, 'email');
}

/**
 * Sends one email with those `entries` that can be emailed. Each is `{ category, isDeliverable, title, text,
 * url? }`. Returns false if the email must be retried.
 */
export async function sendDigest(dependencies, recipient, { digestName, entries }) {
  const { config } = dependencies;
  const includedEntries = entries.filter((entry) => canEmailEntry(recipient, entry));
  if (includedEntries.length === 0) {
    return true;
  }
  const categories = [...new Set(includedEntries.map(({ category }) => category))];
  const unsubscribeUrl = buildUnsubscribeUrl(config, { userId: recipient.id, categories });
  const email = buildDigestEmail(config, { recipient, digestName, entries: includedEntries, unsubscribeUrl });
  return attemptEmailDelivery(dependencies, email);
}

/**
 * Calls `processRecipient(dependencies, transaction, recipient)` for each row of `listRecipients(pool, limit)`.
 * After a failure, the recipient's rows stay pending for the next run.
 */
export async function processRecipients(dependencies, { listRecipients, processRecipient }) {
  const { pool } = dependencies;
  for (const { userId } of await listRecipients(pool, MAX_RECIPIENTS_PER_RUN)) {
    await runInTransaction(pool, async (transaction) => {
      if (await tryLockRecipient(transaction, userId)) {
        await processRecipient(dependencies, transaction, await findRecipient(transaction, userId));
      }
    });
  }
}

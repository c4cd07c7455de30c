import { isChannelEnabled } from '@chairwell/common/notificationTypes.js';
import { getTranslator } from '../i18n/index.js';
import { runInTransaction } from '../models/database.js';
import { findRecipient, tryLockRecipient } from '../models/digestModel.js';
import { attemptEmailDelivery } from './emailDeliveryService.js';
import { buildUnsubscribeUrl } from './unsubscribeService.js';

const MAX_RECIPIENTS_PER_RUN = 500;
const MAX_ENTRIES_PER_EMAIL = 20;

function buildDigestEmail(config, recipient, { digestName, entries }) {
  const t = getTranslator(recipient.locale, 'notifications');
  const categories = [...new Set(entries.map((entry) => entry.category))];
  const unsubscribeUrl = buildUnsubscribeUrl(config, { userId: recipient.id, categories });
  const omittedCount = entries.length - MAX_ENTRIES_PER_EMAIL;
  return {
    to: recipient.email,
    locale: recipient.locale,
    subject: t(`subjects.${digestName}`, { count: entries.length }),
    sections: [
      ...entries.slice(0, MAX_ENTRIES_PER_EMAIL),
      {
        text: omittedCount > 0 ? t('openAppForMore', { omittedCount }) : t('openApp.action'),
        url: `${config.publicUrl}/open`,
      },
      { text: t('unsubscribe.action'), url: unsubscribeUrl },
    ],
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

/**
 * Sends one email with those `entries`, each `{ category, text, url? }`, whose category the recipient has
 * enabled. Returns false if the email must be retried.
 */
export async function sendDigest(dependencies, recipient, { digestName, entries }) {
  const enabledEntries = entries.filter(({ category }) =>
    isChannelEnabled(recipient.notificationSettings, category, 'email'),
  );
  if (!recipient.isActive || enabledEntries.length === 0) {
    return true;
  }
  const email = buildDigestEmail(dependencies.config, recipient, { digestName, entries: enabledEntries });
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

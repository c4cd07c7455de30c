import { getTranslator } from '../i18n/index.js';
import {
  clearUserIdentity,
  listUsersAwaitingErasure,
  lockUserAwaitingErasure,
} from '../models/accountDeletionModel.js';
import { eraseAccountRows } from '../models/accountErasureModel.js';
import { runInTransaction } from '../models/database.js';
import { attemptEmailDelivery } from './emailDeliveryService.js';
import { deleteUserMedia } from './mediaCleanupService.js';
import { anonymizeUserMessages } from './messageRemovalService.js';

export const ERASURE_JOB_NAME = 'erase_deleted_accounts';

function eraseDatabaseContent(dependencies, userId) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const user = await lockUserAwaitingErasure(transaction, userId);
    if (user) {
      await eraseAccountRows(transaction, userId);
      await anonymizeUserMessages(dependencies, transaction, userId);
    }
    return { isErased: user !== null };
  });
}

function sendConfirmation(dependencies, { email, locale }) {
  const t = getTranslator(locale, 'account');
  return attemptEmailDelivery(dependencies, {
    to: email,
    locale,
    subject: t('deletionEmail.subject'),
    sections: [{ text: t('deletionEmail.body') }],
  });
}

// The confirmation expires, so that an SMTP failure cannot retain the address indefinitely.
function completeErasure(dependencies, userId) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const user = await lockUserAwaitingErasure(transaction, userId);
    if (user && (user.isConfirmationExpired || (await sendConfirmation(dependencies, user)))) {
      await clearUserIdentity(transaction, userId);
    }
  });
}

/** Every step is idempotent. An account whose erasure fails is retried on the next run, and delays no other. */
export async function eraseDeletedAccounts(dependencies) {
  for (const { id: userId } of await listUsersAwaitingErasure(dependencies.pool)) {
    try {
      const { isErased } = await eraseDatabaseContent(dependencies, userId);
      if (isErased) {
        await deleteUserMedia(dependencies, userId);
        await completeErasure(dependencies, userId);
      }
    } catch (error) {
      dependencies.logger.error({ err: error, userId }, 'account erasure failed');
    }
  }
}

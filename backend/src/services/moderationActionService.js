import { getTranslator } from '../i18n/index.js';
import { runInTransaction } from '../models/database.js';
import { enqueueJob } from '../models/jobModel.js';
import {
  insertModerationAction,
  lockNextUnsentAction,
  markActionEmailed,
} from '../models/moderationActionModel.js';
import { attemptEmailDelivery } from './emailDeliveryService.js';

export const MODERATION_EMAIL_JOB_NAME = 'send_moderation_emails';

/** Records an action, and queues the email about it to `values.recipientId`. */
export async function recordModerationAction(transaction, values) {
  await insertModerationAction(transaction, values);
  await enqueueJob(transaction, MODERATION_EMAIL_JOB_NAME);
}

function buildActionEmail({ publicUrl, supportEmail }, { action, email, locale, listingTitle }) {
  const t = getTranslator(locale, 'moderation');
  const text = t(`${action}.body`, { listingTitle: listingTitle ?? t('inbox:removedListing'), supportEmail });
  const deletionLink = {
    text: t('legal:delete-account.title'),
    url: `${publicUrl}/delete-account?locale=${locale}`,
  };
  return {
    to: email,
    locale,
    subject: t(`${action}.subject`),
    sections: [{ text }, { text: t('rulesLink'), url: `${publicUrl}/terms?locale=${locale}#rules` }],
    footerLinks: action === 'suspend_user' ? [deletionLink] : [],
  };
}

function sendNextActionEmail(dependencies, afterId) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const action = await lockNextUnsentAction(transaction, afterId);
    if (!action) {
      return null;
    }
    if (
      !action.email ||
      (await attemptEmailDelivery(dependencies, buildActionEmail(dependencies.config, action)))
    ) {
      await markActionEmailed(transaction, action.id);
    }
    return action.id;
  });
}

export async function sendModerationEmails(dependencies) {
  let lastActionId = 0;
  while (lastActionId !== null) {
    lastActionId = await sendNextActionEmail(dependencies, lastActionId);
  }
}

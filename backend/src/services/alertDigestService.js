import { listAlertRecipients, listDueMatches } from '../models/alertDigestModel.js';
import { clearEmailDueDates } from '../models/digestModel.js';
import { buildShareUrl } from '../utils/shareUrl.js';
import { processRecipients, sendDigest } from './digestService.js';

async function sendAlertDigest(dependencies, transaction, recipient) {
  const matches = await listDueMatches(transaction, recipient.id);
  const entries = matches.map((match) => ({
    ...match,
    category: 'alerts',
    title: match.listingTitle,
    text: match.businessName,
    url: buildShareUrl(dependencies.config, match.listingId),
  }));
  if (await sendDigest(dependencies, recipient, { digestName: 'alerts', entries })) {
    await clearEmailDueDates(transaction, matches);
  }
}

export function sendAlertDigests(dependencies) {
  return processRecipients(dependencies, {
    listRecipients: listAlertRecipients,
    processRecipient: sendAlertDigest,
  });
}

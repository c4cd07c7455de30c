import { updateModeratorAccess } from '../../src/models/userModel.js';
import { getBody } from '../support/getBody.js';
import { createJobContext } from './applicationFactory.js';
import { createInquiry, sendMessage } from './chatFactory.js';
import { uploadMedia } from './mediaFactory.js';
import { createProfessional } from './profileFactory.js';

export async function createModerator(backend) {
  const account = await createProfessional(backend);
  await updateModeratorAccess(backend.pool, { email: account.email, isModerator: true });
  return account;
}

export function createReport(reporter, values) {
  return getBody(reporter.api.post('/reports').send({ reason: 'scam', ...values }));
}

export function createModerationAction(moderator, report, action) {
  return getBody(moderator.api.post(`/moderation/reports/${report.id}/actions`).send({ action }));
}

/** Returns `{ professional, owner, listing, report }` for a job that the professional reported. */
export async function createListingReportContext(backend, listingValues) {
  const context = await createJobContext(backend, listingValues);
  const report = await createReport(context.professional, {
    targetType: 'listing',
    targetId: context.listing.id,
  });
  return { ...context, report };
}

/** Returns an inquiry with the owner's `message` and its `photo`, and the professional's `report` of it. */
export async function createMessageReportContext(backend, body = 'Wire the deposit today') {
  const inquiry = await createInquiry(backend);
  const { professional, owner, conversation } = inquiry;
  await sendMessage(professional, conversation, 'Is it still available?');
  const photo = await uploadMedia(owner, { kind: 'chat' });
  const message = await sendMessage(owner, conversation, body, { mediaId: photo.id });
  const report = await createReport(professional, { targetType: 'message', targetId: message.id });
  return { ...inquiry, photo, message, report };
}

/** Returns a listing report context whose `owner` was suspended by `moderator`. */
export async function createSuspensionContext(moderator) {
  const context = await createListingReportContext(moderator.backend);
  await createModerationAction(moderator, context.report, 'suspend_user');
  return context;
}

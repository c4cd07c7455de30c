import { getApplicationSchema } from '@chairwell/common/schemas/applicationSchemas.js';
import { insertApplication } from '../models/applicationModel.js';
import { findApplicationId } from '../models/applicationReadModel.js';
import { isPairBlocked } from '../models/blockModel.js';
import { runInTransaction } from '../models/database.js';
import { lockListing } from '../models/listingModel.js';
import { findOwnProfile } from '../models/profileModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { parseInput } from '../utils/parseInput.js';
import { notifyCounterpart } from './applicationNotificationService.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { consumeQuota, QUOTAS } from './quotaService.js';
import { lockUserWithRole } from './roleService.js';

async function lockOpenJob(transaction, { listingId, proId }) {
  const listing = await lockListing(transaction, listingId);
  if (!listing || listing.status === 'draft' || (await isPairBlocked(transaction, proId, listing.ownerId))) {
    throw new NotFoundError('listing', listingId);
  }
  if (listing.ownerId === proId) {
    throw new ApiError(403, 'own_listing', `listing "${listingId}" belongs to the caller`);
  }
  if (listing.kind !== 'job') {
    throw new ApiError(409, 'not_a_job', `listing kind must be "job", but is "${listing.kind}"`);
  }
  if (!listing.isVisible) {
    throw new ApiError(409, 'listing_unavailable', `listing "${listingId}" is not visible`);
  }
  return listing;
}

async function createApplication(dependencies, transaction, { listingId, proId, content }) {
  if (!(await findOwnProfile(transaction, proId))) {
    throw new ApiError(409, 'profile_required', `user "${proId}" has no profile`);
  }
  const listing = await lockOpenJob(transaction, { listingId, proId });
  const { note, resumeMediaId } = parseInput(getApplicationSchema(listing), content);
  await assertMediaOwnership(transaction, {
    ownerId: proId,
    kind: 'resume',
    mediaIds: [resumeMediaId],
    fieldName: 'resumeMediaId',
  });
  const { ownerId } = listing;
  const application = await insertApplication(transaction, {
    listingId,
    proId,
    ownerId,
    note,
    resumeMediaId,
  });
  await notifyCounterpart(dependencies, transaction, {
    application,
    actorId: proId,
    type: 'application_submitted',
  });
  return application.id;
}

/** Returns `{ applicationId, isNew }`. Applying again changes nothing and uses no quota. */
export async function submitApplication(dependencies, submission) {
  if (!(await findApplicationId(dependencies.pool, submission))) {
    await consumeQuota(dependencies, QUOTAS.applications, submission.proId);
  }
  return runInTransaction(dependencies.pool, async (transaction) => {
    // The user's row lock serializes concurrent submissions, so only the first finds no application.
    await lockUserWithRole(transaction, { userId: submission.proId, role: 'pro' });
    const existingId = await findApplicationId(transaction, submission);
    const applicationId = existingId ?? (await createApplication(dependencies, transaction, submission));
    return { applicationId, isNew: !existingId };
  });
}

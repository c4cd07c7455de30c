import * as conversationModel from '../models/conversationModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';

function assertListingVisible({ listingId, isListingVisible }) {
  if (!isListingVisible) {
    throw new ApiError(409, 'listing_unavailable', `listing "${listingId}" is not visible`);
  }
}

function assertOwnerCanStart(context) {
  const { listingId, proId, ownerId } = context;
  if (proId === ownerId) {
    throw new ApiError(403, 'own_listing', `proId is required from the owner of listing "${listingId}"`);
  }
  if (context.hasMessages || context.hasAppliedToListing) {
    return;
  }
  if (!context.hasAppliedToOwner) {
    throw new ApiError(
      403,
      'not_an_applicant',
      `proId "${proId}" has not applied to a listing of the caller`,
    );
  }
  assertListingVisible(context);
}

function assertProfessionalCanStart(context, user) {
  if (context.proId !== user.id || context.listingStatus === 'draft') {
    throw new NotFoundError('listing', context.listingId);
  }
  if (context.conversationId || context.hasAppliedToListing) {
    return;
  }
  if (user.role !== 'pro') {
    throw new ApiError(403, 'wrong_role', `role must be "pro", but is "${user.role}"`);
  }
  if (!context.hasProfile) {
    throw new ApiError(409, 'profile_required', `user "${user.id}" has no profile`);
  }
  assertListingVisible(context);
}

export async function getConversation({ pool }, { conversationId, userId }) {
  const conversation = await conversationModel.findConversation(pool, { conversationId, userId });
  if (!conversation) {
    throw new NotFoundError('conversation', conversationId);
  }
  return conversation;
}

/** Returns `{ conversation, isNew }`. There is one conversation per listing and professional. */
export async function startConversation(dependencies, { user, listingId, proId }) {
  const { pool } = dependencies;
  const context = await conversationModel.findConversationContext(pool, { listingId, proId });
  if (!context) {
    throw new NotFoundError('listing', listingId);
  }
  const { ownerId } = context;
  const creatorRole = user.id === ownerId ? 'owner' : 'pro';
  const assertCanStart = creatorRole === 'owner' ? assertOwnerCanStart : assertProfessionalCanStart;
  assertCanStart({ ...context, listingId, proId }, user);

  const conversationId = await conversationModel.upsertConversation(pool, {
    listingId,
    proId,
    ownerId,
    creatorRole,
  });
  const conversation = await getConversation(dependencies, { conversationId, userId: user.id });
  return { conversation, isNew: context.conversationId === null };
}

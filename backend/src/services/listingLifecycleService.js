import { MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '@chairwell/common/limits.js';
import {
  hasAvailabilityEnded,
  isExpiryDateAllowed,
  suggestExpiryDate,
} from '@chairwell/common/listingExpiry.js';
import { findListingAction, isListingActionAllowed } from '@chairwell/common/listingStatus.js';
import { lockListing, updateListingExpiry, updateListingStatus } from '../models/listingModel.js';
import { ApiError, NotFoundError, ValidationError } from '../utils/apiError.js';
import { scheduleListingAlerts } from './alertService.js';
import { closeListingApplications } from './applicationClosureService.js';
import { getOwnBusiness, runOwnerTransaction } from './businessService.js';
import { getListing } from './listingReadService.js';

/** Locks a listing that `ownerId` may change, and returns its state. */
export async function lockOwnListing(transaction, { listingId, ownerId }) {
  const listing = await lockListing(transaction, listingId);
  if (listing?.ownerId !== ownerId) {
    throw new NotFoundError('listing', listingId);
  }
  if (listing.removedAt) {
    throw new ApiError(409, 'listing_removed', `listing "${listingId}" was removed by a moderator`);
  }
  await getOwnBusiness(transaction, { businessId: listing.businessId, ownerId });
  return listing;
}

export function assertStillAvailable({ availableUntil, timeZone }) {
  if (hasAvailabilityEnded({ availableUntil, timeZone })) {
    const message = `availableUntil "${availableUntil}" has passed in ${timeZone}`;
    throw new ValidationError({ availableUntil: { code: 'availability_ended', message } });
  }
}

export async function setExpiryDate(transaction, listing, expiresOn) {
  if (!expiresOn || !isExpiryDateAllowed(expiresOn, listing.timeZone)) {
    const message = `expiresOn must be ${MIN_EXPIRY_DAYS} to ${MAX_EXPIRY_DAYS} days after today in ${listing.timeZone}`;
    throw new ValidationError({ expiresOn: { code: 'expiry_range', message } });
  }
  await updateListingExpiry(transaction, { listingId: listing.id, expiresOn });
}

async function activateListing(transaction, listing, { isPublication }) {
  assertStillAvailable(listing);
  await updateListingStatus(transaction, { listingId: listing.id, status: 'active', isPublication });
  await scheduleListingAlerts(transaction, listing.id);
}

export async function publishDraft(transaction, listing, expiresOn) {
  await setExpiryDate(
    transaction,
    listing,
    expiresOn ?? suggestExpiryDate(listing.expiresOn, listing.timeZone),
  );
  await activateListing(transaction, listing, { isPublication: true });
}

/** Each handler is `(dependencies, transaction, listing, change)`, keyed as in LISTING_ACTIONS. */
const ACTION_HANDLERS = {
  publish: (dependencies, transaction, listing, { expiresOn }) =>
    publishDraft(transaction, listing, expiresOn),

  resume: (dependencies, transaction, listing) =>
    activateListing(transaction, listing, { isPublication: false }),

  async reactivate(dependencies, transaction, listing, { expiresOn }) {
    await setExpiryDate(transaction, listing, expiresOn);
    await activateListing(transaction, listing, { isPublication: true });
  },

  pause: (dependencies, transaction, listing) =>
    updateListingStatus(transaction, { listingId: listing.id, status: 'paused' }),

  async close(dependencies, transaction, { id: listingId, ownerId }, { keepApplications }) {
    await updateListingStatus(transaction, { listingId, status: 'closed' });
    if (!keepApplications) {
      await closeListingApplications(dependencies, transaction, { listingId, actorId: ownerId });
    }
  },
};

/**
 * Applies `change`, which is `{ status, expiresOn?, keepApplications }`. A listing that stays open is extended
 * to `expiresOn`. Otherwise, repeating the current status changes nothing.
 */
export async function changeListingStatus(dependencies, { listingId, ownerId, change }) {
  await runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    const listing = await lockOwnListing(transaction, { listingId, ownerId });
    const fromStatus = listing.isOverdue ? 'expired' : listing.status;
    const toStatus = change.status;

    const staysOpen = [fromStatus, toStatus].every((status) => isListingActionAllowed('extend', status));
    if (staysOpen && change.expiresOn && change.expiresOn !== listing.expiresOn) {
      await setExpiryDate(transaction, listing, change.expiresOn);
    }
    if (fromStatus !== toStatus) {
      const actionName = findListingAction({ fromStatus, toStatus });
      if (!actionName) {
        const message = `status cannot change from "${fromStatus}" to "${toStatus}"`;
        throw new ApiError(409, 'invalid_listing_transition', message);
      }
      await ACTION_HANDLERS[actionName](dependencies, transaction, listing, change);
    }
  });
  return getListing(dependencies, { listingId, viewerId: ownerId });
}

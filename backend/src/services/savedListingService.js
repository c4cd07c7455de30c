import { MAX_SAVED_LISTINGS } from '@chairwell/common/searchCriteria.js';
import { runInTransaction } from '../models/database.js';
import { findSavedListingIds, upsertSavedListing } from '../models/savedListingModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { lockUserWithRole } from './roleService.js';

export function saveListing({ pool }, { userId, listingId }) {
  return runInTransaction(pool, async (transaction) => {
    // The user lock serializes concurrent saves, so that they cannot exceed the limit together.
    await lockUserWithRole(transaction, { userId, role: 'pro' });
    if ((await upsertSavedListing(transaction, { userId, listingId })) === 0) {
      throw new NotFoundError('listing', listingId);
    }
    const savedListingIds = await findSavedListingIds(transaction, userId);
    if (savedListingIds.length > MAX_SAVED_LISTINGS) {
      throw new ApiError(
        409,
        'saved_listing_limit',
        `limit of ${MAX_SAVED_LISTINGS} saved listings reached`,
        {
          details: { limit: MAX_SAVED_LISTINGS },
        },
      );
    }
  });
}

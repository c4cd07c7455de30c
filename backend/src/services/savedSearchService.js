import { areCriteriaEqual, MAX_SAVED_SEARCHES } from '@chairwell/common/searchCriteria.js';
import { runInTransaction } from '../models/database.js';
import { deleteSavedSearch, findSavedSearches, insertSavedSearch } from '../models/savedSearchModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { reverseGeocode } from './geocodeService.js';
import { lockUserWithRole } from './roleService.js';

async function findLocationLabel(dependencies, { lat, lng }) {
  const location = await reverseGeocode(dependencies, { lat, lng });
  return location?.label ?? '';
}

/** Returns `{ savedSearch, isCreated }`. Repeating the `criteria` of a saved search returns that search. */
export async function saveSearch(dependencies, { userId, locationLabel: requestedLabel, criteria }) {
  const locationLabel = requestedLabel || (await findLocationLabel(dependencies, criteria));
  return runInTransaction(dependencies.pool, async (transaction) => {
    // The user lock serializes concurrent saves, so that they create no duplicate and keep to the limit.
    await lockUserWithRole(transaction, { userId, role: 'pro' });
    const savedSearches = await findSavedSearches(transaction, userId);
    const existingSearch = savedSearches.find((search) => areCriteriaEqual(search.criteria, criteria));
    if (existingSearch) {
      return { savedSearch: existingSearch, isCreated: false };
    }
    if (savedSearches.length >= MAX_SAVED_SEARCHES) {
      throw new ApiError(409, 'saved_search_limit', `limit of ${MAX_SAVED_SEARCHES} saved searches reached`, {
        details: { limit: MAX_SAVED_SEARCHES },
      });
    }
    const savedSearch = await insertSavedSearch(transaction, { userId, locationLabel, criteria });
    return { savedSearch, isCreated: true };
  });
}

export async function removeSavedSearch({ pool }, { userId, id }) {
  if ((await deleteSavedSearch(pool, { userId, id })) === 0) {
    throw new NotFoundError('saved search', id);
  }
}

import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { ApiError } from '@chairwell/backend/src/utils/apiError.js';
import { computeDistanceKm } from '@chairwell/common/distance.js';
import { searchCriteriaSchema } from '@chairwell/common/schemas/searchSchemas.js';
import { buildListing, selectPage } from '../entities.js';

const SUPPORTED_FILTERS = ['profession', 'employmentType', 'experienceLevel', 'payType', 'spaceType'];

function matchesFilter(listing, [name, values]) {
  return values.includes(listing[name]) || (name === 'profession' && listing.profession === null);
}

export function addSearchRoutes(app, store) {
  app.get('/listings', ({ user, query }, response) => {
    const { kind, lat, lng, radiusKm, ...filters } = parseInput(searchCriteriaSchema, query);
    const unsupportedName = Object.keys(filters).find((name) => !SUPPORTED_FILTERS.includes(name));
    if (unsupportedName) {
      throw new ApiError(
        501,
        'not_implemented',
        `the fake API does not implement the filter "${unsupportedName}"`,
      );
    }
    const listings = store.listings
      .listRows({ kind, status: 'active' })
      .filter((listing) => !store.isPairBlocked(listing.ownerId, user.id))
      .filter((listing) => Object.entries(filters).every((filter) => matchesFilter(listing, filter)))
      .map((listing) => ({
        ...buildListing(store, listing, user.id),
        distanceKm: computeDistanceKm({ lat, lng }, listing),
      }))
      .filter((listing) => listing.distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    response.json(selectPage(listings, query));
  });
}

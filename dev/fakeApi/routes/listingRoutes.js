import { requireRole } from '@chairwell/backend/src/middleware/sessionMiddleware.js';
import { ApiError } from '@chairwell/backend/src/utils/apiError.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { suggestExpiryDate } from '@chairwell/common/listingExpiry.js';
import { findListingAction } from '@chairwell/common/listingStatus.js';
import {
  listingSchema,
  listingStatusSchema,
  newListingSchema,
} from '@chairwell/common/schemas/listingSchemas.js';
import { saveStatusChange } from '../applicationStatus.js';
import { buildListing, selectPage } from '../entities.js';

const EMPTY_CONTENT = {
  profession: null,
  employmentType: null,
  experienceLevel: null,
  payType: null,
  payMin: null,
  payMax: null,
  resumeRequired: false,
  workerClassification: null,
  guaranteedWeeklyPay: null,
  productChargePercent: null,
  benefits: [],
  spaceType: null,
  rentAmount: null,
  availableFrom: null,
  availableUntil: null,
  amenities: [],
};

export function addListingRoutes(app, store) {
  const { applications, businesses, listings } = store;

  function changeStatus(listing, { status, expiresOn }) {
    if (status === listing.status) {
      return listing;
    }
    const actionName = findListingAction({ fromStatus: listing.status, toStatus: status });
    if (!actionName) {
      throw new ApiError(409, 'invalid_listing_transition', `status cannot change to "${status}"`);
    }
    const publication = ['publish', 'reactivate'].includes(actionName) && {
      publishedAt: new Date(),
      expiresOn: suggestExpiryDate(expiresOn, listing.timeZone),
    };
    return listings.saveRow({ id: listing.id, status, ...publication });
  }

  function saveListing(user, { status = 'draft', expiresOn, ...content }) {
    const { ownerId, lat, lng, currency, timeZone } = businesses.getRow(
      content.businessId,
      (business) => business.ownerId === user.id,
    );
    const savedRow = listings.saveRow({
      ...EMPTY_CONTENT,
      ...content,
      ownerId,
      lat,
      lng,
      currency,
      timeZone,
    });
    const listing = listings.saveRow({ status: 'draft', publishedAt: null, expiresOn: null, ...savedRow });
    return listing.status === 'draft' ? changeStatus(listing, { status, expiresOn }) : listing;
  }

  function isListingReadable({ id, ownerId, status }, viewerId) {
    const isAvailable = status === 'active' || applications.findRow({ listingId: id, proId: viewerId });
    return ownerId === viewerId || (isAvailable && !store.isPairBlocked(ownerId, viewerId));
  }

  app.get('/me/listings', ({ user, query }, response) => {
    const ownListings = listings
      .listRows({ ownerId: user.id, status: query.status })
      .map((listing) => buildListing(store, listing, user.id));
    response.json(selectPage(ownListings, query));
  });

  app.post('/listings', requireRole('owner'), ({ user, body }, response) => {
    const listing = saveListing(user, parseInput(newListingSchema, body));
    response.status(201).json(buildListing(store, listing, user.id));
  });

  app.get('/listings/:id', ({ user, params }, response) => {
    const listing = listings.getRow(params.id, (row) => isListingReadable(row, user.id));
    response.json(buildListing(store, listing, user.id));
  });

  app.put('/listings/:id', requireRole('owner'), ({ user, params, body }, response) => {
    const { id } = listings.getRow(params.id, ({ ownerId }) => ownerId === user.id);
    response.json(
      buildListing(store, saveListing(user, { ...parseInput(listingSchema, body), id }), user.id),
    );
  });

  app.put('/listings/:id/status', requireRole('owner'), ({ user, params, body }, response) => {
    const change = parseInput(listingStatusSchema, body);
    const ownListing = listings.getRow(params.id, ({ ownerId }) => ownerId === user.id);
    const listing = changeStatus(ownListing, change);
    if (change.status === 'closed' && !change.keepApplications) {
      applications
        .listRows({ listingId: listing.id })
        .filter((application) => isApplicationActive(application.status))
        .forEach((application) =>
          saveStatusChange(store, application, { status: 'rejected', actorId: user.id }),
        );
    }
    response.json(buildListing(store, listing, user.id));
  });
}

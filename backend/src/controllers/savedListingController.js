import { idParamsSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import * as savedListingModel from '../models/savedListingModel.js';
import { saveListing } from '../services/savedListingService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

export async function listSavedListings(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const listings = await savedListingModel.findSavedListings(request.app.locals.pool, {
    userId: request.user.id,
    sortKey: decodeCursor(cursor),
    rowCount: limit + 1,
  });
  response.json(buildPage(listings, limit, ({ savedAt, id }) => ({ timestamp: savedAt, id })));
}

export async function listSavedListingIds(request, response) {
  const listingIds = await savedListingModel.findSavedListingIds(request.app.locals.pool, request.user.id);
  response.json({ listingIds });
}

export async function addSavedListing(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await saveListing(request.app.locals, { userId: request.user.id, listingId: id });
  response.sendStatus(204);
}

export async function removeSavedListing(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await savedListingModel.deleteSavedListing(request.app.locals.pool, {
    userId: request.user.id,
    listingId: id,
  });
  response.sendStatus(204);
}

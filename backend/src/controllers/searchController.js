import { MAX_RADIUS_KM } from '@chairwell/common/limits.js';
import { idSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { searchCriteriaSchema } from '@chairwell/common/schemas/searchSchemas.js';
import * as z from 'zod';
import { findNearestListings, findNearestPins } from '../models/searchModel.js';
import { buildPage, cursorTimestampSchema, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

const MAX_PIN_COUNT = 500;

const sortKeySchema = z.object({
  chordKm: z.number().min(0).max(MAX_RADIUS_KM),
  publishedAt: cursorTimestampSchema,
  id: idSchema,
});

function getSortKey({ chordKm, publishedAt, id }) {
  return { chordKm, publishedAt, id };
}

export async function searchListings(request, response) {
  const criteria = parseInput(searchCriteriaSchema, request.query);
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const listings = await findNearestListings(request.app.locals.pool, {
    viewerId: request.user.id,
    criteria,
    sortKey: decodeCursor(cursor, sortKeySchema),
    rowCount: limit + 1,
  });
  response.json(buildPage(listings, limit, getSortKey));
}

export async function searchPins(request, response) {
  const pins = await findNearestPins(request.app.locals.pool, {
    viewerId: request.user.id,
    criteria: parseInput(searchCriteriaSchema, request.query),
    rowCount: MAX_PIN_COUNT + 1,
  });
  response.json({ items: pins.slice(0, MAX_PIN_COUNT), isCapped: pins.length > MAX_PIN_COUNT });
}

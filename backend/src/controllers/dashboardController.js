import { LISTING_STATUSES } from '@chairwell/common/enums/listingEnums.js';
import { idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { ownListingsQuerySchema } from '@chairwell/common/schemas/listingSchemas.js';
import * as z from 'zod';
import * as dashboardModel from '../models/dashboardModel.js';
import { buildPage, cursorTimestampSchema, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

const sortKeySchema = z.object({
  hasNewApplicants: z.boolean(),
  status: z.enum(LISTING_STATUSES),
  timestamp: cursorTimestampSchema,
  id: idSchema,
});

function getSortKey({ newApplicantCount, status, createdAt, id }) {
  return { hasNewApplicants: newApplicantCount > 0, status, timestamp: createdAt, id };
}

export async function listOwnListings(request, response) {
  const { status, limit, cursor } = parseInput(ownListingsQuerySchema, request.query);
  const listings = await dashboardModel.listOwnListings(request.app.locals.pool, {
    ownerId: request.user.id,
    status,
    limit,
    after: decodeCursor(cursor, sortKeySchema),
  });
  response.json(buildPage(listings, limit, getSortKey));
}

export async function getCounts(request, response) {
  response.json(await dashboardModel.findDashboardCounts(request.app.locals.pool, request.user.id));
}

import { idParamsSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { businessSchema } from '@chairwell/common/schemas/businessSchemas.js';
import * as businessModel from '../models/businessModel.js';
import { listVisibleBusinessListings } from '../models/listingReadModel.js';
import * as businessService from '../services/businessService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

export async function createBusiness(request, response) {
  const values = parseInput(businessSchema, request.body);
  const business = await businessService.createBusiness(request.app.locals, {
    ownerId: request.user.id,
    values,
  });
  response.status(201).json(business);
}

export async function getBusiness(request, response) {
  const { pool } = request.app.locals;
  const { id: businessId } = parseInput(idParamsSchema, request.params);
  const business = await businessService.getReadableBusiness(pool, { businessId, viewerId: request.user.id });
  response.json(await businessService.attachResponseStats(pool, business));
}

export async function updateBusiness(request, response) {
  const { id: businessId } = parseInput(idParamsSchema, request.params);
  const values = parseInput(businessSchema, request.body);
  const ownerId = request.user.id;
  response.json(await businessService.updateBusiness(request.app.locals, { businessId, ownerId, values }));
}

export async function deleteBusiness(request, response) {
  const { id: businessId } = parseInput(idParamsSchema, request.params);
  await businessService.deleteBusiness(request.app.locals, { businessId, ownerId: request.user.id });
  response.status(204).end();
}

export async function listOwnBusinesses(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const businesses = await businessModel.listOwnBusinesses(request.app.locals.pool, {
    ownerId: request.user.id,
    limit,
    after: decodeCursor(cursor),
  });
  response.json(buildPage(businesses, limit, ({ createdAt, id }) => ({ timestamp: createdAt, id })));
}

export async function listBusinessListings(request, response) {
  const { pool } = request.app.locals;
  const { id: businessId } = parseInput(idParamsSchema, request.params);
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  await businessService.getReadableBusiness(pool, { businessId, viewerId: request.user.id });
  const listings = await listVisibleBusinessListings(pool, {
    businessId,
    limit,
    after: decodeCursor(cursor),
  });
  response.json(buildPage(listings, limit, ({ publishedAt, id }) => ({ timestamp: publishedAt, id })));
}

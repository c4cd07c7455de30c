import { randomUUID } from 'node:crypto';
import { MAX_PAGE_SIZE } from '@chairwell/common/limits.js';
import { countActiveApplications, findResponseStats } from '../models/applicationStatsModel.js';
import * as businessModel from '../models/businessModel.js';
import { runInTransaction } from '../models/database.js';
import { moveBusinessListings } from '../models/listingContentModel.js';
import { archiveBusinessListings, countOpenListings } from '../models/listingModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { resolveBusinessRegion } from './businessRegionService.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { lockUserWithRole } from './roleService.js';
import { assertPublicText } from './textScreeningService.js';

// One page holds all of an owner's businesses, which the posting editor lists together.
const MAX_BUSINESS_COUNT = MAX_PAGE_SIZE;

/** Runs `operation` with the owner's row locked, which serializes writes to their businesses and listings. */
export function runOwnerTransaction(pool, ownerId, operation) {
  return runInTransaction(pool, async (transaction) => {
    await lockUserWithRole(transaction, { userId: ownerId, role: 'owner' });
    return operation(transaction);
  });
}

export async function getOwnBusiness(database, { businessId, ownerId }) {
  const business = await businessModel.findOwnBusiness(database, { businessId, ownerId });
  if (!business) {
    throw new NotFoundError('business', businessId);
  }
  return business;
}

export async function getReadableBusiness(database, { businessId, viewerId }) {
  const business = await businessModel.findReadableBusiness(database, { businessId, viewerId });
  if (!business) {
    throw new NotFoundError('business', businessId);
  }
  return business;
}

export async function attachResponseStats(database, business) {
  return { ...business, responseStats: await findResponseStats(database, business) };
}

async function saveBusiness(transaction, values) {
  const { name, addressLabel, description } = values;
  assertPublicText({ name, addressLabel, description });
  await assertMediaOwnership(transaction, {
    ownerId: values.ownerId,
    kind: 'business',
    mediaIds: values.photoMediaIds,
    fieldName: 'photoMediaIds',
  });
  const business = await businessModel.upsertBusiness(transaction, values);
  if (!business) {
    throw new ApiError(409, 'id_conflict', `id "${values.id}" is already in use`);
  }
  await moveBusinessListings(transaction, business);
  return business;
}

export async function createBusiness(dependencies, { ownerId, values }) {
  const region = await resolveBusinessRegion(dependencies, values);
  return runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    const business = await saveBusiness(transaction, { id: randomUUID(), ...values, ...region, ownerId });
    if ((await businessModel.countOwnBusinesses(transaction, ownerId)) > MAX_BUSINESS_COUNT) {
      const message = `an owner can have at most ${MAX_BUSINESS_COUNT} businesses`;
      throw new ApiError(409, 'business_limit', message, { details: { limit: MAX_BUSINESS_COUNT } });
    }
    return business;
  });
}

export async function updateBusiness(dependencies, { businessId, ownerId, values }) {
  const region = await resolveBusinessRegion(dependencies, values);
  return runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    await getOwnBusiness(transaction, { businessId, ownerId });
    return saveBusiness(transaction, { ...values, ...region, id: businessId, ownerId });
  });
}

export function deleteBusiness({ pool }, { businessId, ownerId }) {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    await getOwnBusiness(transaction, { businessId, ownerId });
    const listingCount = await countOpenListings(transaction, ownerId, businessId);
    const applicationCount = await countActiveApplications(transaction, { userId: ownerId, businessId });
    if (listingCount > 0 || applicationCount > 0) {
      const message = `business has ${listingCount} open listings and ${applicationCount} active applications`;
      throw new ApiError(409, 'business_in_use', message);
    }
    await businessModel.markBusinessDeleted(transaction, businessId);
    await archiveBusinessListings(transaction, businessId);
  });
}

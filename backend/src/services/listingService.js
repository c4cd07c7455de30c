import { randomUUID } from 'node:crypto';
import { OPEN_LISTING_STATUSES } from '@chairwell/common/listingStatus.js';
import { upsertListing } from '../models/listingContentModel.js';
import { deleteListing, lockListing } from '../models/listingModel.js';
import { ApiError } from '../utils/apiError.js';
import { getOwnBusiness, runOwnerTransaction } from './businessService.js';
import {
  assertStillAvailable,
  lockOwnListing,
  publishDraft,
  setExpiryDate,
} from './listingLifecycleService.js';
import { getListing } from './listingReadService.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { consumeQuota, QUOTAS } from './quotaService.js';
import { assertPublicText } from './textScreeningService.js';

function assertDraft(listing, operationName) {
  if (listing.status !== 'draft') {
    const message = `${operationName} requires status "draft", but status is "${listing.status}"`;
    throw new ApiError(409, 'listing_not_draft', message);
  }
}

async function assertEditable(transaction, { listingId, ownerId, values }) {
  const listing = await lockOwnListing(transaction, { listingId, ownerId });
  if (values.kind !== listing.kind) {
    assertDraft(listing, 'changing kind');
  }
}

/** Saves the content in `values`. Its `status` and `expiresOn` apply only while the listing is a draft. */
async function saveListing(transaction, { listingId, ownerId, values }) {
  const { title, customProfessionLabel, description } = values;
  assertPublicText({ title, customProfessionLabel, description });
  const business = await getOwnBusiness(transaction, { businessId: values.businessId, ownerId });
  await assertMediaOwnership(transaction, {
    ownerId,
    kind: 'business',
    mediaIds: values.photoMediaIds,
    fieldName: 'photoMediaIds',
  });
  if (!(await upsertListing(transaction, { listingId, business, content: values }))) {
    throw new ApiError(409, 'id_conflict', `id "${listingId}" is already in use`);
  }

  const listing = await lockListing(transaction, listingId);
  if (OPEN_LISTING_STATUSES.includes(listing.status)) {
    assertStillAvailable(listing);
  } else if (listing.status === 'draft' && values.status === 'active') {
    await publishDraft(transaction, listing, values.expiresOn);
  } else if (listing.status === 'draft' && values.expiresOn && values.expiresOn !== listing.expiresOn) {
    await setExpiryDate(transaction, listing, values.expiresOn);
  }
}

export async function createListing(dependencies, { ownerId, values }) {
  const listingId = values.id ?? randomUUID();
  await consumeQuota(dependencies, QUOTAS.listings, ownerId);
  await runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    const existingListing = await lockListing(transaction, listingId);
    const isRetry = existingListing?.ownerId === ownerId;
    if (isRetry) {
      await assertEditable(transaction, { listingId, ownerId, values });
    }
    await saveListing(transaction, { listingId, ownerId, values });
    if (isRetry && existingListing.isVisible && values.expiresOn) {
      await setExpiryDate(transaction, existingListing, values.expiresOn);
    }
  });
  return getListing(dependencies, { listingId, viewerId: ownerId });
}

export async function updateListing(dependencies, { listingId, ownerId, values }) {
  await runOwnerTransaction(dependencies.pool, ownerId, async (transaction) => {
    await assertEditable(transaction, { listingId, ownerId, values });
    await saveListing(transaction, { listingId, ownerId, values });
  });
  return getListing(dependencies, { listingId, viewerId: ownerId });
}

export function deleteDraft({ pool }, { listingId, ownerId }) {
  return runOwnerTransaction(pool, ownerId, async (transaction) => {
    assertDraft(await lockOwnListing(transaction, { listingId, ownerId }), 'deletion');
    await deleteListing(transaction, listingId);
  });
}

import { runInTransaction } from '../models/database.js';
import { updateCaption, updatePortfolioOrder } from '../models/mediaModel.js';
import { lockUser } from '../models/userModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { assertPublicText } from './textScreeningService.js';

export async function changeCaption({ pool }, { mediaId, ownerId, caption }) {
  assertPublicText({ caption });
  const item = await updateCaption(pool, { mediaId, ownerId, caption });
  if (!item) {
    throw new NotFoundError('media item', mediaId);
  }
  return item;
}

export function reorderPortfolio({ pool }, { ownerId, mediaIds }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, ownerId);
    await assertMediaOwnership(transaction, { ownerId, kind: 'portfolio', mediaIds, fieldName: 'mediaIds' });
    await updatePortfolioOrder(transaction, { ownerId, mediaIds });
  });
}

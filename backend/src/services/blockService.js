import { findBlock, insertBlock } from '../models/blockModel.js';
import { NotFoundError, ValidationError } from '../utils/apiError.js';

/** Returns `{ block, isNew }`. It publishes no event, because the blocked user must not be told. */
export async function blockUser({ pool }, { blockerId, blockedId }) {
  if (blockedId === blockerId) {
    throw new ValidationError({
      blockedId: { code: 'invalid', message: 'blockedId must differ from the id of the caller' },
    });
  }
  const insertedRowCount = await insertBlock(pool, { blockerId, blockedId });
  const block = await findBlock(pool, { blockerId, blockedId });
  if (!block) {
    throw new NotFoundError('user', blockedId);
  }
  return { block, isNew: insertedRowCount > 0 };
}

import { lockOwnMediaIds } from '../models/mediaModel.js';
import { ValidationError } from '../utils/apiError.js';

/** Throws a ValidationError at `fieldName` unless each non-null id is an item of `kind` owned by `ownerId`. */
export async function assertMediaOwnership(transaction, { ownerId, kind, mediaIds, fieldName }) {
  const requestedIds = mediaIds.filter(Boolean);
  if (requestedIds.length === 0) {
    return;
  }
  const ownIds = await lockOwnMediaIds(transaction, { ownerId, kind, mediaIds: requestedIds });
  const invalidId = requestedIds.find((mediaId) => !ownIds.includes(mediaId));
  if (invalidId) {
    throw new ValidationError({
      [fieldName]: {
        code: 'invalid_media',
        message: `"${invalidId}" is not the caller's media item of kind "${kind}"`,
      },
    });
  }
}

import { PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { findStoredMediaItem, isMediaItemShared } from '../models/mediaAccessModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { openStoredFile } from './mediaStorageService.js';

async function getStoredMediaItem({ pool }, mediaId) {
  const item = await findStoredMediaItem(pool, mediaId);
  if (!item) {
    throw new NotFoundError('media item', mediaId);
  }
  return item;
}

async function openItemFile(
  dependencies,
  { storageKey, mime, fileName, sizeBytes },
  requestedSize = 'display',
) {
  const size = mime === PDF_MIME_TYPE ? 'display' : requestedSize;
  const stream = await openStoredFile(dependencies, { storageKey, size });
  return { stream, mime, fileName, sizeBytes: size === 'display' ? sizeBytes : null };
}

/** Returns `{ stream, mime, fileName, sizeBytes }` without an access check. A thumbnail has no `sizeBytes`. */
export async function openMediaFile(dependencies, { mediaId, size }) {
  return openItemFile(dependencies, await getStoredMediaItem(dependencies, mediaId), size);
}

/** Like `openMediaFile`, but throws a NotFoundError unless `viewerId` may read the item. */
export async function openReadableMediaFile(dependencies, { mediaId, size, viewerId }) {
  const item = await getStoredMediaItem(dependencies, mediaId);
  if (item.ownerId !== viewerId && !(await isMediaItemShared(dependencies.pool, item, viewerId))) {
    throw new NotFoundError('media item', mediaId);
  }
  return openItemFile(dependencies, item, size);
}

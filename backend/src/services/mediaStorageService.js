import { randomUUID } from 'node:crypto';
import { MEDIA_SIZES } from '@chairwell/common/mediaRules.js';
import * as mediaFileModel from '../models/mediaFileModel.js';

function getObjectKey(storageKey, size) {
  // The prefix spreads the files over 256 directories.
  return `media/${storageKey.slice(0, 2)}/${storageKey}-${size}`;
}

/** Writes each size of one file, and returns its new storage key. */
export async function writeStoredFile({ pool, mediaStorage }, { ownerId, mime, contentsBySize }) {
  const storageKey = randomUUID();
  await mediaFileModel.insertMediaFile(pool, { storageKey, ownerId });
  await Promise.all(
    Object.entries(contentsBySize).map(([size, contents]) =>
      mediaStorage.put(getObjectKey(storageKey, size), contents, { contentType: mime }),
    ),
  );
  return storageKey;
}

export function openStoredFile({ mediaStorage }, { storageKey, size }) {
  return mediaStorage.getStream(getObjectKey(storageKey, size));
}

export async function deleteStoredFileIfUnreferenced({ pool, mediaStorage }, storageKey) {
  if (!(await mediaFileModel.isMediaFileReferenced(pool, storageKey))) {
    await Promise.all(MEDIA_SIZES.map((size) => mediaStorage.delete(getObjectKey(storageKey, size))));
    await mediaFileModel.deleteMediaFile(pool, storageKey);
  }
}

import { runInTransaction } from '../models/database.js';
import { listOrphanedMediaFiles, listUserMediaFiles } from '../models/mediaFileModel.js';
import { archiveMediaItem } from '../models/mediaModel.js';
import * as referenceModel from '../models/mediaReferenceModel.js';
import { lockUser } from '../models/userModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { deleteStoredFileIfUnreferenced } from './mediaStorageService.js';

async function deleteStoredFiles(dependencies, files) {
  for (const { storageKey } of files) {
    await deleteStoredFileIfUnreferenced(dependencies, storageKey);
  }
}

/** Deletes the item and its files. An item that an application or a message references is only archived. */
export async function deleteMediaItem(dependencies, { mediaId, ownerId }) {
  const deletedItem = await runInTransaction(dependencies.pool, async (transaction) => {
    await lockUser(transaction, ownerId);
    if (!(await archiveMediaItem(transaction, { mediaId, ownerId }))) {
      throw new NotFoundError('media item', mediaId);
    }
    await referenceModel.detachMediaItem(transaction, { mediaId, ownerId });
    return referenceModel.deleteMediaItemIfUnreferenced(transaction, mediaId);
  });
  if (deletedItem) {
    await deleteStoredFileIfUnreferenced(dependencies, deletedItem.storageKey);
  }
}

/** Deletes every media item and file of `userId`. It is idempotent, so an interrupted run can be repeated. */
export async function deleteUserMedia(dependencies, userId) {
  await referenceModel.deleteUserMediaItems(dependencies.pool, userId);
  await deleteStoredFiles(dependencies, await listUserMediaFiles(dependencies.pool, userId));
}

export async function deleteUnreferencedMedia(dependencies) {
  const { pool } = dependencies;
  for (const { id } of await referenceModel.listUnreferencedMediaItems(pool)) {
    await runInTransaction(pool, async (transaction) => {
      // The lock waits for a concurrent save that references the item, which the next statement then sees.
      await referenceModel.lockMediaItem(transaction, id);
      await referenceModel.deleteMediaItemIfUnreferenced(transaction, id);
    });
  }
  await deleteStoredFiles(dependencies, await listOrphanedMediaFiles(pool));
}

import { randomUUID } from 'node:crypto';
import { MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { processUpload } from '../media/processUpload.js';
import { runInTransaction } from '../models/database.js';
import * as mediaModel from '../models/mediaModel.js';
import { lockMediaItem } from '../models/mediaReferenceModel.js';
import { lockUser } from '../models/userModel.js';
import { ApiError } from '../utils/apiError.js';
import { deleteStoredFileIfUnreferenced, writeStoredFile } from './mediaStorageService.js';
import { assertPublicText } from './textScreeningService.js';

async function assertCountLimit(transaction, { ownerId, kind }) {
  const limit = MEDIA_KIND_RULES[kind].maxCount;
  if (limit && (await mediaModel.countMediaItems(transaction, { ownerId, kind })) > limit) {
    const message = `an account can have at most ${limit} media items of kind "${kind}"`;
    throw new ApiError(409, 'media_limit_reached', message, { details: { limit } });
  }
}

/** Returns `{ item, replacedStorageKey? }`. */
async function saveMediaItem(transaction, values) {
  const { id, ownerId, kind } = values;
  // The user lock serializes an account's uploads, so that the count limits hold.
  if (!(await lockUser(transaction, ownerId))) {
    throw new ApiError(401, 'invalid_session', `user "${ownerId}" is deleted or suspended`);
  }
  const previousItem = await lockMediaItem(transaction, id);
  // A file that another user has received is immutable.
  if (previousItem?.isSent && previousItem.ownerId === ownerId && previousItem.kind === kind) {
    return { item: await mediaModel.findMediaItem(transaction, id) };
  }
  const item = await mediaModel.upsertMediaItem(transaction, values);
  if (!item) {
    throw new ApiError(409, 'id_conflict', `id "${id}" belongs to a media item of another account or kind`);
  }
  await assertCountLimit(transaction, item);
  if (kind === 'resume') {
    await mediaModel.archivePreviousResumes(transaction, { ownerId, currentMediaId: id });
  }
  return { item, replacedStorageKey: previousItem?.storageKey };
}

/** Stores `file`, which is `{ path, size }`. Repeating an `id` updates that item. */
export async function createMediaItem(dependencies, { id = randomUUID(), file, fileName, ...values }) {
  assertPublicText({ caption: values.caption });
  const { mime, contentsBySize } = await processUpload(file, values.kind);
  const storageKey = await writeStoredFile(dependencies, { ownerId: values.ownerId, mime, contentsBySize });
  const itemValues = {
    ...values,
    id,
    storageKey,
    mime,
    sizeBytes: contentsBySize.display.length,
    // Nothing displays a photo's file name, which can reveal a date or a client's name.
    fileName: MEDIA_KIND_RULES[values.kind].isDocument ? fileName : null,
  };
  let result;
  try {
    result = await runInTransaction(dependencies.pool, (transaction) =>
      saveMediaItem(transaction, itemValues),
    );
    return result.item;
  } finally {
    // Removes the file that this upload replaced, or its own file if the item does not use it.
    await deleteStoredFileIfUnreferenced(dependencies, result?.replacedStorageKey ?? storageKey);
  }
}

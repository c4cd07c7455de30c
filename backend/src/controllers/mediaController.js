import { idParamsSchema, idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import * as mediaSchemas from '@chairwell/common/schemas/mediaSchemas.js';
import * as z from 'zod';
import * as mediaModel from '../models/mediaModel.js';
import { deleteMediaItem } from '../services/mediaCleanupService.js';
import { openReadableMediaFile } from '../services/mediaReadService.js';
import { createMediaItem } from '../services/mediaUploadService.js';
import { changeCaption, reorderPortfolio } from '../services/portfolioService.js';
import { consumeQuota, QUOTAS } from '../services/quotaService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';
import { receiveFile } from '../utils/receiveFile.js';
import { sendMediaFile } from '../utils/sendMediaFile.js';

const sortKeySchema = z.object({ kind: mediaSchemas.mediaKindSchema, sortOrder: z.int32(), id: idSchema });

export async function createItem(request, response) {
  await consumeQuota(request.app.locals, QUOTAS.uploads, request.user.id);
  const item = await receiveFile(request, response, (file) => {
    const values = parseInput(mediaSchemas.uploadSchema, { fileName: file.originalname, ...request.body });
    return createMediaItem(request.app.locals, { ...values, file, ownerId: request.user.id });
  });
  response.status(201).json(item);
}

export async function getFile(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { size } = parseInput(mediaSchemas.mediaFileQuerySchema, request.query);
  const file = await openReadableMediaFile(request.app.locals, {
    mediaId: id,
    size,
    viewerId: request.user.id,
  });
  await sendMediaFile(response, file);
}

export async function listOwnItems(request, response) {
  const { kind, limit, cursor } = parseInput(mediaSchemas.mediaListQuerySchema, request.query);
  const rows = await mediaModel.listOwnMediaItems(request.app.locals.pool, {
    ownerId: request.user.id,
    kind,
    limit,
    sortKey: decodeCursor(cursor, sortKeySchema),
  });
  response.json(buildPage(rows, limit, (item) => sortKeySchema.parse(item)));
}

export async function updateCaption(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { caption } = parseInput(mediaSchemas.captionChangeSchema, request.body);
  response.json(await changeCaption(request.app.locals, { mediaId: id, ownerId: request.user.id, caption }));
}

export async function updateOrder(request, response) {
  const { mediaIds } = parseInput(mediaSchemas.portfolioOrderSchema, request.body);
  await reorderPortfolio(request.app.locals, { ownerId: request.user.id, mediaIds });
  response.status(204).end();
}

export async function deleteItem(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deleteMediaItem(request.app.locals, { mediaId: id, ownerId: request.user.id });
  response.status(204).end();
}

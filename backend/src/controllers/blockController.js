import { pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { blockSchema } from '@chairwell/common/schemas/chatSchemas.js';
import * as blockModel from '../models/blockModel.js';
import { blockUser } from '../services/blockService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

export async function createBlock(request, response) {
  const { blockedId } = parseInput(blockSchema, request.body);
  const { block, isNew } = await blockUser(request.app.locals, { blockerId: request.user.id, blockedId });
  response.status(isNew ? 201 : 200).json(block);
}

export async function listBlocks(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const blocks = await blockModel.listBlocks(request.app.locals.pool, {
    blockerId: request.user.id,
    sortKey: decodeCursor(cursor),
    limit,
  });
  response.json(buildPage(blocks, limit, (block) => ({ timestamp: block.createdAt, id: block.blockedId })));
}

export async function deleteBlock(request, response) {
  const { blockedId } = parseInput(blockSchema, request.params);
  await blockModel.deleteBlock(request.app.locals.pool, { blockerId: request.user.id, blockedId });
  response.sendStatus(204);
}

import { idParamsSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { conversationSchema } from '@chairwell/common/schemas/chatSchemas.js';
import * as conversationModel from '../models/conversationModel.js';
import * as conversationService from '../services/conversationService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

export async function startConversation(request, response) {
  const { listingId, proId } = parseInput(conversationSchema, request.body);
  const { conversation, isNew } = await conversationService.startConversation(request.app.locals, {
    user: request.user,
    listingId,
    proId: proId ?? request.user.id,
  });
  response.status(isNew ? 201 : 200).json(conversation);
}

export async function listConversations(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const conversations = await conversationModel.listConversations(request.app.locals.pool, {
    userId: request.user.id,
    sortKey: decodeCursor(cursor),
    limit,
  });
  response.json(
    buildPage(conversations, limit, ({ lastActivityAt, id }) => ({ timestamp: lastActivityAt, id })),
  );
}

export async function getConversation(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(
    await conversationService.getConversation(request.app.locals, {
      conversationId: id,
      userId: request.user.id,
    }),
  );
}

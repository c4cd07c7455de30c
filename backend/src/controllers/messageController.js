import { idParamsSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { messageQuerySchema, sequencePositionSchema } from '@chairwell/common/schemas/chatSchemas.js';
import { countUnreadMessages } from '../models/participantModel.js';
import { listReadableMessages, markConversationRead } from '../services/messageReadService.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

/** A cursor replaces the bound at which the list starts. */
function applyCursor(range, cursor) {
  const sortKey = decodeCursor(cursor, sequencePositionSchema);
  const boundName = range.afterSequenceNumber === undefined ? 'beforeSequenceNumber' : 'afterSequenceNumber';
  return sortKey ? { ...range, [boundName]: sortKey.sequenceNumber } : range;
}

export async function listMessages(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { cursor, ...range } = parseInput(messageQuerySchema, request.query);
  const messages = await listReadableMessages(request.app.locals, {
    conversationId: id,
    userId: request.user.id,
    ...applyCursor(range, cursor),
  });
  response.json(buildPage(messages, range.limit, ({ sequenceNumber }) => ({ sequenceNumber })));
}

export async function updateReadPosition(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { sequenceNumber } = parseInput(sequencePositionSchema, request.body);
  await markConversationRead(request.app.locals, {
    conversationId: id,
    userId: request.user.id,
    sequenceNumber,
  });
  response.sendStatus(204);
}

export async function getUnreadCount(request, response) {
  const { totalUnreadCount } = await countUnreadMessages(request.app.locals.pool, {
    userId: request.user.id,
  });
  response.json({ totalUnreadCount });
}

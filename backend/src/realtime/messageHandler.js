import { messageSchema } from '@chairwell/common/schemas/chatSchemas.js';
import { deliverMessage } from '../services/messageSendService.js';
import { consumeQuota, QUOTAS } from '../services/quotaService.js';
import { ApiError } from '../utils/apiError.js';
import { convertToApiError } from '../utils/convertToApiError.js';
import { parseInput } from '../utils/parseInput.js';
import { authenticateSocket } from './socketSession.js';

// Bounds the memory of one socket. A longer backlog would exceed the quota in any case.
const MAX_BACKLOG_SIZE = QUOTAS.messages.limit;

async function handleMessage(dependencies, socket, payload) {
  const values = parseInput(messageSchema, payload);
  // The event that closes a revoked session's sockets can be lost, so every message is authenticated.
  const user = await authenticateSocket(dependencies, socket);
  await consumeQuota(dependencies, QUOTAS.messages, user.id);
  const { clientId, id, sentAt, sequenceNumber } = await deliverMessage(dependencies, {
    ...values,
    senderId: user.id,
    senderSocketId: socket.id,
  });
  socket.emit('message.ack', { clientId, id, sentAt, sequenceNumber });
}

export function registerMessageHandler(dependencies, socket) {
  let backlog = Promise.resolve();
  let backlogSize = 0;

  function emitError(payload, error) {
    const { status, code, message, fields, details, retryAfterSeconds } = convertToApiError(error);
    if (status >= 500) {
      dependencies.logger.error(error, 'message.send failed');
    }
    const clientId = typeof payload?.clientId === 'string' ? payload.clientId : null;
    socket.emit('error', { code, clientId, status, message, fields, details, retryAfterSeconds });
    if (code === 'invalid_session') {
      socket.disconnect(true);
    }
  }

  socket.on('message.send', (payload) => {
    if (backlogSize >= MAX_BACKLOG_SIZE) {
      const message = `limit of ${MAX_BACKLOG_SIZE} unacknowledged messages exceeded`;
      const retryAfterSeconds = QUOTAS.messages.windowSeconds;
      emitError(payload, new ApiError(429, 'rate_limited', message, { retryAfterSeconds }));
      return;
    }
    backlogSize += 1;
    // A socket's messages are handled one at a time, so they are numbered in the order sent.
    backlog = backlog
      .then(() => handleMessage(dependencies, socket, payload))
      .catch((error) => emitError(payload, error))
      .finally(() => {
        backlogSize -= 1;
      });
  });
}

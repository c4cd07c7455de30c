import { MAX_JSON_BYTES } from '@chairwell/common/limits.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { authenticateToken } from '../services/sessionService.js';
import { convertToApiError } from '../utils/convertToApiError.js';
import { getSessionRoom, getUserRoom } from './eventPublisher.js';

export function createSocketServer({ pool, logger }) {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn(error, 'socket adapter error') }),
  });
}

export function registerSocketHandlers(dependencies, socketServer) {
  socketServer.use(async (socket, next) => {
    try {
      socket.data.user = await authenticateToken(dependencies, socket.handshake.auth.token);
      next();
    } catch (error) {
      const { code, message } = convertToApiError(error);
      // Socket.IO sends a handshake error's `message` and `data` to the client.
      next(Object.assign(new Error(message), { data: { code } }));
    }
  });

  socketServer.on('connection', (socket) => {
    const { id, sessionId } = socket.data.user;
    socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
  });
}

import { MAX_JSON_BYTES } from '@chairwell/common/limits.js';
import { Server } from 'socket.io';
import { getSessionRoom, getUserRoom } from './eventPublisher.js';
import { registerMessageHandler } from './messageHandler.js';
import { createSocketAdapter } from './socketAdapter.js';
import { authenticateHandshake, startSessionCheck } from './socketSession.js';

export function createSocketServer(dependencies) {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: createSocketAdapter(dependencies),
  });
}

export function registerSocketHandlers(dependencies, socketServer) {
  socketServer.use((socket, next) => authenticateHandshake(dependencies, socket, next));

  socketServer.on('connection', (socket) => {
    const { id, sessionId } = socket.data.user;
    socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
    startSessionCheck(dependencies, socket);
    registerMessageHandler(dependencies, socket);
  });
}

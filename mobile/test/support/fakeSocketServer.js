import { once } from 'node:events';
import http from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';

function forwardRequest(apiUrl, request, response) {
  const { method, headers } = request;
  const upstreamRequest = http.request(`${apiUrl}${request.url}`, { method, headers }, (upstreamResponse) => {
    upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
  });
  request.pipe(upstreamRequest).on('error', () => response.destroy());
}

/** Starts a socket server that emits only the events that a test scripts. It forwards REST requests to `apiUrl`. */
export async function startFakeSocketServer(apiUrl) {
  const httpServer = http.createServer((request, response) => forwardRequest(apiUrl, request, response));
  const socketServer = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const receivedPayloads = [];
  const handshakeErrors = [];
  socketServer.use((socket, next) => next(handshakeErrors.shift()));
  socketServer.on('connection', (socket) =>
    socket.on('message.send', (payload) => receivedPayloads.push(payload)),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,

    /** Resolves with the payload of the app's next `message.send`. */
    async receiveMessage() {
      await waitFor(() => expect(receivedPayloads).not.toHaveLength(0));
      return receivedPayloads.shift();
    },

    /** Emits each `[eventName, payload]` to the app, in order. */
    replayEvents(...events) {
      events.forEach(([eventName, payload]) => socketServer.emit(eventName, payload));
    },

    rejectNextHandshake(code) {
      handshakeErrors.push(Object.assign(new Error('handshake rejected'), { data: { code } }));
    },

    dropConnections() {
      socketServer.disconnectSockets(true);
    },

    async stop() {
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}

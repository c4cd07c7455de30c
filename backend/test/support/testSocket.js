import { io } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 10_000;

/** Resolves with a connected socket for `account`, or rejects with the handshake error. */
export function connectSocket({ backend, token }) {
  const socket = io(backend.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Resolves with the payload of the next `eventName` event. Call it before the action that causes the event. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no "${eventName}" event within ${EVENT_TIMEOUT_MS} ms`)),
      EVENT_TIMEOUT_MS,
    );
    socket.once(eventName, (payload) => {
      clearTimeout(timer);
      resolve(payload);
    });
  });
}

import { io } from 'socket.io-client';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Opens a socket for `token`, and reconnects it with backoff until it is closed or the token is refused. */
export function openSocketConnection({ apiUrl, token, onEvent, onUnauthorized }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  // socket.io-client retries a lost transport, but not a rejected handshake or a server-side disconnect.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.onAny(onEvent);
  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    onEvent('connect');
  });
  socket.on('disconnect', () => {
    scheduleRetry();
    onEvent('disconnect');
  });
  socket.on('connect_error', (error) =>
    error.data?.code === 'invalid_session' ? onUnauthorized() : scheduleRetry(),
  );

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.off().offAny().disconnect();
  }

  return { socket, closeSocket };
}

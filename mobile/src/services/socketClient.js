import { io } from 'socket.io-client';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Keeps one socket per session. Listeners are registered here, so they outlive each socket. */
export function createSocketClient({ apiUrl, sessionStore, onUnauthorized }) {
  const subscriptions = new Set();
  let socket = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function dispatchEvent(eventName, payload) {
    for (const subscription of subscriptions) {
      if (subscription.eventName === eventName) {
        subscription.listener(payload);
      }
    }
  }

  // socket.io-client retries a lost transport, but not a rejected handshake or a server-side disconnect.
  function scheduleRetry() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function closeSocket() {
    clearTimeout(retryTimer);
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function replaceSocket() {
    closeSocket();
    const { token } = sessionStore.getState();
    if (!token) {
      return;
    }
    socket = io(apiUrl, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnectionDelay: MIN_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    });
    socket.onAny(dispatchEvent);
    socket.on('connect', () => {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      dispatchEvent('connect');
    });
    socket.on('disconnect', () => {
      scheduleRetry();
      dispatchEvent('disconnect');
    });
    socket.on('connect_error', (error) =>
      error.data?.code === 'invalid_session' ? onUnauthorized() : scheduleRetry(),
    );
  }

  function isConnected() {
    return socket?.connected ?? false;
  }

  return {
    isConnected,

    /** Connects whenever there is a session. Returns a function that stops doing so. */
    startConnection() {
      replaceSocket();
      const unsubscribe = sessionStore.subscribe((state, previousState) => {
        if (state.token !== previousState.token) {
          replaceSocket();
        }
      });
      return () => {
        unsubscribe();
        closeSocket();
      };
    },

    /** Skips the remaining backoff delay. */
    reconnectNow() {
      if (socket?.disconnected) {
        replaceSocket();
      }
    },

    /** Listens for a server event, "connect" or "disconnect". Returns a function that removes the listener. */
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    /** Drops the event while disconnected, so that socket.io-client never buffers it. */
    emitEvent(eventName, payload) {
      if (isConnected()) {
        socket.emit(eventName, payload);
      }
    },
  };
}

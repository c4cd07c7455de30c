import { openSocketConnection } from './socketConnection';

/** Keeps one socket per session. Listeners are registered here, so they outlive each socket. */
export function createSocketClient({ apiUrl, sessionStore, onUnauthorized }) {
  const subscriptions = new Set();
  let connection = null;

  function dispatchEvent(eventName, payload) {
    for (const subscription of subscriptions) {
      if (subscription.eventName === eventName) {
        subscription.listener(payload);
      }
    }
  }

  function closeConnection() {
    connection?.closeSocket();
    connection = null;
  }

  function replaceConnection() {
    closeConnection();
    const { token } = sessionStore.getState();
    if (token) {
      connection = openSocketConnection({ apiUrl, token, onEvent: dispatchEvent, onUnauthorized });
    }
  }

  function isConnected() {
    return connection?.socket.connected ?? false;
  }

  return {
    isConnected,
    replaceConnection,

    /** Connects whenever there is a session. Returns a function that stops doing so. */
    startConnection() {
      replaceConnection();
      const unsubscribe = sessionStore.subscribe((state, previousState) => {
        if (state.token !== previousState.token) {
          replaceConnection();
        }
      });
      return () => {
        unsubscribe();
        closeConnection();
      };
    },

    /** Skips the remaining backoff delay. */
    reconnectNow() {
      if (connection?.socket.disconnected) {
        replaceConnection();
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
        connection.socket.emit(eventName, payload);
      }
    },
  };
}

const notificationsByIdentifier = new Map();
const tapListeners = new Set();

/** Presents local notifications through the browser's Notification API, which some browsers lack. */
export const localNotifications = {
  async registerChannels() {},

  hasPermission: async () => globalThis.Notification?.permission === 'granted',

  async requestPermission() {
    return (await globalThis.Notification?.requestPermission()) === 'granted';
  },

  async presentNotification({ identifier, title, body, target }) {
    if (globalThis.Notification?.permission === 'granted') {
      const notification = new Notification(title, { body, tag: identifier });
      notification.addEventListener('click', () => tapListeners.forEach((listener) => listener(target)));
      notificationsByIdentifier.set(identifier, notification);
    }
  },

  async dismissNotification(identifier) {
    notificationsByIdentifier.get(identifier)?.close();
  },

  async dismissAllNotifications() {
    notificationsByIdentifier.forEach((notification) => notification.close());
  },

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** Simulates the phone's notification tray. Tests call `listPresented` and `tapNotification`. */
export function createLocalNotifications() {
  const notificationsByIdentifier = new Map();
  let tapListener = null;
  let launchTarget = null;

  return {
    registerChannels: jest.fn(async () => {}),
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    presentNotification: jest.fn(async (notification) => {
      notificationsByIdentifier.set(notification.identifier, notification);
    }),
    dismissNotification: async (identifier) => notificationsByIdentifier.delete(identifier),
    dismissAllNotifications: async () => notificationsByIdentifier.clear(),

    addTapListener(listener) {
      tapListener = listener;
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return () => {
        tapListener = null;
      };
    },

    listPresented: () => [...notificationsByIdentifier.values()],

    /** While the app is closed, the tap is delivered at its next launch. */
    tapNotification({ target }) {
      if (tapListener) {
        tapListener(target);
      } else {
        launchTarget = target;
      }
    },
  };
}

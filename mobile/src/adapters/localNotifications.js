import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Without a handler, expo-notifications hides a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function hasPermission() {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
}

export const localNotifications = {
  hasPermission,

  /** Creates or renames the Android channels, each `{ id, name }`. */
  async registerChannels(channels) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Promise.all(
        channels.map(({ id, name }) => Notifications.setNotificationChannelAsync(id, { name, importance })),
      );
    }
  },

  /** Resolves with whether notifications are allowed. The system decides whether to show its prompt. */
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async presentNotification({ identifier, channelId, title, body, target }) {
    if (await hasPermission()) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, data: target, sound: true },
        // A trigger that has only a channel presents the notification immediately.
        trigger: { channelId },
      });
    }
  },

  dismissNotification: (identifier) => Notifications.dismissNotificationAsync(identifier),

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener(target)` for each tap, including one that launched the app. Returns a function that stops. */
  addTapListener(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

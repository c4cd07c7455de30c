export const NOTIFICATION_CATEGORIES = ['applications', 'messages', 'listings', 'alerts'];

/** A `channel` ("device" or "email") is enabled until the user disables it for the `category`. */
export function isChannelEnabled(notificationSettings, category, channel) {
  return notificationSettings[category]?.[channel] ?? true;
}

export const NOTIFICATION_CATEGORIES = ['applications', 'messages', 'listings', 'alerts'];

/** No type is in "messages", because a conversation has its own unread count. */
export const CATEGORIES_BY_NOTIFICATION_TYPE = {
  application_submitted: 'applications',
  application_status_changed: 'applications',
  interview_proposed: 'applications',
  interview_scheduled: 'applications',
  interview_cancelled: 'applications',
  applicants_waiting: 'applications',
  listing_ended: 'applications',
  listing_expiring: 'listings',
  listing_expired: 'listings',
  saved_search_match: 'alerts',
};

/** A `channel` ("device" or "email") is enabled until the user disables it for the `category`. */
export function isChannelEnabled(notificationSettings, category, channel) {
  return notificationSettings[category]?.[channel] ?? true;
}

/** Returns the key of a notification's `title` and `body` in the `inbox` namespace. */
export function getNotificationTextKey({ type, details }) {
  return type === 'application_status_changed' ? `statuses.${details.status}` : `types.${type}`;
}

/** Returns the names in a notification's text. A name is null once its listing is removed or account deleted. */
export function getDisplayedNames(notification, t) {
  const businessName = notification.businessName ?? t('inbox:deletedAccount');
  const proName = notification.proName ?? t('inbox:deletedAccount');
  return {
    businessName,
    proName,
    counterpartName: notification.isOwnListing ? proName : businessName,
    listingTitle: notification.listingTitle ?? t('inbox:removedListing'),
  };
}

import { getDisplayedNames, getNotificationTextKey } from '@chairwell/common/notificationTypes.js';

/** Returns the `{ title, body }` of an inbox notification. */
export function describeNotification(notification, t, { formatDate, formatTime }) {
  const { count, startsAt } = notification.details;
  const textKey = `inbox:${getNotificationTextKey(notification)}`;
  return {
    title: t(`${textKey}.title`),
    body: t(`${textKey}.body`, {
      ...getDisplayedNames(notification, t),
      startsAt: startsAt && `${formatDate(startsAt)}, ${formatTime(startsAt)}`,
      count,
    }),
  };
}

/** Returns the path of the screen that a notification opens. */
export function getNotificationPath({ type, listingId, applicationId }) {
  switch (type) {
    case 'applicants_waiting':
      return '/applicants?status=waiting';
    case 'listing_expiring':
      return `/listings/${listingId}/manage?action=extend`;
    case 'listing_expired':
      return `/listings/${listingId}/manage`;
    case 'saved_search_match':
      return `/listings/${listingId}`;
    default:
      // An application is erased with its professional's account.
      return applicationId ? `/applications/${applicationId}` : '/applicants';
  }
}

import { getNotificationTextKey } from '@chairwell/common/notificationTypes.js';
import { getTranslator } from '../i18n/index.js';

const START_TIME_FORMAT = {
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

function getDisplayedNames(t, { listingTitle, businessName, proName }) {
  return {
    listingTitle: listingTitle ?? t('removedListing'),
    businessName: businessName ?? t('deletedAccount'),
    proName: proName ?? t('deletedAccount'),
  };
}

export function formatNotificationText(notification, locale) {
  const t = getTranslator(locale, 'notifications');
  const { details, timeZone } = notification;
  return t(`inbox:${getNotificationTextKey(notification)}.body`, {
    ...getDisplayedNames(t, notification),
    count: details.count,
    startsAt:
      details.startsAt &&
      new Date(details.startsAt).toLocaleString(locale, { ...START_TIME_FORMAT, timeZone }),
  });
}

export function formatUnreadMessagesText(conversation, locale) {
  const t = getTranslator(locale, 'notifications');
  const { listingTitle, businessName, proName } = getDisplayedNames(t, conversation);
  const senderName = conversation.isFromProfessional ? proName : businessName;
  return t('unreadMessages', { count: conversation.messageCount, senderName, listingTitle });
}

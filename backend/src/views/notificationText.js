import { getDisplayedNames, getNotificationTextKey } from '@chairwell/common/notificationTypes.js';
import { getTranslator } from '../i18n/index.js';

const START_TIME_FORMAT = {
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

export function formatNotificationText(notification, locale) {
  const t = getTranslator(locale, 'notifications');
  const { details, timeZone } = notification;
  return t(`inbox:${getNotificationTextKey(notification)}.body`, {
    ...getDisplayedNames(notification, t),
    count: details.count,
    startsAt:
      details.startsAt &&
      new Date(details.startsAt).toLocaleString(locale, { ...START_TIME_FORMAT, timeZone }),
  });
}

export function formatUnreadMessagesText(conversation, locale) {
  const t = getTranslator(locale, 'notifications');
  return t('unreadMessages', { ...getDisplayedNames(conversation, t), count: conversation.messageCount });
}

import {
  CATEGORIES_BY_NOTIFICATION_TYPE,
  getDisplayedNames,
  getNotificationTextKey,
} from '@chairwell/common/notificationTypes.js';
import { getTranslator } from '../i18n/index.js';

const MAX_ENTRIES_PER_EMAIL = 20;
const START_TIME_FORMAT = {
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

export function buildNotificationEntry(notification, locale) {
  const t = getTranslator(locale, 'inbox');
  const { type, details, timeZone } = notification;
  const textKey = getNotificationTextKey(notification);
  const startsAt =
    details.startsAt && new Date(details.startsAt).toLocaleString(locale, { ...START_TIME_FORMAT, timeZone });
  return {
    ...notification,
    category: CATEGORIES_BY_NOTIFICATION_TYPE[type],
    title: t(`${textKey}.title`),
    text: t(`${textKey}.body`, { ...getDisplayedNames(notification, t), count: details.count, startsAt }),
  };
}

export function buildConversationEntry(conversation, locale) {
  const t = getTranslator(locale, 'notifications');
  const count = conversation.messageCount;
  return {
    ...conversation,
    category: 'messages',
    title: t('unreadMessages.title', { count }),
    text: t('unreadMessages.body', { ...getDisplayedNames(conversation, t), count }),
  };
}

/** Returns the `sendEmail` options for a digest. */
export function buildDigestEmail(config, { recipient, digestName, entries, unsubscribeUrl }) {
  const t = getTranslator(recipient.locale, 'notifications');
  const omittedCount = entries.length - MAX_ENTRIES_PER_EMAIL;
  return {
    to: recipient.email,
    locale: recipient.locale,
    subject: t(`subjects.${digestName}`, { count: entries.length }),
    sections: [
      ...entries.slice(0, MAX_ENTRIES_PER_EMAIL),
      {
        text: omittedCount > 0 ? t('openAppForMore', { omittedCount }) : t('openApp.action'),
        url: `${config.publicUrl}/open`,
      },
    ],
    footerLinks: [{ text: t('unsubscribe.action'), url: unsubscribeUrl }],
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

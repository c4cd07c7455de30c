import {
  CATEGORIES_BY_NOTIFICATION_TYPE,
  NOTIFICATION_CATEGORIES,
} from '@chairwell/common/notificationTypes.js';
import { createFormatters } from '../utils/formatters';
import { describeNotification, getNotificationPath } from '../utils/notificationContent';
import { createNotificationPresenter } from './notificationPresenter';

/** Raises local notifications for inbox rows and messages, from socket events and from the background fetch. */
export function createNotificationService(coreServices) {
  const { adapters, api, i18n, sessionStore, socketClient } = coreServices;
  const { presentEvent, ...presenter } = createNotificationPresenter(coreServices);
  const { t } = i18n;

  function presentInboxNotification(notification) {
    const { id, type, userId } = notification;
    return presentEvent({
      ...describeNotification(notification, t, createFormatters({ t, languageTag: i18n.language })),
      eventId: id,
      category: CATEGORIES_BY_NOTIFICATION_TYPE[type],
      target: { userId, path: getNotificationPath(notification), notificationId: id },
      listPathname: '/notifications',
    });
  }

  function presentLastMessage(userId, { id, counterpart, lastMessage }) {
    return presentEvent({
      title: counterpart.name ?? t('common:deletedAccount'),
      body: lastMessage.body || t('notifications:photoMessage'),
      eventId: lastMessage.id,
      category: 'messages',
      target: { userId, path: `/conversations/${id}` },
      listPathname: '/messages',
    });
  }

  function presentUnreadConversations(userId, conversations) {
    const unreadConversations = conversations.filter(
      ({ unreadCount, lastMessage }) =>
        unreadCount > 0 && lastMessage.senderId !== userId && !lastMessage.removedAt,
    );
    return Promise.all(unreadConversations.map((conversation) => presentLastMessage(userId, conversation)));
  }

  async function handleNewMessage({ conversationId, senderId }) {
    const { user } = sessionStore.getState();
    if (senderId !== user.id) {
      await presentUnreadConversations(user.id, [await api.get(`/conversations/${conversationId}`)]);
    }
  }

  /** Presents the unread notifications and messages that no socket event delivered. */
  async function presentMissedEvents() {
    const { user } = sessionStore.getState();
    if (!user) {
      return;
    }
    const [notifications, conversations] = await Promise.all([
      api.get('/notifications'),
      api.get('/conversations'),
    ]);
    // Oldest first, so that the latest notification for a screen is the one that remains.
    for (const notification of notifications.items.filter(({ readAt }) => !readAt).reverse()) {
      await presentInboxNotification(notification);
    }
    await presentUnreadConversations(user.id, conversations.items);
  }

  function registerChannels() {
    return adapters.localNotifications.registerChannels(
      NOTIFICATION_CATEGORIES.map((id) => ({ id, name: t(`notifications:channels.${id}`) })),
    );
  }

  /** Returns a function that stops the service. */
  function startService() {
    registerChannels();
    i18n.on('languageChanged', registerChannels);
    const stopFunctions = [
      () => i18n.off('languageChanged', registerChannels),
      socketClient.addListener('notification.new', presentInboxNotification),
      // If the request fails, the message stays unhandled and the next background fetch presents it.
      socketClient.addListener('message.new', (message) => handleNewMessage(message).catch(() => {})),
    ];
    return () => stopFunctions.forEach((stopListening) => stopListening());
  }

  return {
    ...presenter,
    presentMissedEvents,
    hasPermission: adapters.localNotifications.hasPermission,
    requestPermission: adapters.localNotifications.requestPermission,
    startService,
  };
}

import { createMessageDraftStore } from '../stores/chatStores';
import { createChatCache } from './chatCache';
import { createMessageQueue } from './messageQueue';
import { invalidateResources } from './queryCache';

/** Connects the message queue and the socket's events to the cached conversations. */
export function createChatService(services) {
  const { queryClient, sessionService, sessionStore, socketClient } = services;
  const chatCache = createChatCache(queryClient);
  const draftStore = sessionService.registerAccountStore(createMessageDraftStore());
  const { startSending, ...messageQueue } = createMessageQueue(services, {
    onSent: handleSent,
    onFailed: handleFailed,
  });

  function handleSent({ conversationId, body, mediaId }, acknowledgement) {
    const senderId = sessionStore.getState().user.id;
    chatCache.storeMessage({ ...acknowledgement, conversationId, senderId, body, mediaId });
  }

  // The usual causes, a block and a deleted or suspended account, also change the conversation.
  function handleFailed() {
    invalidateResources(queryClient, ['conversations']);
  }

  /** Returns a function that stops the service. */
  function startService() {
    const stopFunctions = [
      startSending(),
      socketClient.addListener('message.new', chatCache.storeMessage),
      socketClient.addListener('message.removed', chatCache.storeMessage),
      socketClient.addListener('unread.update', chatCache.storeUnreadCounts),
      socketClient.addListener('conversation.read', chatCache.storeReadReceipt),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { ...messageQueue, draftStore, findCachedConversation: chatCache.findConversation, startService };
}

import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createMessageDraftStore, createMessageQueueStore } from '../stores/chatStores';
import { createChatCache } from './chatCache';
import { createMessageSender } from './messageSender';
import { invalidateResources } from './queryCache';

/** Connects the message queue and the cached conversations to the socket. */
export function createChatService(services) {
  const { adapters, queryClient, sessionService, sessionStore, socketClient } = services;
  const chatCache = createChatCache(queryClient);
  const draftStore = sessionService.registerAccountStore(createMessageDraftStore());
  const queueStore = sessionService.registerAccountStore(createMessageQueueStore());
  const { appendMessage, updateMessage, removeMessage } = queueStore.getState();
  const sender = createMessageSender({ ...services, queueStore, onSent: handleSent, onFailed: handleFailed });
  sessionService.registerAccountData({ clear: sender.abortSending });

  function handleSent(message, acknowledgement) {
    const { conversationId, body, mediaId } = message;
    const senderId = sessionStore.getState().user.id;
    chatCache.storeMessage({ ...acknowledgement, conversationId, senderId, body, mediaId });
    dequeueMessage(message);
  }

  function handleFailed({ clientId }, { code, details, retryAfterSeconds }) {
    updateMessage(clientId, { error: { code, details, retryAfterSeconds } });
    // The usual causes, a block and a deleted account, also change the conversation.
    invalidateResources(queryClient, ['conversations']);
  }

  function enqueueMessage({ conversationId, body = '', photoFile }) {
    appendMessage({
      clientId: randomUUID(),
      conversationId,
      body,
      photoFile,
      queuedAt: new Date().toISOString(),
    });
    sender.resumeSending();
  }

  async function enqueuePhotos(conversationId, files) {
    for (const file of files) {
      // The picker's file is in the cache directory, which the system can purge before the upload.
      const uri = await adapters.files.copyToDocuments(file.uri);
      enqueueMessage({ conversationId, photoFile: { ...file, uri } });
    }
  }

  function retryMessage({ clientId }) {
    // The server deletes an upload that no message refers to, so the photo is uploaded again.
    updateMessage(clientId, { error: undefined, mediaId: undefined });
    sender.resumeSending();
  }

  async function dequeueMessage({ clientId, photoFile }) {
    await removeMessage(clientId);
    if (photoFile) {
      await adapters.files.deleteFile(photoFile.uri);
    }
  }

  function startService() {
    const stopFunctions = [
      socketClient.addListener('connect', sender.resumeSending),
      socketClient.addListener('message.new', chatCache.storeMessage),
      socketClient.addListener('message.removed', chatCache.storeMessage),
      socketClient.addListener('unread.update', chatCache.storeUnreadCounts),
      socketClient.addListener('conversation.read', chatCache.storeReadReceipt),
      onlineManager.subscribe(sender.resumeSending),
      sender.abortSending,
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return {
    draftStore,
    queueStore,
    findCachedConversation: chatCache.findConversation,
    enqueueMessage,
    enqueuePhotos,
    retryMessage,
    dequeueMessage,
    startService,
  };
}

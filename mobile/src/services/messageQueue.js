import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createMessageQueueStore } from '../stores/chatStores';
import { createMessageSender } from './messageSender';

/** Stores each outgoing message and its photo until the server acknowledges it. */
export function createMessageQueue(services, { onSent, onFailed }) {
  const { adapters, sessionService, socketClient } = services;
  const queueStore = sessionService.registerAccountStore(createMessageQueueStore());
  const { appendMessage, updateMessage, removeMessage } = queueStore.getState();
  const sender = createMessageSender({ ...services, queueStore, onSent: handleSent, onFailed: handleFailed });
  sessionService.registerAccountData({ clear: sender.abortSending });

  function handleSent(message, acknowledgement) {
    onSent(message, acknowledgement);
    dequeueMessage(message);
  }

  function handleFailed({ clientId }, { code, details, retryAfterSeconds }) {
    updateMessage(clientId, { error: { code, details, retryAfterSeconds } });
    onFailed();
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

  // An iOS app update moves the document directory, which invalidates the stored URIs.
  function resolvePhotoUris() {
    for (const { clientId, photoFile } of queueStore.getState().messages) {
      if (photoFile) {
        const uri = adapters.files.resolveDocumentUri(photoFile.uri);
        updateMessage(clientId, { photoFile: { ...photoFile, uri } });
      }
    }
  }

  /** Returns a function that stops sending. */
  function startSending() {
    resolvePhotoUris();
    const stopFunctions = [
      socketClient.addListener('connect', sender.resumeSending),
      onlineManager.subscribe(sender.resumeSending),
      sender.abortSending,
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { queueStore, enqueueMessage, enqueuePhotos, retryMessage, dequeueMessage, startSending };
}

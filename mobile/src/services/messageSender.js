import { onlineManager } from '@tanstack/react-query';
import { getRetryDelayMs } from '../utils/messageRetry';
import { emitMessage } from './messageTransport';

/** Sends the queued messages one at a time, which keeps their order. */
export function createMessageSender({ socketClient, mediaService, queueStore, onSent, onFailed }) {
  const { updateMessage } = queueStore.getState();
  let activeAttempt = null;
  let attemptCount = 0;
  let retryTimer = null;

  function findMessage(predicate) {
    return queueStore.getState().messages.find(predicate);
  }

  /** Performs the next step for `message`: the upload of its photo, or else the send. */
  async function advanceMessage(message, signal) {
    const { clientId, conversationId, body, photoFile, mediaId } = message;
    if (photoFile && !mediaId) {
      const mediaItem = await mediaService.uploadFile({
        id: clientId,
        kind: 'chat',
        file: photoFile,
        signal,
      });
      updateMessage(clientId, { mediaId: mediaItem.id });
    } else {
      onSent(message, await emitMessage(socketClient, { clientId, conversationId, body, mediaId }, signal));
    }
  }

  function handleFailure(message, error) {
    const retryDelayMs = getRetryDelayMs({ message, error, attemptCount });
    if (retryDelayMs === null) {
      onFailed(message, error);
      resumeSending();
    } else {
      retryTimer = setTimeout(sendNextMessage, retryDelayMs);
    }
  }

  async function sendNextMessage() {
    const message = findMessage(({ error }) => !error);
    if (!message || activeAttempt || !socketClient.isConnected() || !onlineManager.isOnline()) {
      return;
    }
    activeAttempt = new AbortController();
    attemptCount += 1;
    const { signal } = activeAttempt;
    const error = await advanceMessage(message, signal).catch((reason) => reason);
    if (signal.aborted) {
      return;
    }
    activeAttempt = null;
    if (error) {
      handleFailure(message, error);
    } else {
      resumeSending();
    }
  }

  /** Resets the backoff, and sends the next message unless one is in flight. */
  function resumeSending() {
    clearTimeout(retryTimer);
    attemptCount = 0;
    sendNextMessage();
  }

  function abortSending() {
    clearTimeout(retryTimer);
    activeAttempt?.abort();
    activeAttempt = null;
  }

  return { resumeSending, abortSending };
}

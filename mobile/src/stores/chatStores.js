import { createPersistedStore } from './createPersistedStore';

/**
 * Holds unacknowledged messages, oldest first: `{ clientId, conversationId, body, photoFile?, mediaId?,
 * queuedAt, error? }`. `mediaId` is set once `photoFile` is uploaded, and `error` after a permanent failure.
 */
export function createMessageQueueStore() {
  return createPersistedStore('messageQueue', (set) => ({
    messages: [],
    appendMessage: (message) => set(({ messages }) => ({ messages: [...messages, message] })),
    updateMessage: (clientId, changes) =>
      set(({ messages }) => ({
        messages: messages.map((message) =>
          message.clientId === clientId ? { ...message, ...changes } : message,
        ),
      })),
    removeMessage: (clientId) =>
      set(({ messages }) => ({ messages: messages.filter((message) => message.clientId !== clientId) })),
  }));
}

/** Holds the composer's unsent text by conversation id. */
export function createMessageDraftStore() {
  return createPersistedStore('messageDrafts', (set) => ({
    drafts: {},
    // JSON omits undefined, so an empty draft takes no storage.
    setDraft: (conversationId, text) =>
      set(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text || undefined } })),
  }));
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';

/** Returns the conversation's pending and failed messages, oldest first. */
export function useQueuedMessages(conversationId) {
  const { queueStore } = useServices().chatService;
  return useStore(
    queueStore,
    useShallow(({ messages }) => messages.filter((message) => message.conversationId === conversationId)),
  );
}

/** Returns `[text, setText]` for the composer. The text survives leaving the screen and a restart. */
export function useMessageDraft(conversationId) {
  const { drafts, setDraft } = useStore(useServices().chatService.draftStore);
  return [drafts[conversationId] ?? '', (text) => setDraft(conversationId, text)];
}

import { useServices } from '../context/ServicesContext';
import { chatQueryKeys } from '../services/chatCache';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';

// Socket events update a conversation within its page, so the order is restored here.
function sortConversations({ pages }) {
  return pages
    .flatMap((page) => page.items)
    .sort((first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt));
}

export function useConversations() {
  return usePagedQuery('conversations', '/conversations', {
    queryKey: chatQueryKeys.list,
    select: sortConversations,
  });
}

export function useConversation(conversationId) {
  const { chatService } = useServices();
  return useApiQuery('conversations', `/conversations/${conversationId}`, {
    queryKey: chatQueryKeys.getDetailKey(conversationId),
    initialData: () => chatService.findCachedConversation(({ id }) => id === conversationId),
  });
}

export function useUnreadMessageCount() {
  const { data } = useApiQuery('conversations', '/conversations/unread-count', {
    queryKey: chatQueryKeys.unreadCount,
  });
  return data?.totalUnreadCount ?? 0;
}

/** Resolves with the conversation for `{ listingId, proId }`. A cached one needs no request, so it opens offline. */
export function useConversationStart() {
  const { chatService, queryClient } = useServices();
  return useApiMutation(async (api, { listingId, proId }) => {
    const cachedConversation = chatService.findCachedConversation(
      (conversation) => conversation.listingId === listingId && conversation.proId === proId,
    );
    if (cachedConversation) {
      return cachedConversation;
    }
    const conversation = await api.post('/conversations', { listingId, proId });
    queryClient.setQueryData(chatQueryKeys.getDetailKey(conversation.id), conversation);
    queryClient.invalidateQueries({ queryKey: chatQueryKeys.list });
    return conversation;
  });
}

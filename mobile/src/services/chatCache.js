import { mergeMessages } from '../utils/messageHistory';

/** Only this many messages of a conversation are cached, because the persisted cache is capped in size. */
export const MESSAGE_PAGE_SIZE = 30;

const LIST_KEY = ['conversations', 'list'];
const UNREAD_COUNT_KEY = ['conversations', 'unreadCount'];

export const chatQueryKeys = {
  list: LIST_KEY,
  unreadCount: UNREAD_COUNT_KEY,
  getDetailKey: (conversationId) => ['conversations', 'detail', conversationId],
  getMessagesKey: (conversationId) => ['conversations', 'messages', conversationId],
};

/** Applies socket events to the cached chat queries, so that most events need no request. */
export function createChatCache(queryClient) {
  // Always stale, so that opening a screen or returning to the foreground catches up on missed events.
  queryClient.setQueryDefaults(['conversations'], { staleTime: 0 });

  function updateQuery(queryKey, updateData, { needsRefetch = false } = {}) {
    // A response in flight may predate the event, and would overwrite it.
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    queryClient.setQueryData(queryKey, updateData);
    if (isFetching || needsRefetch) {
      queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
    }
  }

  function findConversation(predicate) {
    return queryClient
      .getQueryData(LIST_KEY)
      ?.pages.flatMap((page) => page.items)
      .find(predicate);
  }

  function updateConversation(conversationId, getChanges) {
    function applyChanges(conversation) {
      return conversation?.id === conversationId
        ? { ...conversation, ...getChanges(conversation) }
        : conversation;
    }

    function updatePage(page) {
      return { ...page, items: page.items.map(applyChanges) };
    }

    updateQuery(chatQueryKeys.getDetailKey(conversationId), applyChanges);
    updateQuery(LIST_KEY, (list) => list && { ...list, pages: list.pages.map(updatePage) }, {
      needsRefetch: !findConversation(({ id }) => id === conversationId),
    });
  }

  function getRecentMessages(conversationId) {
    return queryClient.getQueryData(chatQueryKeys.getMessagesKey(conversationId)) ?? [];
  }

  function storeMessage(message) {
    const { conversationId, sequenceNumber, sentAt } = message;
    const recentMessages = getRecentMessages(conversationId);
    const hasSequenceGap = sequenceNumber > (recentMessages[0]?.sequenceNumber ?? 0) + 1;
    updateQuery(
      chatQueryKeys.getMessagesKey(conversationId),
      () => mergeMessages(recentMessages, [message]).slice(0, MESSAGE_PAGE_SIZE),
      { needsRefetch: hasSequenceGap },
    );
    updateConversation(conversationId, ({ lastMessage }) =>
      lastMessage?.sequenceNumber > sequenceNumber ? {} : { lastMessage: message, lastActivityAt: sentAt },
    );
  }

  function storeUnreadCounts({ conversationId, unreadCount, totalUnreadCount }) {
    updateQuery(UNREAD_COUNT_KEY, () => ({ totalUnreadCount }));
    updateConversation(conversationId, () => ({ unreadCount }));
  }

  function storeReadReceipt({ conversationId, sequenceNumber }) {
    updateConversation(conversationId, ({ counterpartReadSequenceNumber }) => ({
      counterpartReadSequenceNumber: Math.max(counterpartReadSequenceNumber, sequenceNumber),
    }));
  }

  return { findConversation, storeMessage, storeReadReceipt, storeUnreadCounts };
}

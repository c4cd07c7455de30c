import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { chatQueryKeys, MESSAGE_PAGE_SIZE } from '../services/chatCache';
import { appendOlderMessages } from '../utils/messageHistory';
import { useApiMutation } from './useApi';

async function fetchMessages(api, conversationId, { beforeSequenceNumber, signal }) {
  const params = { limit: MESSAGE_PAGE_SIZE, beforeSequenceNumber };
  const page = await api.get(`/conversations/${conversationId}/messages`, { params, signal });
  return page.items;
}

/** Returns the loaded `messages`, newest first. Only the newest page is cached; the rest is component state. */
export function useMessageHistory(conversationId) {
  const { api } = useServices();
  const recentQuery = useQuery({
    queryKey: chatQueryKeys.getMessagesKey(conversationId),
    queryFn: ({ signal }) => fetchMessages(api, conversationId, { signal }),
  });
  const [messages, setMessages] = useState([]);
  const [appliedData, setAppliedData] = useState();

  if (recentQuery.data && recentQuery.data !== appliedData) {
    setAppliedData(recentQuery.data);
    setMessages(appendOlderMessages(recentQuery.data, messages));
  }

  const olderPageRequest = useApiMutation(async (client, beforeSequenceNumber) => {
    const olderMessages = await fetchMessages(client, conversationId, { beforeSequenceNumber });
    setMessages((currentMessages) => appendOlderMessages(currentMessages, olderMessages));
  });
  const oldestSequenceNumber = messages.at(-1)?.sequenceNumber;
  const hasOlderMessages = oldestSequenceNumber > 1;

  function loadOlderMessages({ onError } = {}) {
    if (hasOlderMessages && !olderPageRequest.isPending) {
      olderPageRequest.mutate(oldestSequenceNumber, { onError });
    }
  }

  return {
    messages,
    recentQuery,
    hasOlderMessages,
    isLoadingOlder: olderPageRequest.isPending,
    loadOlderMessages,
  };
}

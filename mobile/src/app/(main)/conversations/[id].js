import { useLocalSearchParams } from 'expo-router';
import { ConversationBody } from '../../../components/chat/ConversationBody';
import { ConversationFallback } from '../../../components/chat/ConversationFallback';
import { ConversationHeader } from '../../../components/chat/ConversationHeader';
import { Screen } from '../../../components/ui/Screen';
import { useConversation } from '../../../hooks/useConversations';

export default function ConversationScreen() {
  const { id } = useLocalSearchParams();
  const conversationQuery = useConversation(id);
  const { data: conversation, error } = conversationQuery;

  // A 404 also hides a cached conversation, because a block has ended access to it.
  if (!conversation || error?.status === 404) {
    return <ConversationFallback conversationId={id} query={conversationQuery} />;
  }
  return (
    <Screen header={<ConversationHeader conversation={conversation} />}>
      <ConversationBody key={id} conversation={conversation} />
    </Screen>
  );
}

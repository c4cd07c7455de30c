import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMessageHistory } from '../../hooks/useMessageHistory';
import { useQueuedMessages } from '../../hooks/useMessageQueue';
import { useReadReceipt } from '../../hooks/useReadReceipt';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { buildMessageRows } from '../../utils/messageRows';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { RefetchErrorBanner } from '../ui/RefetchErrorBanner';
import { MessageList } from './MessageList';

export function MessageHistory({ conversation }) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const history = useMessageHistory(conversation.id);
  const queuedMessages = useQueuedMessages(conversation.id);
  useReadReceipt(conversation, history);
  const rows = buildMessageRows({
    messages: history.messages,
    queuedMessages,
    userId: user?.id,
    counterpartReadSequenceNumber: conversation.counterpartReadSequenceNumber,
  });

  if (rows.length > 0) {
    return (
      <>
        <RefetchErrorBanner query={history.recentQuery} />
        <MessageList rows={rows} history={history} counterpartName={conversation.counterpart.name} />
      </>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {conversation.lastMessage ? (
        <QueryFallback query={history.recentQuery} />
      ) : (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('conversation.emptyTitle')}
          message={t(`conversation.emptyMessage.${conversation.role}`)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.lg },
});

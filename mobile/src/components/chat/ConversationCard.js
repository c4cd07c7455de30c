import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQueuedMessages } from '../../hooks/useMessageQueue';
import { useRelativeDates } from '../../hooks/useRelativeDates';
import { useSession } from '../../hooks/useSession';
import { getMessageText, getQueueStatus } from '../../utils/messageRows';
import { Avatar } from '../media/Avatar';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function usePreview({ id, lastMessage, unreadCount }) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const queuedMessage = useQueuedMessages(id).at(-1);
  if (queuedMessage && unreadCount === 0) {
    const text = t(`list.${getQueueStatus(queuedMessage)}Preview`, {
      text: getMessageText(t, queuedMessage),
    });
    return { text, color: queuedMessage.error ? 'error' : 'onSurfaceVariant' };
  }
  const text = lastMessage ? getMessageText(t, lastMessage) : t('list.emptyTitle');
  return {
    text: lastMessage?.senderId === user?.id ? t('list.ownPreview', { text }) : text,
    color: unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant',
  };
}

export function ConversationCard({ conversation }) {
  const { t } = useTranslation('chat');
  const { formatTimeOrDay } = useRelativeDates();
  const preview = usePreview(conversation);
  const { id, counterpart, listing, lastActivityAt, unreadCount } = conversation;
  const name = counterpart.name ?? t('common:deletedAccount');
  const title = listing.title ?? t('common:removedListing');
  const time = formatTimeOrDay(lastActivityAt);
  const unreadText = unreadCount > 0 && t('unreadCount', { count: unreadCount });

  return (
    <Card
      aria-label={[name, unreadText, title, preview.text, time].filter(Boolean).join(', ')}
      onPress={() => router.push(`/conversations/${id}`)}
      style={styles.card}
    >
      <Avatar mediaId={counterpart.avatarMediaId} name={counterpart.name} size={52} />
      <Column gap="xxs" isFlexible>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.flexibleText}>
            {name}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? 'accent' : 'onSurfaceVariant'}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {title}
        </Text>
        <Row>
          <Text
            variant={unreadCount > 0 ? 'label' : 'footnote'}
            color={preview.color}
            numberOfLines={1}
            style={styles.flexibleText}
          >
            {preview.text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  flexibleText: { flex: 1 },
});

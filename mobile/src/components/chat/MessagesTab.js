import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConversations } from '../../hooks/useConversations';
import { useDisplayedEvents } from '../../hooks/useNotifications';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { ConversationCard } from './ConversationCard';

const EMPTY_ACTION_PATHS = { pro: '/home', owner: '/applicants' };

export function MessagesTab({ userRole }) {
  const { t } = useTranslation('chat');
  const conversationsQuery = useConversations();
  const unreadConversations = conversationsQuery.data?.filter(({ unreadCount }) => unreadCount > 0);
  useDisplayedEvents(unreadConversations?.map(({ lastMessage }) => lastMessage?.id));
  return (
    <Screen header={<Header title={t('common:tabs.messages')} hasBackButton={false} />}>
      <PagedList
        query={conversationsQuery}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('list.emptyTitle')}
            message={t(`list.emptyMessage.${userRole}`)}
            actionLabel={t(`list.emptyAction.${userRole}`)}
            onAction={() => router.navigate(EMPTY_ACTION_PATHS[userRole])}
          />
        }
      />
    </Screen>
  );
}

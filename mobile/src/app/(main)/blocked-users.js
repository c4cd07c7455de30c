import { useTranslation } from 'react-i18next';
import { BlockedUserCard } from '../../components/chat/BlockedUserCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useBlocks } from '../../hooks/useBlocks';
import { useIsOnline } from '../../hooks/useIsOnline';

export default function BlockedUsersScreen() {
  const { t } = useTranslation('chat');
  const blocksQuery = useBlocks();
  const isOnline = useIsOnline();
  return (
    <Screen header={<Header title={t('blockedUsers.title')} />}>
      <PagedList
        query={blocksQuery}
        keyExtractor={(block) => block.blockedId}
        header={isOnline ? null : <Notice message={t('blockedUsers.offline')} />}
        renderItem={(block) => <BlockedUserCard block={block} disabled={!isOnline} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('blockedUsers.emptyTitle')}
            message={t('blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { SuspendedUserCard } from '../../../components/moderation/SuspendedUserCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { useSuspendedUsers } from '../../../hooks/useModeration';

export default function SuspendedAccountsScreen() {
  const { t } = useTranslation('moderation');
  const usersQuery = useSuspendedUsers();
  return (
    <Screen header={<Header title={t('suspensions.title')} />}>
      <PagedList
        query={usersQuery}
        renderItem={(user) => <SuspendedUserCard user={user} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('suspensions.emptyTitle')}
            message={t('suspensions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

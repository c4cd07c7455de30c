import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SentApplicationCard } from '../../../components/application/SentApplicationCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../context/ServicesContext';
import { useApplications } from '../../../hooks/useApplications';

export default function MyApplicationsScreen() {
  const { t } = useTranslation('applications');
  const { searchStore } = useServices();
  const query = useApplications();

  function handleBrowseJobs() {
    searchStore.setState({ kind: 'job' });
    router.navigate('/home');
  }

  // The server orders the list by status, so a group starts wherever the status changes.
  function renderApplication(application, index) {
    return (
      <Column gap="sm">
        {application.status !== query.data[index - 1]?.status && (
          <Text variant="bodyStrong" color="onSurfaceVariant" role="heading">
            {t(`status.${application.status}`)}
          </Text>
        )}
        <SentApplicationCard application={application} />
      </Column>
    );
  }

  return (
    <Screen header={<Header title={t('sent.title')} hasBackButton={false} />}>
      <PagedList
        query={query}
        renderItem={renderApplication}
        emptyState={
          <EmptyState
            icon="paper-plane-outline"
            title={t('sent.empty.title')}
            message={t('sent.empty.message')}
            actionLabel={t('sent.empty.action')}
            onAction={handleBrowseJobs}
          />
        }
      />
    </Screen>
  );
}

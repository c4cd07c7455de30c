import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../../components/notification/NotificationBell';
import { DashboardHeader } from '../../../components/posting/DashboardHeader';
import { PostingCard } from '../../../components/posting/PostingCard';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { useOwnListings } from '../../../hooks/usePostings';

export default function DashboardScreen() {
  const { t } = useTranslation('posting', { keyPrefix: 'dashboard' });
  const [filter, setFilter] = useState('all');
  const isFiltered = filter !== 'all';
  const listingsQuery = useOwnListings(isFiltered ? filter : undefined);
  const hasNoListings = !isFiltered && listingsQuery.data?.length === 0;

  function handleNewPosting() {
    setFilter('all');
    router.push('/listings/new');
  }

  const header = (
    <DashboardHeader filter={filter} onFilterChange={setFilter} onNewPosting={handleNewPosting} />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      actionLabel={t('noMatches.action')}
      onAction={() => setFilter('all')}
    />
  ) : (
    <EmptyState
      icon="megaphone-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('newPosting')}
      onAction={handleNewPosting}
    />
  );

  return (
    <Screen header={<Header title={t('title')} hasBackButton={false} actions={<NotificationBell />} />}>
      <PagedList
        query={listingsQuery}
        header={hasNoListings ? null : header}
        emptyState={emptyState}
        renderItem={(listing) => (
          <PostingCard listing={listing} onPress={() => router.push(`/listings/${listing.id}/manage`)} />
        )}
      />
    </Screen>
  );
}

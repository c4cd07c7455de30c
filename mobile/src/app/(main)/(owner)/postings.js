import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../../components/notification/NotificationBell';
import { DashboardTiles } from '../../../components/posting/DashboardTiles';
import { PostingCard } from '../../../components/posting/PostingCard';
import { PostingStatusFilter } from '../../../components/posting/PostingStatusFilter';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Column } from '../../../components/ui/Layout';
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
    <Column gap="md">
      <DashboardTiles onShowActive={() => setFilter('active')} />
      <Button icon="add" label={t('newPosting')} onPress={handleNewPosting} />
      <PostingStatusFilter value={filter} onChange={setFilter} />
    </Column>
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

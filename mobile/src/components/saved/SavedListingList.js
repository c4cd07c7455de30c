import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSavedListings } from '../../hooks/useSavedListings';
import { CompareButton } from '../earnings/CompareButton';
import { ListingCard } from '../listing/ListingCard';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';

export function SavedListingList() {
  const { t } = useTranslation('saved');
  const query = useSavedListings();
  return (
    <PagedList
      query={query}
      renderItem={(listing) => <ListingCard listing={listing} />}
      header={query.data?.length > 1 ? <CompareButton query={query} /> : null}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('listings.emptyTitle')}
          message={t('listings.emptyMessage')}
          actionLabel={t('browse')}
          onAction={() => router.navigate('/home')}
        />
      }
    />
  );
}

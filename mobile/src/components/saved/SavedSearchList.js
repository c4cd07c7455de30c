import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSavedSearches } from '../../hooks/useSavedSearches';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SavedSearchCard } from './SavedSearchCard';

export function SavedSearchList() {
  const { t } = useTranslation('saved');
  const query = useSavedSearches();
  return (
    <PagedList
      query={query}
      renderItem={(savedSearch) => <SavedSearchCard savedSearch={savedSearch} />}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title={t('searches.emptyTitle')}
          message={t('searches.emptyMessage')}
          actionLabel={t('browse')}
          onAction={() => router.navigate('/home')}
        />
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows why `query` has no data: the entity is gone, the phone is offline, the request failed, or it is loading. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actionLabel={t('notFound.action')}
        onAction={navigateBack}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState icon="cloud-offline-outline" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed')}
        message={translateError(t, query.error)}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return <Skeleton />;
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MapNotice } from './MapNotice';

/** Explains why the map shows no pins, outdated pins or not all of them. */
export function PinsStatus({ query, kind }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { data, isError, isFetching, isPaused } = query;

  if (isPaused && !data) {
    return <MapNotice icon="cloud-offline-outline" message={t('offline')} />;
  }
  if (isError && !isFetching && !isPaused) {
    return (
      <MapNotice icon="refresh" tone="warning" message={t('loadFailed')} onPress={() => query.refetch()} />
    );
  }
  if (!data) {
    return <ActivityIndicator color={colors.accent} aria-label={t('common:loading')} />;
  }
  if (data.items.length === 0) {
    return <MapNotice icon="search-outline" message={t(`empty.${kind}`)} />;
  }
  return data.isCapped && <MapNotice message={t('capped', { listingCount: data.items.length })} />;
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, shadows } from '../../theme';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** Explains why the map shows no pins, outdated pins or not all of them. */
export function PinsStatus({ query, kind }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { data, isError, isFetching, isPaused } = query;

  if (isPaused && !data) {
    return <Notice icon="cloud-offline-outline" message={t('offline')} style={styles.notice} />;
  }
  if (isError && !isFetching && !isPaused) {
    return (
      <Touchable onPress={() => query.refetch()}>
        <Notice icon="refresh" tone="warning" message={t('loadFailed')} style={styles.notice} />
      </Touchable>
    );
  }
  if (!data) {
    return <ActivityIndicator color={colors.accent} aria-label={t('common:loading')} />;
  }
  if (data.items.length === 0) {
    return <Notice icon="search-outline" message={t(`empty.${kind}`)} style={styles.notice} />;
  }
  return (
    data.isCapped && (
      <Notice message={t('capped', { listingCount: data.items.length })} style={styles.notice} />
    )
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, boxShadow: shadows.lg },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** A one-line QueryFallback for a list inside a form. Renders nothing once `query` has data. */
export function InlineQueryFallback({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.data) {
    return null;
  }
  if (query.isPaused) {
    return <Notice icon="cloud-offline-outline" message={t('offline.message')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Touchable onPress={() => query.refetch()}>
        <Notice icon="refresh" tone="warning" message={t('refetchFailed')} />
      </Touchable>
    );
  }
  return <ActivityIndicator aria-label={t('loading')} color={colors.accent} />;
}

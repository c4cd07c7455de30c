import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

/** Offers a retry when `query` shows cached data because its last request failed. */
export function RefetchErrorBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError || query.data === undefined) {
    return null;
  }
  return (
    <Touchable disabled={query.isFetching} onPress={() => query.refetch()}>
      <Notice icon="refresh" tone="warning" message={t('refetchFailed')} style={styles.banner} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: 0 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      aria-live="polite"
      icon="cloud-offline-outline"
      tone="warning"
      message={t('offline.banner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: 0 },
});

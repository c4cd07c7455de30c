import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, spacing } from '../../theme';
import { Notice } from './Notice';

const TOAST_ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
function renderToast({ type, text1, isVisible }) {
  return (
    <Notice
      aria-hidden={!isVisible}
      tone={type}
      icon={TOAST_ICONS[type]}
      message={text1}
      style={styles.toast}
    />
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', padding: spacing.lg, boxShadow: shadows.lg },
});

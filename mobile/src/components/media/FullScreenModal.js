import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../context/ThemeContext';
import { colorSchemes } from '../../theme';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { ToastHost } from '../ui/ToastHost';

const DARK_THEME = { colors: colorSchemes.dark, colorScheme: 'dark' };

/** The frame of the camera and the viewers, which is dark in both themes and open while it is mounted. */
export function FullScreenModal({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeContext value={DARK_THEME}>
        <StatusBar style="light" />
        {/* On Android, a Modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.root, { paddingBottom: insets.bottom }]}>
          <Header
            title={title}
            hasBackButton={false}
            actions={<IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
          />
          {children}
        </GestureHandlerRootView>
        <ToastHost />
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_THEME.colors.background },
});

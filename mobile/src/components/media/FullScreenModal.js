import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../context/ThemeContext';
import { colorSchemes } from '../../theme';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Modal } from '../ui/Modal';

const DARK_THEME = { colors: colorSchemes.dark, colorScheme: 'dark' };

/** The frame of the camera and the viewers, which is dark in both themes and open while it is mounted. */
export function FullScreenModal({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal label={title} onClose={onClose}>
      <ThemeContext value={DARK_THEME}>
        <StatusBar style="light" />
        <View style={[styles.root, { paddingBottom: insets.bottom }]}>
          <Header
            title={title}
            hasBackButton={false}
            actions={<IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
          />
          {children}
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_THEME.colors.background },
});

import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContext } from '../../context/ScrollContext';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { ToastHost } from './ToastHost';

/**
 * The modal layer under Sheet and ConfirmDialog, which is open while it is mounted. iOS presents one modal per
 * parent, so an overlay that opens above another must be rendered as its child.
 */
export function Overlay({ label, onClose, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View style={[styles.fill, { paddingTop: insets.top + spacing.xxl }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <ScrollContext value={null}>{children}</ScrollContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

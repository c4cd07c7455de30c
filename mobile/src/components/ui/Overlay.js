import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Modal } from './Modal';

/** The scrim under Sheet and ConfirmDialog. It keeps `children` above the keyboard. */
export function Overlay({ label, onClose, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal label={label} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area, which `children` already keep clear.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <View style={[styles.fill, { paddingTop: insets.top + spacing.xxl }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContext } from '../../context/ScrollContext';
import { useScrollController } from '../../hooks/useScrollController';
import { spacing } from '../../theme';

// Leaves room under the focused input for its error text and an ActionBar or button.
const KEYBOARD_CLEARANCE = 128;

/** The scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScrollContent({ style, children, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToView } = useScrollController();
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }, style]}
      >
        <ScrollContext value={{ scrollViewRef, scrollToView }}>{children}</ScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollContext } from '../../context/ScrollContext';
import { useScrollController } from '../../hooks/useScrollController';
import { spacing } from '../../theme';

/** The scrolling body of a Sheet. When the keyboard shrinks it, it scrolls to the focused input. */
export function SheetContent({ children }) {
  const { scrollViewRef, contentRef, scrollToView } = useScrollController();
  const [focusedView, setFocusedView] = useState(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={() => focusedView && scrollToView(focusedView)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => setFocusedView(event.target)}
        onBlur={() => setFocusedView(null)}
        style={styles.content}
      >
        <ScrollContext value={{ scrollViewRef, scrollToView }}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

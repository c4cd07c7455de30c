import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** `gap` names a spacing token. With `isFlexible`, the view takes its parent's remaining space. */
export function Column({ gap, isFlexible, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', canWrap, style, ...columnProps }) {
  return <Column gap={gap} style={[styles.row, canWrap && styles.wrapping, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

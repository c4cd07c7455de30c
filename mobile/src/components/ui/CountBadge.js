import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is zero or absent. */
export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Text variant="tab" color="background" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});

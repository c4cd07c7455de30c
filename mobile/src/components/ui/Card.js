import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, shadows, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPress`, the card is one button, so it must not contain another control. */
export function Card({ title, onPress, style, children, ...containerProps }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }, style]}
      {...containerProps}
    >
      {title && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.sm,
  },
});

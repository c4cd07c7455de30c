import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', color: 'onPrimary' },
  outline: { fill: 'transparent', border: 'outline', color: 'onSurface' },
  ghost: { fill: 'transparent', border: 'transparent', color: 'accent' },
  danger: { fill: 'errorContainer', border: 'errorContainer', color: 'error' },
};

export function Button({ label, icon, variant = 'primary', isLarge, isPending, disabled, onPress, style }) {
  const { colors } = useTheme();
  const { fill, border, color } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  large: { minHeight: 54 },
  label: { flexShrink: 1 },
});

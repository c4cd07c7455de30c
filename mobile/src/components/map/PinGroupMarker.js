import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePayText } from '../../hooks/usePayText';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../theme';
import { Text } from '../ui/Text';

const VARIANT_COLORS = {
  pin: { fill: 'surface', border: 'primary', color: 'onSurface' },
  cluster: { fill: 'primary', border: 'surface', color: 'onPrimary' },
  selected: { fill: 'onSurface', border: 'surface', color: 'surface' },
};

/** Shows the pay of a single pin, or the number of `pins`. The map's own marker handles the press. */
export function PinGroupMarker({ pins, isSelected }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { formatPay, formatShortPay } = usePayText();
  const [pin] = pins;
  const variant = pins.length > 1 ? 'cluster' : 'pin';
  const { fill, border, color } = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const label = t(`${variant}.${pin.kind}`, { pay: formatPay(pin), listingCount: pins.length });

  return (
    <View accessible role="button" aria-label={label} style={styles.target}>
      <View
        style={[
          styles.bubble,
          styles[variant],
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {variant === 'cluster' ? pins.length : formatShortPay(pin)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 2,
    boxShadow: shadows.lg,
  },
  pin: { minHeight: 30 },
  cluster: { minWidth: 38, minHeight: 38 },
});

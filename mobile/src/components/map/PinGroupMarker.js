import { hasStatedPay } from '@chairwell/common/payFormatters.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePayText } from '../../hooks/usePayText';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../theme';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const VARIANT_COLORS = {
  pin: { fill: 'surface', border: 'primary', color: 'onSurface' },
  cluster: { fill: 'primary', border: 'surface', color: 'onPrimary' },
  selected: { fill: 'onSurface', border: 'surface', color: 'surface' },
};

function hasEarnings(pin) {
  return hasStatedPay(pin) && pin.payType !== 'rent';
}

/**
 * Shows the number of pins in a `group` that zooming splits, and otherwise the pay of one of them. The map's
 * own marker handles the press.
 */
export function PinGroupMarker({ group: { pins, expandedRegion }, isSelected }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { formatPay, formatShortPay } = usePayText();
  const pin = pins.find(hasEarnings) ?? pins.find(hasStatedPay) ?? pins[0];
  const variant = expandedRegion ? 'cluster' : 'pin';
  const { fill, border, color } = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const label =
    pins.length > 1
      ? t(`cluster.${pin.kind}`, { listingCount: pins.length })
      : t(`pin.${pin.kind}`, { pay: formatPay(pin) });

  return (
    <View accessible role="button" aria-label={label} style={styles.target}>
      <Row
        gap="xs"
        style={[
          styles.bubble,
          styles[variant],
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {variant === 'cluster' ? pins.length : formatShortPay(pin)}
        </Text>
        {variant === 'pin' && pins.length > 1 && (
          <View style={[styles.otherCount, { backgroundColor: colors.primary }]}>
            <Text variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {`+${pins.length - 1}`}
            </Text>
          </View>
        )}
      </Row>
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
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 2,
    boxShadow: shadows.lg,
  },
  pin: { minHeight: 30 },
  cluster: { minWidth: 38, minHeight: 38 },
  otherCount: { marginRight: -spacing.xs, paddingHorizontal: spacing.xs, borderRadius: radius.full },
});

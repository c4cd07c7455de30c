import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'onSurfaceVariant';
  const pillColors = isSelected
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.divider };
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Row gap="xs" style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPress`, the row is a button that ends in a chevron, unless `trailing` replaces it. */
export function MenuRow({ icon, label, description, value, tone, trailing, onPress, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'onSurface'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="footnote" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text color="onSurfaceVariant" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '40%' },
});

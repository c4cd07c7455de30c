import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'onSurface',
  fill = 'surfaceVariant',
  count,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  count: { position: 'absolute', top: 0, right: 0 },
});

import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'neutral',
  style,
  ...rowProps
}) {
  const { colors } = useTheme();
  const { color, fill } = tones[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: colors[fill] }, style]} {...rowProps}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="footnote" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.md },
  message: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function StepIntroduction({ icon, title, message }) {
  return (
    <Column gap="sm" style={styles.container}>
      <IconTile icon={icon} tone="accent" size={64} isRound />
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.sm },
});

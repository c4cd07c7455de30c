import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

export function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} tone="accent" size={80} isRound />
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  message: { marginBottom: spacing.sm },
  action: { minWidth: 160 },
});

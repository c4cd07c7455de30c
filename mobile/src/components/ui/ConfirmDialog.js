import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A confirmation, open while it is mounted. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.overlay}>
      <Card style={[styles.dialog, { marginBottom: insets.bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          {children}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isPending={isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="outline" onPress={onCancel} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: spacing.xxl },
  dialog: { flexShrink: 1, padding: spacing.xl, borderRadius: radius.xl },
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});

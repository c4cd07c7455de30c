import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Lays out an input with its `label` above, and its `errorMessage` or `hint` and its `counter` below. */
export function Field({ label, hint, errorMessage, counter, children, ...columnProps }) {
  const footerText = errorMessage ?? hint;
  return (
    <Column gap="xs" {...columnProps}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(footerText || counter) && (
        <Row style={styles.footer}>
          <Text
            variant="caption"
            color={errorMessage ? 'error' : 'onSurfaceVariant'}
            role={errorMessage ? 'alert' : undefined}
            style={styles.footerText}
          >
            {footerText}
          </Text>
          {counter && (
            <Text variant="caption" color="onSurfaceVariant">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
  footerText: { flex: 1 },
});

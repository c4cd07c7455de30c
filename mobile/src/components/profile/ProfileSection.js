import { StyleSheet } from 'react-native';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ProfileSection({ title, action, children }) {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});

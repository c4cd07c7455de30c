import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function IconCaption({ icon, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="footnote" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

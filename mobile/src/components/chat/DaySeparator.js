import { StyleSheet } from 'react-native';
import { useRelativeDates } from '../../hooks/useRelativeDates';
import { radius, spacing } from '../../theme';
import { Badge } from '../ui/Badge';

export function DaySeparator({ timestamp }) {
  const { formatDay } = useRelativeDates();
  return <Badge label={formatDay(timestamp)} style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', marginVertical: spacing.md, borderRadius: radius.full },
});

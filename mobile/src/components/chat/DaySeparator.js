import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { Badge } from '../ui/Badge';

export function DaySeparator({ timestamp }) {
  const { formatAge, formatDate } = useFormatters();
  const isRecent = differenceInCalendarDays(new Date(), timestamp) <= 1;
  return <Badge label={isRecent ? formatAge(timestamp) : formatDate(timestamp)} style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { alignSelf: 'center', marginVertical: spacing.md, borderRadius: radius.full },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Touchable } from '../ui/Touchable';
import { PostingSummary } from './PostingSummary';
import { ResponseCountRow } from './ResponseCountRow';

export function PostingCard({ listing, onPress }) {
  const SummaryContainer = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <SummaryContainer onPress={onPress} style={styles.summary}>
        <PostingSummary listing={listing} />
      </SummaryContainer>
      {listing.status !== 'draft' && (
        <>
          <Divider />
          <ResponseCountRow listing={listing} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: spacing.md },
});

import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card that separates its rows with dividers. */
export function MenuCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});

import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_TWO_COLUMN_WIDTH = 360;

/** Falls back to one column on a narrow screen, or at a large system text size. */
export function TwoColumnGrid({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (cell) => (
        <View style={[styles.cell, { width: cellWidth }]}>{cell}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
});

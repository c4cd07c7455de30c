import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';

/** Falls back to one column on a narrow screen. */
export function TwoColumnGrid({ children }) {
  const cellWidth = useIsNarrowScreen() ? '100%' : '50%';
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

import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChipGroup } from './ChipGroup';

/** A ChipGroup on one line, which scrolls to the screen's edges. */
export function FilterBar({ style, ...chipGroupProps }) {
  return (
    <View style={style}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <ChipGroup {...chipGroupProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';

/**
 * Selects from `options`, each `{ value, label }`. With `isMultiple`, `value` is an array. With `isOptional`,
 * pressing the selected chip sets `value` to null.
 */
export function ChipGroup({ label, options, value, onChange, isMultiple, isOptional }) {
  const selectedValues = isMultiple ? value : [value];

  function getNextValue(pressedValue) {
    const wasSelected = selectedValues.includes(pressedValue);
    if (isMultiple) {
      return wasSelected ? value.filter((item) => item !== pressedValue) : [...value, pressedValue];
    }
    return wasSelected && isOptional ? null : pressedValue;
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={selectedValues.includes(option.value)}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onChange(getNextValue(option.value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // There is no row gap, because each chip's touch target already extends above and below its pill.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

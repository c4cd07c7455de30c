import { View } from 'react-native';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';

/** Selects one of `options`, each `{ value, label, description? }`. */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <MenuRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          description={option.description}
          trailing={
            option.value === value ? (
              <Icon name="checkmark-circle" size={24} color="accent" />
            ) : (
              <Icon name="ellipse-outline" size={24} color="outline" />
            )
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

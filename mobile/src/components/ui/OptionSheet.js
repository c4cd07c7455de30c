import { View } from 'react-native';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** Selects one of `options`, each `{ value, label, description? }`, and then closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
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
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

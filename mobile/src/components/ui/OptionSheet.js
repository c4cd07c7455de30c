import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

/** Selects one of `options`, each `{ value, label, description? }`, and then closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RadioList label={title} options={options} value={value} onChange={handleSelect} />
    </Sheet>
  );
}

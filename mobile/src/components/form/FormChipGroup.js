import { ChipGroup } from '../ui/ChipGroup';
import { FormField } from './FormField';

export function FormChipGroup({ control, name, label, hint, ...chipGroupProps }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {(inputProps) => <ChipGroup label={label} {...inputProps} {...chipGroupProps} />}
    </FormField>
  );
}

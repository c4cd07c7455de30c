import { DateField } from '../ui/DateField';
import { FormField } from './FormField';

export function FormDateField({ control, name, label, hint, ...dateFieldProps }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {(inputProps) => <DateField label={label} {...inputProps} {...dateFieldProps} />}
    </FormField>
  );
}

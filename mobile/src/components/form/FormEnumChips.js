import { useEnumOptions } from '../../hooks/useEnumOptions';
import { FormChipGroup } from './FormChipGroup';

/** A FormChipGroup of enum `values`, labelled from `enumName` in the `trade` namespace. */
export function FormEnumChips({ name, enumName = name, values, ...chipGroupProps }) {
  const options = useEnumOptions(enumName, values);
  return <FormChipGroup name={name} options={options} {...chipGroupProps} />;
}

import { useTranslation } from 'react-i18next';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { ENUM_FILTERS } from '../../utils/searchFilters';
import { FormChipGroup } from '../form/FormChipGroup';

export function EnumFilterField({ control, name, hint }) {
  const { t } = useTranslation('search');
  const { enumName, values } = ENUM_FILTERS[name];
  const options = useEnumOptions(enumName, values);
  return (
    <FormChipGroup
      isMultiple
      control={control}
      name={name}
      label={t(`filters.${name}`)}
      hint={hint}
      options={options}
    />
  );
}

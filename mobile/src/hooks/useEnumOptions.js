import { useTranslation } from 'react-i18next';

/** Returns `{ value, label }` options for `values`, labelled from `enumName` in the `trade` namespace. */
export function useEnumOptions(enumName, values) {
  const { t } = useTranslation('trade');
  return values.map((value) => ({ value, label: t(`${enumName}.${value}`) }));
}

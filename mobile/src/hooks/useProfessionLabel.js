import { useTranslation } from 'react-i18next';

/** Returns `(profession, customLabel) => text`. `customLabel` names the profession "other". */
export function useProfessionLabel() {
  const { t } = useTranslation('trade');
  return (profession, customLabel) =>
    (profession === 'other' && customLabel) || t(`profession.${profession}`);
}

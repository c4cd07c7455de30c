import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../utils/formatters';
import { useSettings } from './useSettings';

export function useFormatters() {
  const { t } = useTranslation();
  const { locale, unit } = useSettings();
  const [{ regionCode }] = useLocales();
  // The phone's region selects the number format: Spanish is "1,200.50" in the US and "1200,50" in Spain.
  const languageTag = regionCode ? `${locale}-${regionCode}` : locale;
  return createFormatters({ t, languageTag, unit });
}

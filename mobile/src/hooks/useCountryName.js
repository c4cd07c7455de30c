import countries from 'i18n-iso-countries/index';
import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import vietnameseNames from 'i18n-iso-countries/langs/vi.json';
import { useSettings } from './useSettings';

[englishNames, spanishNames, vietnameseNames].forEach(countries.registerLocale);

/** Returns a function from an ISO country code to the country's name in the app's language. */
export function useCountryName() {
  const { locale } = useSettings();
  return (countryCode) => countries.getName(countryCode, locale);
}

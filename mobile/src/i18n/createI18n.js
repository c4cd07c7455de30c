import 'intl-pluralrules';
import { DEFAULT_LOCALE } from '@chairwell/common/enums/userEnums.js';
import { createInstance } from 'i18next';
import * as en from './en';
import * as es from './es';
import * as vi from './vi';

export const NAMESPACES = Object.keys(en);

/** Each language's name for itself, which is the same in every locale. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', vi: 'Tiếng Việt' };

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    resources: { en, es, vi },
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

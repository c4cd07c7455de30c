import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LOCALE, LOCALES } from '@chairwell/common/enums/userEnums.js';
import { createInstance } from 'i18next';

/** Each JSON file in the directory of `locale` is one namespace. */
function readNamespaces(locale) {
  const localeDirectory = path.join(import.meta.dirname, locale);
  return Object.fromEntries(
    readdirSync(localeDirectory).map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(localeDirectory, fileName), 'utf8')),
    ]),
  );
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, readNamespaces(locale)])),
  fallbackLng: DEFAULT_LOCALE,
  // Views escape HTML, and an email's text part must not be escaped.
  interpolation: { escapeValue: false },
});

export function getTranslator(locale, namespace) {
  return i18n.getFixedT(locale, namespace);
}

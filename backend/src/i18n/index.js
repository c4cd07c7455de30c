import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DEFAULT_LOCALE, LOCALES } from '@chairwell/common/enums/userEnums.js';
import { createInstance } from 'i18next';

const require = createRequire(import.meta.url);

/** Each JSON file in the directory of `locale` is one namespace. The app shares `inbox` and `trade`. */
function readNamespaces(locale) {
  const namespaces = {
    inbox: require(`@chairwell/common/i18n/${locale}/inbox.json`),
    trade: require(`@chairwell/common/i18n/${locale}/trade.json`),
  };
  for (const fileName of readdirSync(path.join(import.meta.dirname, locale))) {
    namespaces[path.basename(fileName, '.json')] = require(`./${locale}/${fileName}`);
  }
  return namespaces;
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

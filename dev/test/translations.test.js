import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DEFAULT_LOCALE, LOCALES } from '@chairwell/common/enums/userEnums.js';

const TRANSLATION_DIRECTORIES = ['backend/src/i18n', 'common/i18n', 'mobile/src/i18n'];
// i18next uses `_zero` in every language, so it is compared like any other key.
const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;

function flattenEntries(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([childKey, childValue]) =>
    flattenEntries(childValue, `${key}.${childKey}`),
  );
}

/** Returns a Map from "namespace.key" to its text. */
function readTranslations(directory, locale) {
  const localeDirectory = path.join(import.meta.dirname, '../..', directory, locale);
  return new Map(
    readdirSync(localeDirectory)
      .filter((fileName) => fileName.endsWith('.json'))
      .flatMap((fileName) =>
        flattenEntries(
          JSON.parse(readFileSync(path.join(localeDirectory, fileName))),
          path.basename(fileName, '.json'),
        ),
      ),
  );
}

function listExpectedKeys(sourceKey, locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  return pluralCategories.map((category) => sourceKey.replace(PLURAL_SUFFIX_PATTERN, `_${category}`));
}

/** `count` is excluded, because a singular form may spell the number out. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

for (const directory of TRANSLATION_DIRECTORIES) {
  const sourceTexts = readTranslations(directory, DEFAULT_LOCALE);

  for (const locale of LOCALES) {
    const texts = readTranslations(directory, locale);
    const expectedKeys = new Set([...sourceTexts.keys()].flatMap((key) => listExpectedKeys(key, locale)));

    test(`${directory}/${locale} has every key, in each of its plural forms`, () => {
      assert.deepEqual(
        [...expectedKeys].filter((key) => !texts.get(key)),
        [],
      );
    });

    test(`${directory}/${locale} has no extra key`, () => {
      assert.deepEqual(
        [...texts.keys()].filter((key) => !expectedKeys.has(key)),
        [],
      );
    });

    test(`${directory}/${locale} has the placeholders of the English texts`, () => {
      const mismatches = [...texts].filter(([key, text]) => {
        const sourceText =
          sourceTexts.get(key) ?? sourceTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
        return listPlaceholders(text) !== listPlaceholders(sourceText);
      });

      assert.deepEqual(mismatches, []);
    });
  }
}

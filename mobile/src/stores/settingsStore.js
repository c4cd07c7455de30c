import { DEFAULT_LOCALE, LOCALES } from '@chairwell/common/enums/userEnums.js';
import { getLocales } from 'expo-localization';
import { createPersistedStore } from './createPersistedStore';

const MILE_REGION_CODES = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];

function getDeviceSettings() {
  const deviceLocales = getLocales();
  const supportedLocale = deviceLocales.find(({ languageCode }) => LOCALES.includes(languageCode));
  return {
    theme: 'system',
    locale: supportedLocale?.languageCode ?? DEFAULT_LOCALE,
    unit: MILE_REGION_CODES.includes(deviceLocales[0].regionCode) ? 'mi' : 'km',
  };
}

export function createSettingsStore() {
  return createPersistedStore('settings', getDeviceSettings);
}

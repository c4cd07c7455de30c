import { DEFAULT_LOCALE, LOCALES } from '@chairwell/common/enums/userEnums.js';

/** Returns the supported locale that best matches the request's Accept-Language header. */
export function getBrowserLocale(request) {
  return request.acceptsLanguages(LOCALES) || DEFAULT_LOCALE;
}

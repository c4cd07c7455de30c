/**
 * Returns an Intl.DateTimeFormat, in the device's time zone if it does not know `options.timeZone`. Hermes uses
 * the phone's own time zone data, and older Android versions lack names such as "America/Ciudad_Juarez":
 * https://github.com/facebook/hermes/issues/1342
 */
export function createZonedFormatter(languageTag, options) {
  try {
    return new Intl.DateTimeFormat(languageTag, options);
  } catch {
    return new Intl.DateTimeFormat(languageTag, { ...options, timeZone: undefined });
  }
}

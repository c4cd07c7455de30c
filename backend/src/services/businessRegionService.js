import countryToCurrency from 'country-to-currency';
import { isDatabaseTimeZone } from '../models/businessModel.js';
import { ValidationError } from '../utils/apiError.js';
import { reverseGeocode } from './geocodeService.js';

function isIntlTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns `{ countryCode, timeZone, currency }`. The nearest gazetteer entry supplies what `values` lacks. */
export async function resolveBusinessRegion(dependencies, values) {
  const hasRegion = values.countryCode && values.timeZone;
  const nearestLocation = hasRegion ? null : await reverseGeocode(dependencies, values);
  const countryCode = values.countryCode ?? nearestLocation?.countryCode;
  const timeZone = values.timeZone ?? nearestLocation?.timeZone;

  const currency = countryToCurrency[countryCode];
  if (!currency) {
    const message = `countryCode "${countryCode}" is not an ISO 3166-1 code`;
    throw new ValidationError({ countryCode: { code: 'invalid', message } });
  }
  if (!timeZone || !isIntlTimeZone(timeZone) || !(await isDatabaseTimeZone(dependencies.pool, timeZone))) {
    const message = `timeZone "${timeZone}" is not an IANA time zone name`;
    throw new ValidationError({ timeZone: { code: 'invalid', message } });
  }
  return { countryCode, timeZone, currency };
}

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DEFAULT_EXPIRY_DAYS, MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from './limits.js';
import { createZonedFormatter } from './timeZones.js';

/** An owner is reminded of a listing's expiry this many days ahead. */
export const EXPIRY_REMINDER_DAYS = 3;

// @date-fns/tz is not used here, because it needs an Intl polyfill on Hermes.
function getCurrentDate(timeZone, currentTime = Date.now()) {
  const formatter = createZonedFormatter('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, day, year] = formatter.format(currentTime).match(/\d+/g).map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the YYYY-MM-DD date that is `dayCount` days after today in `timeZone`. */
export function getDateAfterDays(dayCount, timeZone) {
  return formatISO(addDays(getCurrentDate(timeZone), dayCount), { representation: 'date' });
}

/** Returns the number of days from today in `timeZone` to the YYYY-MM-DD `date`; negative for a past date. */
export function countDaysUntil(date, timeZone, currentTime) {
  return differenceInCalendarDays(parseISO(date), getCurrentDate(timeZone, currentTime));
}

export function hasAvailabilityEnded({ availableUntil, timeZone }) {
  return availableUntil !== null && countDaysUntil(availableUntil, timeZone) < 0;
}

export function isExpiryDateAllowed(expiresOn, timeZone) {
  const dayCount = countDaysUntil(expiresOn, timeZone);
  return dayCount >= MIN_EXPIRY_DAYS && dayCount <= MAX_EXPIRY_DAYS;
}

/** Returns the date one default period after `expiresOn`, or the latest allowed date if that is earlier. */
export function suggestExtensionDate(expiresOn, timeZone) {
  const dayCount = countDaysUntil(expiresOn, timeZone) + DEFAULT_EXPIRY_DAYS;
  return getDateAfterDays(Math.min(dayCount, MAX_EXPIRY_DAYS), timeZone);
}

/** Returns `storedExpiresOn` if there is one and it is still allowed, and otherwise the default date. */
export function suggestExpiryDate(storedExpiresOn, timeZone) {
  return storedExpiresOn && isExpiryDateAllowed(storedExpiresOn, timeZone)
    ? storedExpiresOn
    : getDateAfterDays(DEFAULT_EXPIRY_DAYS, timeZone);
}

import { convertFromKm } from '@chairwell/common/distance.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

const MAX_RELATIVE_DAYS = 30;

const numberFormatsByKey = new Map();

// On Hermes, each Intl.NumberFormat resolves its locale and builds a formatter in platform code.
function getNumberFormat(languageTag, options) {
  const key = JSON.stringify([languageTag, options]);
  if (!numberFormatsByKey.has(key)) {
    numberFormatsByKey.set(key, new Intl.NumberFormat(languageTag, options));
  }
  return numberFormatsByKey.get(key);
}

export function createFormatters({ t, languageTag, unit }) {
  function formatNumber(value, options) {
    return getNumberFormat(languageTag, options).format(value);
  }

  function formatMoney(amount, currency) {
    const fractionDigits = Number.isInteger(amount) ? 0 : 2;
    return formatNumber(amount, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  /** Rounds to a whole unit, because an address resolves only to its postal code. */
  function formatDistance(distanceKm) {
    const distance = convertFromKm(distanceKm, unit);
    return distance < 1
      ? t('distance.underOne', { unit })
      : t('distance.value', { distance: formatNumber(Math.round(distance)), unit });
  }

  /** `isoDate` is a timestamp, or a YYYY-MM-DD date, which reads the same in every time zone. */
  function formatDate(isoDate) {
    const date = parseISO(isoDate);
    const year = isThisYear(date) ? undefined : 'numeric';
    return new Intl.DateTimeFormat(languageTag, { year, month: 'short', day: 'numeric' }).format(date);
  }

  function formatTime(timestamp) {
    return new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' }).format(
      parseISO(timestamp),
    );
  }

  function formatAge(timestamp) {
    const dayCount = differenceInCalendarDays(new Date(), parseISO(timestamp));
    if (dayCount <= 0) {
      return t('age.today');
    }
    if (dayCount === 1) {
      return t('age.yesterday');
    }
    return dayCount <= MAX_RELATIVE_DAYS ? t('age.daysAgo', { dayCount }) : formatDate(timestamp);
  }

  return { languageTag, formatAge, formatDate, formatDistance, formatMoney, formatNumber, formatTime };
}

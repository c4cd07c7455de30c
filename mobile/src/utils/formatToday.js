import { formatISO } from 'date-fns/formatISO';

/** Returns the phone's current date as YYYY-MM-DD. */
export function formatToday() {
  return formatISO(new Date(), { representation: 'date' });
}

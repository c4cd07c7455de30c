import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time is placed on a day without a daylight saving transition, so that every time exists.
const REFERENCE_DATE = '2024-01-15';

export function formatPickerValue(date, mode) {
  return lightFormat(date, VALUE_FORMATS[mode]);
}

export function parsePickerValue(value, mode) {
  return parseISO(mode === 'time' ? `${REFERENCE_DATE}T${value}` : value);
}

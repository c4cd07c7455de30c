import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatPickerValue } from '../../utils/pickerValues';

// A time slot is `{ date: 'YYYY-MM-DD', time: 'HH:mm' }` in the phone's time zone.

const DEFAULT_TIME = '10:00';

/** Returns the same time on the day after `previousSlot`, or by default tomorrow morning. */
export function suggestTimeSlot(previousSlot) {
  const previousDate = previousSlot ? parseISO(previousSlot.date) : new Date();
  return {
    date: formatPickerValue(addDays(previousDate, 1), 'date'),
    time: previousSlot?.time ?? DEFAULT_TIME,
  };
}

export function convertToTimestamp({ date, time }) {
  return parseISO(`${date}T${time}`).toISOString();
}

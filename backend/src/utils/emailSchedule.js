import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

export const DAILY_EMAIL_TYPE = 'saved_search_match';
export const UNREAD_EMAIL_DELAY_MINUTES = 5;

// This hour is in the morning in every time zone of the contiguous United States.
const DAILY_EMAIL_UTC_HOUR = 15;

/** Returns the time at which a notification of `type` is due to be emailed. */
export function getEmailDueDate(type, createdAt) {
  if (type !== DAILY_EMAIL_TYPE) {
    return addMinutes(createdAt, UNREAD_EMAIL_DELAY_MINUTES);
  }
  const sameDayDueDate = new Date(createdAt);
  sameDayDueDate.setUTCHours(DAILY_EMAIL_UTC_HOUR, 0, 0, 0);
  return sameDayDueDate > createdAt ? sameDayDueDate : addHours(sameDayDueDate, 24);
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** Returns formatters relative to today. They change when the app returns to the foreground on a later day. */
export function useRelativeDates() {
  const { formatAge, formatDate, formatTime } = useFormatters();
  const currentTime = useCurrentTime();

  function formatDay(timestamp) {
    const isRecent = differenceInCalendarDays(currentTime, timestamp) <= 1;
    return isRecent ? formatAge(timestamp) : formatDate(timestamp);
  }

  function formatTimeOrDay(timestamp) {
    return isSameDay(timestamp, currentTime) ? formatTime(timestamp) : formatDay(timestamp);
  }

  return { formatDay, formatTimeOrDay };
}

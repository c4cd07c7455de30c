import { focusManager } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { useFormatters } from './useFormatters';

/** Returns formatters relative to today. They change when the app returns to the foreground on a later day. */
export function useRelativeDates() {
  const { formatAge, formatDate, formatTime } = useFormatters();
  const todayStartMs = useSyncExternalStore(focusManager.subscribe, () => startOfToday().getTime());

  function formatDay(timestamp) {
    const isRecent = differenceInCalendarDays(todayStartMs, timestamp) <= 1;
    return isRecent ? formatAge(timestamp) : formatDate(timestamp);
  }

  function formatTimeOrDay(timestamp) {
    return isSameDay(timestamp, todayStartMs) ? formatTime(timestamp) : formatDay(timestamp);
  }

  return { formatDay, formatTimeOrDay };
}

import { focusManager } from '@tanstack/react-query';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';

/**
 * Returns the current minute in milliseconds, and re-renders when the app returns to the foreground. React
 * Compiler would memoize a value that a component derives from `new Date()`.
 */
export function useCurrentTime() {
  return useSyncExternalStore(focusManager.subscribe, () => startOfMinute(new Date()).getTime());
}

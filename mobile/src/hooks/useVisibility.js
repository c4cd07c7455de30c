import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** A screen stays mounted below another screen, and while the app is in the background. */
export function useIsScreenVisible() {
  const isForeground = useIsForeground();
  const isScreenFocused = useIsFocused();
  return isForeground && isScreenFocused;
}

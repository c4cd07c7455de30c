import { focusManager } from '@tanstack/react-query';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** A screen stays mounted below another screen, and while the app is in the background. */
export function useIsScreenVisible() {
  const isForeground = useIsForeground();
  const isScreenFocused = useIsFocused();
  return isForeground && isScreenFocused;
}

/**
 * True from the screen's blur event until its next focus event. It is false for a component that mounts on an
 * unfocused screen, such as the dialog of a DiscardGuard.
 */
export function useHasLostFocus() {
  const navigation = useNavigation();
  const [hasLostFocus, setHasLostFocus] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setHasLostFocus(true)), [navigation]);
  useEffect(() => navigation.addListener('focus', () => setHasLostFocus(false)), [navigation]);
  return hasLostFocus;
}

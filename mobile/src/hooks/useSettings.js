import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `{ theme, locale, unit }`. */
export function useSettings() {
  return useStore(useServices().settingsStore);
}

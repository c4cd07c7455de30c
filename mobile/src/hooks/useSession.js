import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `{ isRestored, token, user }`. `user` is null when signed out. */
export function useSession() {
  return useStore(useServices().sessionStore);
}

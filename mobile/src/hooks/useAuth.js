import { useServices } from '../context/ServicesContext';
import { useApiMutation } from './useApi';
import { useSettings } from './useSettings';

function useSignIn(path) {
  const { sessionService } = useServices();
  return useApiMutation(async (api, credentials) =>
    sessionService.startSession(await api.post(path, credentials)),
  );
}

export function usePasswordSignIn() {
  return useSignIn('/auth/password');
}

export function useCodeSignIn() {
  return useSignIn('/auth/code/verify');
}

export function useCodeRequest() {
  const { locale } = useSettings();
  return useApiMutation((api, email) => api.post('/auth/code/request', { email, locale }));
}

export function useSignOut() {
  const { api, sessionService, sessionStore } = useServices();
  return function signOut() {
    const headers = { Authorization: `Bearer ${sessionStore.getState().token}` };
    // Signing out must work offline. The phone then discards the only copy of the token, and the session expires.
    api.post('/auth/signout', {}, { headers }).catch(() => {});
    return sessionService.endSession();
  };
}

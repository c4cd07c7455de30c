import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { applyPreferences, synchronizeAccount } from '../services/preferenceService';
import { useApiMutation, useApiQuery } from './useApi';
import { useSession } from './useSession';

const ACCOUNT_QUERY_KEY = ['account', '/me'];
const PREFERENCE_RETRY_INTERVAL_MS = 30_000;

/** Keeps the cached user and the server's in step, and applies the account's settings on this phone. */
export function useAccountSync() {
  const services = useServices();
  const { settingsStore } = services;
  const { user } = useSession();

  useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => synchronizeAccount(services, signal),
    enabled: user !== null,
    staleTime: 0,
    refetchInterval: user?.pendingPreferences ? PREFERENCE_RETRY_INTERVAL_MS : false,
    meta: { isTransient: true },
  });

  useEffect(() => {
    // An account without a role is new, and receives this phone's settings with its first role.
    if (user?.role) {
      settingsStore.setState({ theme: user.theme, locale: user.locale, unit: user.unit });
    }
  }, [user, settingsStore]);
}

/** Returns a function that applies preferences at once, and saves them when the server is reachable. */
export function usePreferenceChange() {
  const services = useServices();
  return async function changePreferences(changes) {
    await applyPreferences(services, changes);
    // Without cancellation there is one request at a time, so the server receives changes in order.
    services.queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }, { cancelRefetch: false });
  };
}

export function useRoleChange() {
  const { queryClient, sessionService, sessionStore, settingsStore } = useServices();
  return useApiMutation(async (api, role) => {
    await api.patch('/me', {
      ...sessionStore.getState().user.pendingPreferences,
      ...settingsStore.getState(),
    });
    const user = await api.put('/me/role', { role });
    await sessionService.updateUser(user);
    // The same paths return different data for each role.
    await queryClient.resetQueries();
    return user;
  });
}

export function usePasswordChange() {
  return useApiMutation((api, passwords) => api.put('/me/password', passwords), ['account']);
}

export function useDataExport() {
  const { adapters, apiUrl } = useServices();
  const { token } = useSession();
  return useMutation({
    mutationFn: () =>
      adapters.files.shareRemoteFile({
        url: `${apiUrl}/me/export`,
        headers: { Authorization: `Bearer ${token}` },
        fileName: 'chairwell-data.zip',
        mimeType: 'application/zip',
      }),
  });
}

export function useAccountDeletion() {
  const { sessionService } = useServices();
  return useApiMutation(async (api) => {
    await api.delete('/me');
    await sessionService.endSession();
  });
}

export function useSupportContact() {
  return useApiQuery('support', '/support');
}

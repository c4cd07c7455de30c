import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useApiMutation, useApiQuery } from './useApi';
import { useSession } from './useSession';

/** Keeps the cached user current, and applies the account's settings on this phone. */
export function useAccountSync() {
  const { sessionService, settingsStore } = useServices();
  const { user } = useSession();
  const { data: fetchedUser } = useApiQuery('account', '/me', {
    enabled: user !== null,
    meta: { isTransient: true },
  });

  useEffect(() => {
    if (fetchedUser) {
      sessionService.updateUser(fetchedUser);
    }
  }, [fetchedUser, sessionService]);

  useEffect(() => {
    // An account without a role is new, and receives this phone's settings with its first role.
    if (user?.role) {
      settingsStore.setState({ theme: user.theme, locale: user.locale, unit: user.unit });
    }
  }, [user, settingsStore]);
}

export function useRoleChange() {
  const { queryClient, sessionService, settingsStore } = useServices();
  return useApiMutation(async (api, role) => {
    await api.patch('/me', settingsStore.getState());
    await sessionService.updateUser(await api.put('/me/role', { role }));
    // The same paths return different data for each role.
    await queryClient.resetQueries();
  });
}

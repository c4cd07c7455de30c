import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** The permission is read again on each return to the foreground, such as from the system settings. */
export function useNotificationPermission() {
  const { adapters, notificationService } = useServices();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationService.hasPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isTransient: true },
  });

  // After a denial the system shows no prompt, so only its settings can grant the permission.
  async function requestPermission() {
    const isGranted = await notificationService.requestPermission();
    await (isGranted ? refetch() : adapters.system.openSettings());
  }

  return { isMissing: hasPermission === false, requestPermission };
}

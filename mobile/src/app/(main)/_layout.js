import { Stack } from 'expo-router';
import { NotificationObserver } from '../../components/notification/NotificationObserver';
import { ModalHost } from '../../components/ui/ModalHost';
import { useSession } from '../../hooks/useSession';

export default function MainLayout() {
  const { user } = useSession();
  // Screens and modals in this group assume a user, so they unmount in the same render that signs out.
  if (!user) {
    return null;
  }
  return (
    <ModalHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={user.role === 'pro'}>
          <Stack.Screen name="(pro)" />
        </Stack.Protected>
        <Stack.Protected guard={user.role === 'owner'}>
          <Stack.Screen name="(owner)" />
          <Stack.Screen name="listings/new" />
          <Stack.Screen name="businesses/new" />
          <Stack.Screen name="businesses/[id]/edit" />
        </Stack.Protected>
      </Stack>
      <NotificationObserver />
    </ModalHost>
  );
}

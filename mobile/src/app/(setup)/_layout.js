import { Stack } from 'expo-router';
import { ModalHost } from '../../components/ui/ModalHost';
import { useSession } from '../../hooks/useSession';

export default function SetupLayout() {
  const { user } = useSession();
  // Screens and modals in this group assume a user, so they unmount in the same render that signs out.
  return (
    user && (
      <ModalHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="role-choice" />
        </Stack>
      </ModalHost>
    )
  );
}

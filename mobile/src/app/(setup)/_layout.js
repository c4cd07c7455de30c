import { Stack } from 'expo-router';
import { useSession } from '../../hooks/useSession';

export default function SetupLayout() {
  const { user } = useSession();
  // Screens in this group assume a user, so they unmount in the same render that signs out.
  return (
    user && (
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="role-choice" />
      </Stack>
    )
  );
}

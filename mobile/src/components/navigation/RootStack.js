import { Stack } from 'expo-router';
import { useAccountSync } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';

/** When a guard turns false, the router falls back to `index`, which redirects to the user's entry path. */
export function RootStack() {
  const { user } = useSession();
  useAccountSync();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isSetupComplete === false}>
        <Stack.Screen name="(setup)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isSetupComplete === true}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
    </Stack>
  );
}

import { Stack } from 'expo-router';
import { ModalHost } from '../../components/ui/ModalHost';

export default function AuthLayout() {
  return (
    <ModalHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" />
      </Stack>
    </ModalHost>
  );
}

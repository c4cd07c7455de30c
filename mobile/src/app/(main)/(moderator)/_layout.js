import { Redirect, Stack } from 'expo-router';
import { useSession } from '../../../hooks/useSession';

export default function ModeratorLayout() {
  const { user } = useSession();
  return user.isModerator ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}

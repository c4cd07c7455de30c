import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';

/** Both tab groups have a `messages` route, and the router ignores their guards when it matches a link. */
export default function MessagesRedirect() {
  const { role } = useSession().user;
  useEffect(() => {
    router.dismissTo(`/(main)/(${role})/messages`);
  }, [role]);
  return null;
}

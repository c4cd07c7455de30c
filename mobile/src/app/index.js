import { Redirect } from 'expo-router';
import { useSession } from '../hooks/useSession';
import { getEntryPath } from '../utils/entryPath';

export default function EntryRedirect() {
  const { user } = useSession();
  return <Redirect href={getEntryPath(user)} />;
}

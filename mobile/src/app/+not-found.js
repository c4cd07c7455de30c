import { Redirect } from 'expo-router';

export default function UnknownLinkRedirect() {
  return <Redirect href="/" />;
}

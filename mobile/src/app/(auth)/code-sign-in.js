import { EmailCodeFlow } from '../../components/auth/EmailCodeFlow';

export default function CodeSignInScreen() {
  return <EmailCodeFlow flowName="codeSignIn" />;
}

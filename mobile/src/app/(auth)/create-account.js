import { EmailCodeFlow } from '../../components/auth/EmailCodeFlow';

export default function CreateAccountScreen() {
  return <EmailCodeFlow flowName="createAccount" requiresPassword />;
}

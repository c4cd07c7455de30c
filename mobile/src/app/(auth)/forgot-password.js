import { EmailCodeFlow } from '../../components/auth/EmailCodeFlow';

export default function ForgotPasswordScreen() {
  return <EmailCodeFlow flowName="forgotPassword" requiresPassword />;
}

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { CodeRequestForm } from './CodeRequestForm';
import { CodeVerificationForm } from './CodeVerificationForm';

/** Requests a code, then verifies it. Both steps share one route, so that the password is never in a URL. */
export function EmailCodeFlow({ flowName, requiresPassword }) {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams();
  const [credentials, setCredentials] = useState(requiresPassword ? { email, password: '' } : { email });
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(submittedCredentials) {
    setCredentials(submittedCredentials);
    setIsCodeSent(true);
  }

  return (
    <Screen header={<Header title={t(`${flowName}.title`)} />}>
      <ScrollContent>
        {isCodeSent ? (
          <CodeVerificationForm credentials={credentials} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <CodeRequestForm
            flowName={flowName}
            credentials={credentials}
            requiresPassword={requiresPassword}
            onCodeSent={handleCodeSent}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

import { SIGN_IN_CODE_TTL_MINUTES } from '@chairwell/common/limits.js';
import { codeVerificationSchema } from '@chairwell/common/schemas/authSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeRequest, useCodeSignIn } from '../../hooks/useAuth';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { PasswordField } from './PasswordField';
import { StepIntroduction } from './StepIntroduction';

export function CodeVerificationForm({ credentials, onChangeEmail }) {
  const { t } = useTranslation('auth');
  const { showError, showSuccess } = useToast();
  const codeRequest = useCodeRequest();
  const codeSignIn = useCodeSignIn();
  // Only the server has the list of common passwords. The code stays valid while the user chooses another.
  const [wasPasswordRejected, setWasPasswordRejected] = useState(false);

  function handleSignInError(error) {
    if (error.fields?.password) {
      setWasPasswordRejected(true);
    }
  }

  const { control, submitForm, isSubmitting } = useValidatedForm({
    schema: codeVerificationSchema,
    defaultValues: { ...credentials, code: '' },
    fieldNamesByErrorCode: { invalid_code: 'code' },
    onSubmit: (values) => codeSignIn.mutateAsync(values, { onError: handleSignInError }),
  });

  function handleResend() {
    codeRequest.mutate(credentials.email, {
      onSuccess: () => showSuccess(t('verification.resent')),
      onError: showError,
    });
  }

  return (
    <>
      <StepIntroduction
        icon="mail-unread-outline"
        title={t('verification.heading')}
        message={t('verification.message', { email: credentials.email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {wasPasswordRejected && <PasswordField control={control} isNew onSubmitEditing={submitForm} />}
      <Button isLarge label={t('common:actions.continue')} isPending={isSubmitting} onPress={submitForm} />
      <Column>
        <Button
          variant="ghost"
          label={t('verification.resend')}
          isPending={codeRequest.isPending}
          onPress={handleResend}
        />
        <Button variant="ghost" label={t('verification.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  );
}

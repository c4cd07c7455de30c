import { emailSchema, newPasswordSchema } from '@chairwell/common/schemas/authSchemas.js';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useCodeRequest } from '../../hooks/useAuth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Button } from '../ui/Button';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { StepIntroduction } from './StepIntroduction';

const FLOW_ICONS = {
  createAccount: 'sparkles-outline',
  forgotPassword: 'key-outline',
  codeSignIn: 'keypad-outline',
};

const emailFormSchema = z.object({ email: emailSchema });
const emailAndPasswordFormSchema = emailFormSchema.extend({ password: newPasswordSchema });

export function CodeRequestForm({ flowName, credentials, requiresPassword, onCodeSent }) {
  const { t } = useTranslation('auth');
  const codeRequest = useCodeRequest();
  const { control, setFocus, submitForm, isSubmitting } = useValidatedForm({
    schema: requiresPassword ? emailAndPasswordFormSchema : emailFormSchema,
    defaultValues: credentials,
    onSubmit: async (values) => {
      await codeRequest.mutateAsync(values.email);
      onCodeSent(values);
    },
  });

  return (
    <>
      <StepIntroduction
        icon={FLOW_ICONS[flowName]}
        title={t(`${flowName}.heading`)}
        message={t(`${flowName}.message`)}
      />
      <EmailField
        control={control}
        returnKeyType={requiresPassword ? 'next' : 'send'}
        onSubmitEditing={requiresPassword ? () => setFocus('password') : submitForm}
      />
      {requiresPassword && <PasswordField control={control} isNew onSubmitEditing={submitForm} />}
      <Button isLarge label={t('sendCode')} isPending={isSubmitting} onPress={submitForm} />
    </>
  );
}

import { passwordSignInSchema } from '@chairwell/common/schemas/authSchemas.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePasswordSignIn } from '../../hooks/useAuth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function PasswordSignInForm() {
  const { t } = useTranslation('auth');
  const passwordSignIn = usePasswordSignIn();
  const { control, getValues, setFocus, submitForm, isSubmitting } = useValidatedForm({
    schema: passwordSignInSchema,
    defaultValues: { email: '', password: '' },
    fieldNamesByErrorCode: { invalid_credentials: 'password' },
    onSubmit: passwordSignIn.mutateAsync,
  });

  function navigateWithEmail(pathname) {
    router.push({ pathname, params: { email: getValues('email') } });
  }

  return (
    <>
      <EmailField control={control} returnKeyType="next" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      <Button
        variant="ghost"
        label={t('welcome.forgotPassword')}
        onPress={() => navigateWithEmail('/forgot-password')}
        style={styles.forgotPassword}
      />
      <Button isLarge label={t('welcome.signIn')} isPending={isSubmitting} onPress={submitForm} />
      <Button
        variant="outline"
        label={t('welcome.codeSignIn')}
        onPress={() => navigateWithEmail('/code-sign-in')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});

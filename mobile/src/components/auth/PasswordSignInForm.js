import { passwordSignInSchema } from '@chairwell/common/schemas/authSchemas.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePasswordSignIn } from '../../hooks/useAuth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { radius, shadows, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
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
      <Card style={styles.panel}>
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
      </Card>
      <Row canWrap style={styles.footer}>
        <Text color="onSurfaceVariant">{t('welcome.newUser')}</Text>
        <Button
          variant="ghost"
          label={t('welcome.createAccount')}
          onPress={() => navigateWithEmail('/create-account')}
          style={styles.footerButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.lg,
    marginTop: -72,
    padding: spacing.xl,
    borderRadius: radius.panel,
    boxShadow: shadows.lg,
  },
  footer: { justifyContent: 'center', gap: 0, marginTop: spacing.sm },
  footerButton: { paddingHorizontal: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});

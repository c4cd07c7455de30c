import { getPasswordChangeSchema } from '@chairwell/common/schemas/accountSchemas.js';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/auth/PasswordField';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { OnlineButton } from '../../../components/ui/OnlineButton';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { usePasswordChange } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { navigateBack } from '../../../utils/navigation';

export default function PasswordChangeScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const { showSuccess } = useToast();
  const passwordChange = usePasswordChange();
  const { control, setFocus, submitForm, isSubmitting } = useValidatedForm({
    schema: getPasswordChangeSchema(user),
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (passwords) => {
      await passwordChange.mutateAsync(passwords);
      showSuccess(t('password.saved'));
      navigateBack();
    },
  });

  return (
    <Screen header={<Header title={t(user.hasPassword ? 'password.change' : 'password.create')} />}>
      <ScrollContent>
        {user.hasPassword && (
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('password.current')}
            hint={t('password.currentHint')}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
        <PasswordField control={control} isNew onSubmitEditing={submitForm} />
        <Notice message={t('password.otherDevices')} />
        <OnlineButton isLarge label={t('password.save')} isPending={isSubmitting} onPress={submitForm} />
      </ScrollContent>
      <DiscardGuard control={control} />
    </Screen>
  );
}

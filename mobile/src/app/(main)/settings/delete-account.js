import { DELETION_KEYWORD, deletionConfirmationSchema } from '@chairwell/common/schemas/accountSchemas.js';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { DataExportRow } from '../../../components/settings/DataExportRow';
import { Header } from '../../../components/ui/Header';
import { MenuCard } from '../../../components/ui/MenuCard';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Notice } from '../../../components/ui/Notice';
import { OnlineButton } from '../../../components/ui/OnlineButton';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useAccountDeletion, useDataExport } from '../../../hooks/useAccount';
import { useToast } from '../../../hooks/useToast';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const CONSEQUENCE_ICONS = {
  immediate: 'eye-off-outline',
  erased: 'trash-outline',
  retained: 'chatbubbles-outline',
};

export default function AccountDeletionScreen() {
  const { t } = useTranslation('settings');
  const { showSuccess } = useToast();
  const accountDeletion = useAccountDeletion();
  const dataExport = useDataExport();
  const { control, submitForm, isSubmitting } = useValidatedForm({
    schema: deletionConfirmationSchema,
    defaultValues: { confirmation: '' },
    onSubmit: async () => {
      await accountDeletion.mutateAsync();
      showSuccess(t('deletion.requested'));
    },
  });

  return (
    <Screen header={<Header title={t('deletion.title')} />}>
      <ScrollContent>
        <Notice tone="error" icon="warning-outline" message={t('deletion.warning')} />
        <MenuCard>
          {Object.entries(CONSEQUENCE_ICONS).map(([consequence, icon]) => (
            <MenuRow
              key={consequence}
              icon={icon}
              label={t(`deletion.${consequence}.title`)}
              description={t(`deletion.${consequence}.description`)}
            />
          ))}
        </MenuCard>
        <MenuCard>
          <DataExportRow dataExport={dataExport} />
        </MenuCard>
        <FormTextField
          control={control}
          name="confirmation"
          label={t('deletion.confirmation', { keyword: DELETION_KEYWORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <OnlineButton
          isLarge
          variant="danger"
          label={t('deletion.submit')}
          isPending={isSubmitting}
          disabled={dataExport.isPending}
          onPress={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}

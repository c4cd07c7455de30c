import { BUSINESS_TYPES } from '@chairwell/common/enums/listingEnums.js';
import { MAX_DESCRIPTION_LENGTH } from '@chairwell/common/limits.js';
import { businessSchema } from '@chairwell/common/schemas/businessSchemas.js';
import { useTranslation } from 'react-i18next';
import { useBusinessSave } from '../../hooks/useBusinesses';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { buildBusinessFormValues, buildBusinessInput } from '../../utils/businessFormValues';
import { DiscardGuard } from '../form/DiscardGuard';
import { FormEnumChips } from '../form/FormEnumChips';
import { FormTextField } from '../form/FormTextField';
import { FormLocationField } from '../location/FormLocationField';
import { FormPhotosField } from '../media/FormPhotosField';
import { ActionBar } from '../ui/ActionBar';
import { Card } from '../ui/Card';
import { OnlineButton } from '../ui/OnlineButton';
import { ScrollContent } from '../ui/ScrollContent';

/** Edits `business`, or creates one if it is undefined. `header` and `footer` scroll with the fields. */
export function BusinessForm({ business, header, footer, onSaved }) {
  const { t } = useTranslation('business');
  const { showSuccess } = useToast();
  const businessSave = useBusinessSave(business?.id);
  const { control, submitForm, isSubmitting } = useValidatedForm({
    schema: businessSchema,
    defaultValues: buildBusinessFormValues(business),
    buildInput: buildBusinessInput,
    onSubmit: async (values) => {
      await businessSave.mutateAsync(values);
      showSuccess(t('form.saved'));
      onSaved?.();
    },
  });

  return (
    <>
      <ScrollContent>
        {header}
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('form.name')}
            icon="storefront-outline"
            autoCapitalize="words"
            autoComplete="organization"
            returnKeyType="done"
          />
          <FormEnumChips
            control={control}
            name="type"
            enumName="businessType"
            label={t('form.type')}
            values={BUSINESS_TYPES}
          />
          <FormLocationField
            control={control}
            name="addressLabel"
            label={t('form.address')}
            hint={t('form.addressHint')}
            isAddress
          />
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="description"
            label={t('form.description')}
            placeholder={t('form.descriptionExample')}
            characterLimit={MAX_DESCRIPTION_LENGTH}
            multiline
          />
          <FormPhotosField control={control} name="photoMediaIds" label={t('form.photos')} />
        </Card>
        {footer}
      </ScrollContent>
      <ActionBar>
        <OnlineButton label={t('common:actions.save')} isPending={isSubmitting} onPress={submitForm} />
      </ActionBar>
      <DiscardGuard control={control} />
    </>
  );
}

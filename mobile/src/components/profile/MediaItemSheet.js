import { MAX_CAPTION_LENGTH } from '@chairwell/common/limits.js';
import { captionChangeSchema } from '@chairwell/common/schemas/mediaSchemas.js';
import { useTranslation } from 'react-i18next';
import { useCaptionChange } from '../../hooks/useMedia';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { DeleteMediaButton } from '../media/DeleteMediaButton';

/** Captions or deletes `item`, a portfolio photo or a certification. `children` show the item. */
export function MediaItemSheet({ title, item, onClose, children }) {
  const { t } = useTranslation('profile');
  const captionChange = useCaptionChange(item.id);
  const form = useValidatedForm({
    schema: captionChangeSchema,
    defaultValues: { caption: item.caption ?? '' },
    onSubmit: async (values) => {
      await captionChange.mutateAsync(values);
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} submitLabel={t('common:actions.save')} onClose={onClose}>
      {children}
      <FormTextField
        control={form.control}
        name="caption"
        label={t(`caption.${item.kind}`)}
        placeholder={item.fileName ?? undefined}
        characterLimit={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <DeleteMediaButton item={item} />
    </FormSheet>
  );
}

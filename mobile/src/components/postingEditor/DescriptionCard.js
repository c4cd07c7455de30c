import { MAX_DESCRIPTION_LENGTH } from '@chairwell/common/limits.js';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';
import { FormPhotosField } from '../media/FormPhotosField';
import { Card } from '../ui/Card';

export function DescriptionCard({ control, kind }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  return (
    <Card title={t('details')}>
      <FormTextField
        control={control}
        name="description"
        label={t('description')}
        placeholder={t(`${kind}.descriptionExample`)}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FormPhotosField control={control} name="photoMediaIds" label={t('photos')} hint={t('photosHint')} />
    </Card>
  );
}

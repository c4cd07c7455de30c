import { useTranslation } from 'react-i18next';
import { FormField } from '../form/FormField';
import { ExpiryField } from '../posting/ExpiryField';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

export function PublishingCard({ control, kind, timeZone, isDraft }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  return (
    <Card title={t('publishing')}>
      {isDraft && <ExpiryField control={control} timeZone={timeZone} />}
      {kind === 'job' && (
        <FormField control={control} name="resumeRequired">
          {(inputProps) => (
            <SwitchRow icon="document-text-outline" label={t('resumeRequired')} {...inputProps} />
          )}
        </FormField>
      )}
      <Notice icon="globe-outline" message={t('publicNotice')} />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { UploadButton } from './UploadButton';
import { UploadRow } from './UploadRow';

/** Shows `uploads`, and offers to add more until they and the `storedCount` items reach `maxCount`. */
export function UploadList({
  kind,
  addLabel,
  buttonVariant,
  uploads,
  storedCount,
  maxCount,
  onAdd,
  onUploaded,
  onRemove,
}) {
  const { t } = useTranslation('media');
  const usedCount = storedCount + uploads.length;
  return (
    <Column gap="md">
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onUploaded={onUploaded}
          onRemove={() => onRemove(upload.id)}
        />
      ))}
      {usedCount < maxCount ? (
        <UploadButton
          kind={kind}
          label={addLabel}
          variant={buttonVariant}
          maxCount={maxCount - usedCount}
          onPick={onAdd}
        />
      ) : (
        <Text variant="footnote" color="onSurfaceVariant">
          {t('errors.media_limit_reached', { limit: maxCount })}
        </Text>
      )}
    </Column>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isUpload } from '../../hooks/useUpload';
import { FormField } from '../form/FormField';
import { Avatar } from '../media/Avatar';
import { UploadButton } from '../media/UploadButton';
import { UploadRow } from '../media/UploadRow';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

function AvatarInput({ displayName, value, onChange }) {
  const { t } = useTranslation('profile');
  const [previousMediaId, setPreviousMediaId] = useState(null);

  function handlePick([upload]) {
    setPreviousMediaId(value);
    onChange(upload);
  }

  if (isUpload(value)) {
    return <UploadRow upload={value} onUploaded={onChange} onRemove={() => onChange(previousMediaId)} />;
  }
  return (
    <Row gap="md">
      <Avatar mediaId={value} name={displayName} size={64} />
      <Column isFlexible>
        <UploadButton
          kind="avatar"
          icon={null}
          label={t(value ? 'fields.changeAvatar' : 'fields.addAvatar')}
          onPick={handlePick}
        />
      </Column>
      {value && (
        <IconButton icon="trash-outline" label={t('media:removePhoto')} onPress={() => onChange(null)} />
      )}
    </Row>
  );
}

export function AvatarField({ control }) {
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <FormField control={control} name="avatarMediaId">
      {(inputProps) => <AvatarInput displayName={displayName} {...inputProps} />}
    </FormField>
  );
}

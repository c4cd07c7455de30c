import { MAX_BUSINESS_PHOTO_COUNT } from '@chairwell/common/mediaRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUpload } from '../../hooks/useUpload';
import { FormField } from '../form/FormField';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { PhotoPositionControls } from './PhotoPositionControls';
import { SortablePhotoGrid } from './SortablePhotoGrid';
import { UploadList } from './UploadList';

function getEntryId(entry) {
  return isUpload(entry) ? entry.id : entry;
}

function PhotosInput({ value: entries, onChange }) {
  const { t } = useTranslation('media');
  const [selectedId, setSelectedId] = useState(null);
  const uploads = entries.filter(isUpload);
  const photos = entries.filter((entry) => !isUpload(entry)).map((id) => ({ id }));
  const selectedIndex = photos.findIndex((photo) => photo.id === selectedId);

  function handleReorder(reorderedPhotos) {
    onChange([...reorderedPhotos.map((photo) => photo.id), ...uploads]);
  }

  function removeEntry(id) {
    onChange(entries.filter((entry) => getEntryId(entry) !== id));
  }

  return (
    <Column gap="sm">
      <SortablePhotoGrid photos={photos} onReorder={handleReorder} onPress={setSelectedId} />
      <UploadList
        kind="business"
        addLabel={t('addPhotos')}
        uploads={uploads}
        storedCount={photos.length}
        maxCount={MAX_BUSINESS_PHOTO_COUNT}
        onAdd={(newUploads) => onChange([...entries, ...newUploads])}
        onUploaded={(id) => onChange(entries.map((entry) => (getEntryId(entry) === id ? id : entry)))}
        onRemove={removeEntry}
      />
      {selectedIndex >= 0 && (
        <Sheet
          title={t('photoPosition', { position: selectedIndex + 1, total: photos.length })}
          onClose={() => setSelectedId(null)}
          actions={
            <Button variant="danger" label={t('removePhoto')} onPress={() => removeEntry(selectedId)} />
          }
        >
          <PhotoPositionControls photos={photos} index={selectedIndex} onReorder={handleReorder} />
        </Sheet>
      )}
    </Column>
  );
}

/** The form value is an array of media ids and unfinished uploads, validated by `photoMediaIdsSchema`. */
export function FormPhotosField({ control, name, label, hint }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {(inputProps) => <PhotosInput {...inputProps} />}
    </FormField>
  );
}

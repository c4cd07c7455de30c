import { MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoGrid } from '../media/PhotoGrid';
import { UploadList } from '../media/UploadList';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ProfileSection } from './ProfileSection';

/** The portfolio on the Profile tab. The tab stays mounted, so its uploads continue on other screens. */
export function OwnPortfolio({ photos, onEdit }) {
  const { t } = useTranslation('profile');
  const [uploads, setUploads] = useState([]);
  const hasPhotos = photos.length > 0;

  function addUploads(newUploads) {
    setUploads((currentUploads) => [...currentUploads, ...newUploads]);
  }

  function removeUpload(uploadId) {
    setUploads((currentUploads) => currentUploads.filter((upload) => upload.id !== uploadId));
  }

  const editButton = (
    <Chip
      icon="create-outline"
      label={t('common:actions.edit')}
      aria-label={t('portfolio.edit')}
      onPress={onEdit}
    />
  );
  return (
    <ProfileSection title={t('portfolio.title')} action={hasPhotos && editButton}>
      {hasPhotos && <PhotoGrid photos={photos} />}
      {!hasPhotos && uploads.length === 0 && (
        <Card style={styles.emptyCard}>
          <EmptyState
            icon="images-outline"
            title={t('portfolio.emptyTitle')}
            message={t('portfolio.emptyMessage')}
          />
        </Card>
      )}
      <UploadList
        kind="portfolio"
        addLabel={t('media:addPhotos')}
        buttonVariant="primary"
        uploads={uploads}
        storedCount={photos.length}
        maxCount={MEDIA_KIND_RULES.portfolio.maxCount}
        onAdd={addUploads}
        onUploaded={removeUpload}
        onRemove={removeUpload}
      />
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
});

import { MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnMedia, usePortfolioReorder } from '../../hooks/useMedia';
import { useToast } from '../../hooks/useToast';
import { PhotoPositionControls } from '../media/PhotoPositionControls';
import { SortablePhotoGrid } from '../media/SortablePhotoGrid';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { MediaItemSheet } from './MediaItemSheet';
import { UploadsField } from './UploadsField';

export function PortfolioCard({ control }) {
  const { t } = useTranslation('profile');
  const { showError } = useToast();
  const query = useOwnMedia('portfolio');
  const reorder = usePortfolioReorder();
  const [selectedId, setSelectedId] = useState(null);
  // The new order shows at once, and reverts if the request fails.
  const photos = reorder.isPending ? reorder.variables : (query.data ?? []);
  const selectedIndex = photos.findIndex((photo) => photo.id === selectedId);

  function handleReorder(reorderedPhotos) {
    reorder.mutate(reorderedPhotos, { onError: showError });
  }

  return (
    <Card title={t('portfolio.title')}>
      <Text variant="footnote" color="onSurfaceVariant">
        {t('portfolio.hint', { limit: MEDIA_KIND_RULES.portfolio.maxCount })}
      </Text>
      <SortablePhotoGrid photos={photos} onReorder={handleReorder} onPress={setSelectedId} />
      <UploadsField control={control} kind="portfolio" query={query} addLabel={t('media:addPhotos')} />
      {selectedIndex >= 0 && (
        <MediaItemSheet
          title={t('media:photoPosition', { position: selectedIndex + 1, total: photos.length })}
          item={photos[selectedIndex]}
          onClose={() => setSelectedId(null)}
        >
          <PhotoPositionControls photos={photos} index={selectedIndex} onReorder={handleReorder} />
        </MediaItemSheet>
      )}
    </Card>
  );
}

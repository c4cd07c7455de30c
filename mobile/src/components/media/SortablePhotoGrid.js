import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { ScrollContext } from '../../context/ScrollContext';
import { radius, spacing } from '../../theme';
import { listPhotoMoves } from '../../utils/photoMoves';
import { Text } from '../ui/Text';
import { MediaImage } from './MediaImage';

function SortablePhoto({ photos, photo, index, onReorder, onPress }) {
  const { t } = useTranslation('media');
  const moves = listPhotoMoves(photos, index).filter((move) => move.isAllowed);
  const positionLabel = t('photoPosition', { position: index + 1, total: photos.length });

  function handleAccessibilityAction({ nativeEvent }) {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) {
      onReorder(move.reorderedPhotos);
    } else {
      onPress(photo.id);
    }
  }

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={[positionLabel, photo.caption].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'activate' }, ...moves.map(({ name }) => ({ name, label: t(name) }))]}
      onAccessibilityAction={handleAccessibilityAction}
      onTap={() => onPress(photo.id)}
    >
      <MediaImage mediaId={photo.id} size="thumbnail" style={styles.thumbnail} />
    </Sortable.Touchable>
  );
}

/** Calls `onReorder(photos)` after a drag or a screen reader's move action, and `onPress(id)` for a tap. */
export function SortablePhotoGrid({ photos, onReorder, onPress }) {
  const { t } = useTranslation('media');
  const { scrollViewRef } = use(ScrollContext);
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <Sortable.Grid
        data={photos}
        columns={3}
        rowGap={spacing.xs}
        columnGap={spacing.xs}
        scrollableRef={scrollViewRef}
        hapticsEnabled
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
        renderItem={({ item, index }) => (
          <SortablePhoto photos={photos} photo={item} index={index} onReorder={onReorder} onPress={onPress} />
        )}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t('reorderHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1, borderRadius: radius.sm },
});

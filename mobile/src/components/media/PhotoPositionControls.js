import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { listPhotoMoves } from '../../utils/photoMoves';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { MediaImage } from './MediaImage';

/** Shows the photo at `index`, with buttons that move it without dragging. */
export function PhotoPositionControls({ photos, index, onReorder }) {
  const { t } = useTranslation('media');
  return (
    <Row gap="lg">
      <MediaImage mediaId={photos[index].id} size="thumbnail" style={styles.preview} />
      <Column isFlexible>
        {listPhotoMoves(photos, index).map(({ name, icon, isAllowed, reorderedPhotos }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(name)}
            disabled={!isAllowed}
            onPress={() => onReorder(reorderedPhotos)}
          />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { width: 132, height: 132, borderRadius: radius.md },
});

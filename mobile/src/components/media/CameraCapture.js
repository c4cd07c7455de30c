import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { CameraViewfinder } from './CameraViewfinder';
import { FullScreenModal } from './FullScreenModal';

/** Takes a picture and shows it for review. The caller has obtained the camera permission. */
export function CameraCapture({ onConfirm, onClose }) {
  const { t } = useTranslation('media');
  const [picture, setPicture] = useState(null);
  return (
    <FullScreenModal title={t('camera.title')} onClose={onClose}>
      {picture ? (
        <>
          <Image
            source={picture.uri}
            contentFit="contain"
            accessibilityLabel={t('photo')}
            style={styles.fill}
          />
          <Row gap="md" style={styles.actions}>
            <Button
              isLarge
              variant="outline"
              label={t('camera.retake')}
              onPress={() => setPicture(null)}
              style={styles.fill}
            />
            <Button
              isLarge
              label={t('camera.confirm')}
              onPress={() => onConfirm(picture)}
              style={styles.fill}
            />
          </Row>
        </>
      ) : (
        <CameraViewfinder onCapture={setPicture} />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { padding: spacing.lg },
});

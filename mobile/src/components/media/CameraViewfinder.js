import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { radius, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

export function CameraViewfinder({ onCapture }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const { showError } = useToast();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  function handleError() {
    showError({ code: 'camera_unavailable' });
  }

  const capture = useMutation({
    mutationFn: () => cameraRef.current.takePictureAsync(),
    onSuccess: (picture) => onCapture(picture),
    onError: handleError,
  });

  return (
    <>
      <CameraView
        ref={cameraRef}
        facing={isFrontFacing ? 'front' : 'back'}
        flash={isFlashOn ? 'on' : 'off'}
        // Otherwise iOS saves a landscape picture sideways while the phone's rotation lock is on.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setIsReady(true)}
        onMountError={handleError}
        style={styles.camera}
      />
      <Row style={styles.controls}>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          label={t(isFlashOn ? 'camera.turnFlashOff' : 'camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!isReady || capture.isPending}
          onPress={() => capture.mutate()}
          style={[styles.shutter, { backgroundColor: colors.onNavy, borderColor: colors.primary }]}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={t('camera.switch')}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  controls: { justifyContent: 'space-evenly', paddingVertical: spacing.xl },
  shutter: { width: 72, height: 72, borderRadius: radius.full, borderWidth: 5 },
});

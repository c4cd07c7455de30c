import { Camera } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useFileSelection } from '../../hooks/useFileSelection';
import { pickLibraryPhotos, pickPdf, prepareCapturedPhoto } from '../../services/filePickers';
import { Button } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CameraCapture } from './CameraCapture';

/** Calls `onPick` with up to `maxCount` size-checked and compressed files, and then closes. */
export function PhotoSourceSheet({ title, maxCount, allowsPdf, onPick, onClose }) {
  const { t } = useTranslation('media');
  const { system } = useServices().adapters;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { selectFiles, isPending } = useFileSelection((files) => {
    onPick(files);
    onClose();
  });

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setIsCameraOpen(granted);
    setIsCameraDenied(!granted);
  }

  function handleCapture(picture) {
    setIsCameraOpen(false);
    selectFiles(() => prepareCapturedPhoto(picture));
  }

  const rowProps = { tone: 'accent', disabled: isPending };
  return (
    <Sheet title={title ?? t('source.title')} onClose={onClose}>
      <View>
        <MenuRow icon="camera-outline" label={t('source.camera')} onPress={openCamera} {...rowProps} />
        <MenuRow
          icon="images-outline"
          label={t('source.library')}
          onPress={() => selectFiles(() => pickLibraryPhotos(maxCount))}
          {...rowProps}
        />
        {allowsPdf && (
          <MenuRow
            icon="document-text-outline"
            label={t('source.pdf')}
            onPress={() => selectFiles(pickPdf)}
            {...rowProps}
          />
        )}
      </View>
      {isPending && <Notice aria-live="polite" icon="hourglass-outline" message={t('source.preparing')} />}
      {isCameraDenied && (
        <>
          <Notice role="alert" tone="warning" message={t('camera.denied')} />
          <Button variant="outline" label={t('common:actions.openSettings')} onPress={system.openSettings} />
        </>
      )}
      {isCameraOpen && <CameraCapture onConfirm={handleCapture} onClose={() => setIsCameraOpen(false)} />}
    </Sheet>
  );
}

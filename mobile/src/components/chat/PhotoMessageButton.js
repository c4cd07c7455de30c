import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/useToast';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { IconButton } from '../ui/IconButton';

const MAX_PHOTOS_PER_SELECTION = 5;

/** Queues each picked photo as its own message. */
export function PhotoMessageButton({ conversationId }) {
  const { t } = useTranslation('chat');
  const { chatService } = useServices();
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <IconButton icon="camera-outline" label={t('composer.addPhoto')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PhotoSourceSheet
          maxCount={MAX_PHOTOS_PER_SELECTION}
          onPick={(files) => chatService.enqueuePhotos(conversationId, files).catch(showError)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

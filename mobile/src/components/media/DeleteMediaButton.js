import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaDeletion } from '../../hooks/useMedia';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Deletes `item`, a portfolio photo, resume or certification, after a confirmation. */
export function DeleteMediaButton({ item }) {
  const { t } = useTranslation('media');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const deletion = useMediaDeletion(item.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    deletion.mutate(undefined, { onError: showError });
  }

  return (
    <>
      <Button
        variant="danger"
        label={t(`deletion.${item.kind}.action`)}
        disabled={!isOnline}
        isPending={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t(`deletion.${item.kind}.title`)}
          message={t(`deletion.${item.kind}.message`)}
          confirmLabel={t('common:actions.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

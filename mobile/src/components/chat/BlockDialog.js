import { useTranslation } from 'react-i18next';
import { useBlockCreation } from '../../hooks/useBlocks';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function BlockDialog({ userId, onClose, onBlocked }) {
  const { t } = useTranslation('chat');
  const { showError, showSuccess } = useToast();
  const blockCreation = useBlockCreation();

  function handleSuccess() {
    showSuccess(t('blockDialog.success'));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmDialog
      title={t('blockDialog.title')}
      message={t('blockDialog.message')}
      confirmLabel={t('blockDialog.confirm')}
      isDestructive
      isPending={blockCreation.isPending}
      onConfirm={() => blockCreation.mutate(userId, { onSuccess: handleSuccess, onError: showError })}
      onCancel={onClose}
    />
  );
}

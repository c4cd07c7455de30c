import { useTranslation } from 'react-i18next';
import { useApplicationStatusChange } from '../../hooks/useApplications';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Confirms a closed `status`, which is final, and sets it. */
export function CloseApplicationDialog({ application, status, onClose, onSuccess }) {
  const { t } = useTranslation('applications');
  const { showError, showSuccess } = useToast();
  const statusChange = useApplicationStatusChange(application.id);

  function handleSuccess() {
    onClose();
    onSuccess?.();
    showSuccess(t(`close.${status}.success`));
  }

  return (
    <ConfirmDialog
      title={t(`close.${status}.title`)}
      message={t(`close.${status}.message`)}
      confirmLabel={t(`close.${status}.confirm`)}
      isDestructive={status !== 'hired'}
      isPending={statusChange.isPending}
      onConfirm={() => statusChange.mutateAsync(status).then(handleSuccess, showError)}
      onCancel={onClose}
    />
  );
}

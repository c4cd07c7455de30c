import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingStatusChange } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SwitchRow } from '../ui/SwitchRow';

export function CloseListingDialog({ listingId, hasApplicants = true, onClose }) {
  const { t } = useTranslation('posting');
  const { showError, showSuccess } = useToast();
  const statusChange = useListingStatusChange(listingId);
  const [keepApplications, setKeepApplications] = useState(false);

  function handleSuccess() {
    showSuccess(t('close.success'));
    onClose();
  }

  function handleConfirm() {
    statusChange.mutateAsync({ status: 'closed', keepApplications }).then(handleSuccess, showError);
  }

  return (
    <ConfirmDialog
      title={t('close.title')}
      message={t('close.message')}
      confirmLabel={t('close.label')}
      cancelLabel={t('close.cancel')}
      isDestructive
      isPending={statusChange.isPending}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {hasApplicants && (
        <SwitchRow
          label={t('close.keepApplications')}
          description={keepApplications ? t('close.applicationsKept') : t('close.applicationsRejected')}
          value={keepApplications}
          onChange={setKeepApplications}
        />
      )}
    </ConfirmDialog>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterviewCancellation } from '../../hooks/useInterviews';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OnlineButton } from '../ui/OnlineButton';

export function CancelInterviewButton({ applicationId }) {
  const { t } = useTranslation('interviews');
  const { showError, showSuccess } = useToast();
  const cancellation = useInterviewCancellation(applicationId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSuccess() {
    setIsDialogOpen(false);
    showSuccess(t('cancel.success'));
  }

  return (
    <>
      <OnlineButton variant="ghost" label={t('cancel.label')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('cancel.title')}
          message={t('cancel.message')}
          confirmLabel={t('cancel.label')}
          cancelLabel={t('cancel.keep')}
          isDestructive
          isPending={cancellation.isPending}
          onConfirm={() => cancellation.mutateAsync().then(handleSuccess, showError)}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

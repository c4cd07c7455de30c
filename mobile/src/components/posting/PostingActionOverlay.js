import { hasAvailabilityEnded } from '@chairwell/common/listingExpiry.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDraftDeletion } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { navigateBack } from '../../utils/navigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CloseListingDialog } from './CloseListingDialog';
import { ExpirySheet } from './ExpirySheet';

function DeleteDraftDialog({ listingId, onClose }) {
  const { t } = useTranslation('posting');
  const { showError, showSuccess } = useToast();
  const draftDeletion = useDraftDeletion(listingId);

  function handleSuccess() {
    showSuccess(t('delete.success'));
    navigateBack();
  }

  return (
    <ConfirmDialog
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isPending={draftDeletion.isPending}
      onConfirm={() => draftDeletion.mutateAsync().then(handleSuccess, showError)}
      onCancel={onClose}
    />
  );
}

function PastAvailabilityDialog({ listingId, onClose }) {
  const { t } = useTranslation('posting');

  function handleConfirm() {
    onClose();
    router.push(`/listings/${listingId}/edit`);
  }

  return (
    <ConfirmDialog
      title={t('manage.updateDates')}
      message={t('validation.availability_ended')}
      confirmLabel={t('manage.edit')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

/** The sheet or dialog of an action that needs a date or a confirmation. */
export function PostingActionOverlay({ listing, actionName, onClose }) {
  if (actionName === 'close') {
    return (
      <CloseListingDialog
        listingId={listing.id}
        hasApplicants={listing.applicantCount > 0}
        onClose={onClose}
      />
    );
  }
  if (actionName === 'delete') {
    return <DeleteDraftDialog listingId={listing.id} onClose={onClose} />;
  }
  if (hasAvailabilityEnded(listing)) {
    return <PastAvailabilityDialog listingId={listing.id} onClose={onClose} />;
  }
  return <ExpirySheet listing={listing} actionName={actionName} onClose={onClose} />;
}

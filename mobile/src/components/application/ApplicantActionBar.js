import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { isListingActionAllowed } from '@chairwell/common/listingStatus.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '../chat/MessageButton';
import { ProposeTimesButton } from '../interview/ProposeTimesButton';
import { CloseListingDialog } from '../posting/CloseListingDialog';
import { ActionBar } from '../ui/ActionBar';
import { Row } from '../ui/Layout';
import { ChangeStatusButton } from './ChangeStatusButton';

export function ApplicantActionBar({ application }) {
  const { t } = useTranslation('applications');
  const [isCloseListingDialogOpen, setIsCloseListingDialogOpen] = useState(false);
  const { applicant, listing, proId, status } = application;
  const messageButtonProps = { listingId: listing.id, proId, label: t('message') };

  function handleHired() {
    setIsCloseListingDialogOpen(isListingActionAllowed('close', listing.status));
  }

  return (
    <ActionBar>
      {isApplicationActive(status) ? (
        <Row>
          {applicant && <MessageButton isIconOnly {...messageButtonProps} />}
          {applicant && <ProposeTimesButton isIconOnly application={application} />}
          <ChangeStatusButton application={application} onHired={handleHired} />
        </Row>
      ) : (
        <MessageButton variant="outline" {...messageButtonProps} />
      )}
      {isCloseListingDialogOpen && (
        <CloseListingDialog listingId={listing.id} onClose={() => setIsCloseListingDialogOpen(false)} />
      )}
    </ActionBar>
  );
}

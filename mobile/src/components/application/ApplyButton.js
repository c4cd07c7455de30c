import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnMedia } from '../../hooks/useMedia';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { OnlineButton } from '../ui/OnlineButton';
import { ApplySheet } from './ApplySheet';
import { STATUS_APPEARANCE } from './statusAppearance';

function ApplicationLinkButton({ application: { id, status } }) {
  const { t } = useTranslation('applications');
  return (
    <Button
      variant="outline"
      icon={STATUS_APPEARANCE[status].icon}
      label={t(`status.${status}`)}
      onPress={() => router.navigate(`/applications/${id}`)}
    />
  );
}

function ApplySheetButton({ listing }) {
  const { t } = useTranslation('applications');
  const { showError } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const resumeQuery = useOwnMedia('resume');

  // The sheet needs the loaded resume, because an application that is sent without it cannot be sent again.
  async function handlePress() {
    const { data, error } = resumeQuery.data ? resumeQuery : await resumeQuery.refetch();
    if (data) {
      setIsSheetOpen(true);
    } else if (error) {
      showError(error);
    }
  }

  return (
    <>
      <OnlineButton
        label={t('apply.open')}
        disabled={!listing.isVisible}
        isPending={resumeQuery.isLoading}
        onPress={handlePress}
      />
      {isSheetOpen && <ApplySheet listing={listing} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Opens the apply sheet. After applying, it shows the status and opens the application. */
export function ApplyButton({ listing }) {
  const { application } = listing;
  return application ? (
    <ApplicationLinkButton application={application} />
  ) : (
    <ApplySheetButton listing={listing} />
  );
}

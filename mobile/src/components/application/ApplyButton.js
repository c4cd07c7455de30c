import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnMedia } from '../../hooks/useMedia';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Loaded before the sheet opens, so that an immediate submit includes the resume.
  const resumeQuery = useOwnMedia('resume');
  return (
    <>
      <OnlineButton
        label={t('apply.open')}
        disabled={!listing.isVisible}
        isPending={resumeQuery.isLoading}
        onPress={() => setIsSheetOpen(true)}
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

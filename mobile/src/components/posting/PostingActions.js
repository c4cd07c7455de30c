import { isListingActionAllowed, LISTING_ACTIONS } from '@chairwell/common/listingStatus.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListingStatusChange } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { PostingActionOverlay } from './PostingActionOverlay';

const ACTIONS = [
  { name: 'publish', icon: 'megaphone-outline', tone: 'success' },
  { name: 'resume', icon: 'play-outline', tone: 'success', isImmediate: true },
  { name: 'reactivate', icon: 'refresh-outline', tone: 'success' },
  { name: 'extend', icon: 'calendar-outline', tone: 'info' },
  { name: 'pause', icon: 'pause-outline', tone: 'warning', isImmediate: true },
  { name: 'close', icon: 'close-circle-outline', tone: 'error' },
  { name: 'delete', icon: 'trash-outline', tone: 'error' },
];

/** Lists the actions that the listing's status allows. The overlay of `initialActionName` opens at once. */
export function PostingActions({ listing, initialActionName }) {
  const { t } = useTranslation('posting');
  const { showError, showSuccess } = useToast();
  const isOnline = useIsOnline();
  const statusChange = useListingStatusChange(listing.id);
  const [openActionName, setOpenActionName] = useState(initialActionName);
  const actions = ACTIONS.filter(({ name }) => isListingActionAllowed(name, listing.status));
  const hasOverlay = actions.some(({ name, isImmediate }) => name === openActionName && !isImmediate);

  function handlePress({ name, isImmediate }) {
    setOpenActionName(name);
    if (isImmediate) {
      statusChange.mutate(
        { status: LISTING_ACTIONS[name].toStatus },
        { onSuccess: () => showSuccess(t(`${name}.success`)), onError: showError },
      );
    }
  }

  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('manage.offline')} />}
      <MenuCard>
        {actions.map((action) => (
          <MenuRow
            key={action.name}
            icon={action.icon}
            tone={action.tone}
            label={t(`${action.name}.label`)}
            disabled={!isOnline || statusChange.isPending}
            onPress={() => handlePress(action)}
          />
        ))}
      </MenuCard>
      {hasOverlay && (
        <PostingActionOverlay
          listing={listing}
          actionName={openActionName}
          onClose={() => setOpenActionName(null)}
        />
      )}
    </>
  );
}

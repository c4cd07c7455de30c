import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedListingToggle } from '../../hooks/useSavedListings';
import { IconButton } from '../ui/IconButton';

export function SaveListingButton({ listing, ...iconButtonProps }) {
  const { t } = useTranslation('saved');
  const isOnline = useIsOnline();
  const { isSaved, toggleSaved } = useSavedListingToggle(listing.id);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accent' : 'onSurfaceVariant'}
      label={t(isSaved ? 'listings.remove' : 'listings.add', { title: listing.title })}
      disabled={!isOnline}
      onPress={toggleSaved}
      {...iconButtonProps}
    />
  );
}

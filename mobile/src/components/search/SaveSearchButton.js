import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedSearchToggle } from '../../hooks/useSavedSearches';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

export function SaveSearchButton({ criteria }) {
  const { t } = useTranslation('search');
  const isNarrowScreen = useIsNarrowScreen();
  const isOnline = useIsOnline();
  const { isSaved, isPending, toggleSaved } = useSavedSearchToggle(criteria);
  const buttonProps = {
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    label: t(isSaved ? 'toolbar.alertsOn' : 'toolbar.saveSearch'),
    disabled: isPending || !isOnline,
    onPress: toggleSaved,
  };
  return isNarrowScreen ? (
    <IconButton color={isSaved ? 'accent' : 'onSurfaceVariant'} {...buttonProps} />
  ) : (
    <Chip isSelected={isSaved} {...buttonProps} />
  );
}

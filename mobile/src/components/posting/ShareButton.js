import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/useToast';
import { IconButton } from '../ui/IconButton';

/** Opens the system share sheet with the listing's public page, which only a visible listing has. */
export function ShareButton({ listing }) {
  const { t } = useTranslation('posting');
  const { adapters } = useServices();
  const { showError } = useToast();

  async function handlePress() {
    const message = t('share.message', { title: listing.title, businessName: listing.business.name });
    try {
      await adapters.system.shareLink({ message, url: listing.shareUrl });
    } catch (error) {
      showError(error);
    }
  }

  return (
    listing.isVisible && <IconButton icon="share-outline" label={t('share.label')} onPress={handlePress} />
  );
}

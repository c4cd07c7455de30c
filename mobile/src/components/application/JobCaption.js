import { useTranslation } from 'react-i18next';
import { IconCaption } from '../listing/IconCaption';

export function JobCaption({ listing: { title, business } }) {
  const { t } = useTranslation();
  return (
    <IconCaption
      icon="briefcase-outline"
      text={title ? `${title} · ${business.name}` : t('removedListing')}
    />
  );
}

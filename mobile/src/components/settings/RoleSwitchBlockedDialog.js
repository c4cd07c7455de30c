import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';

const APPLICATION_TABS = { pro: 'applications', owner: 'applicants' };

export function RoleSwitchBlockedDialog({ openListingCount, activeApplicationCount, onClose }) {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const tabName = openListingCount > 0 ? 'postings' : APPLICATION_TABS[user.role];

  function handleConfirm() {
    onClose();
    router.dismissTo(`/${tabName}`);
  }

  return (
    <ConfirmDialog
      title={t('role.blocked.title')}
      message={t(`role.blocked.${user.role}`)}
      confirmLabel={t('role.blocked.openTab', { tab: t(`common:tabs.${tabName}`) })}
      cancelLabel={t('common:actions.close')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {openListingCount > 0 && (
        <Notice
          tone="warning"
          icon="megaphone-outline"
          message={t('role.blocked.listings', { count: openListingCount })}
        />
      )}
      {activeApplicationCount > 0 && (
        <Notice
          tone="warning"
          icon="document-text-outline"
          message={t('role.blocked.applications', { count: activeApplicationCount })}
        />
      )}
    </ConfirmDialog>
  );
}

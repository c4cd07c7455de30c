import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRoleChange } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { getEntryPath } from '../../utils/entryPath';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { RoleSwitchBlockedDialog } from './RoleSwitchBlockedDialog';

const BLOCKED_ERROR_CODE = 'role_switch_blocked';

export function RoleSwitchDialog({ role, onClose }) {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const roleChange = useRoleChange();

  function handleError(error) {
    if (error.code !== BLOCKED_ERROR_CODE) {
      showError(error);
    }
  }

  function handleConfirm() {
    roleChange.mutate(role, {
      onSuccess: (user) => router.replace(getEntryPath(user)),
      onError: handleError,
    });
  }

  if (roleChange.error?.code === BLOCKED_ERROR_CODE) {
    return <RoleSwitchBlockedDialog {...roleChange.error.details} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title={t(`role.${role}.title`)}
      message={t(`role.${role}.message`)}
      confirmLabel={t('role.confirm')}
      isPending={roleChange.isPending}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

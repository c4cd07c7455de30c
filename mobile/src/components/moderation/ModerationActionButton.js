import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OnlineButton } from '../ui/OnlineButton';

const DESTRUCTIVE_ACTIONS = ['remove_listing', 'remove_message', 'suspend_user'];

/** Asks for confirmation, and then runs `mutation` with `action`. */
export function ModerationActionButton({ action, mutation }) {
  const { t } = useTranslation('moderation');
  const { showError, showSuccess } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isDestructive = DESTRUCTIVE_ACTIONS.includes(action);
  const label = t(`actions.${action}.label`);

  // Success unmounts this button, and `mutate` skips the callbacks of an unmounted component.
  async function handleConfirm() {
    await mutation.mutateAsync(action).then(() => showSuccess(t(`actions.${action}.result`)), showError);
    setIsDialogOpen(false);
  }

  return (
    <>
      <OnlineButton
        variant={isDestructive ? 'danger' : 'outline'}
        label={label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={label}
          message={t(`actions.${action}.message`)}
          confirmLabel={label}
          isDestructive={isDestructive}
          isPending={mutation.isPending}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessDeletion } from '../../hooks/useBusinesses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export function DeleteBusinessButton({ business }) {
  const { t } = useTranslation('business');
  const { showError, showSuccess } = useToast();
  const isOnline = useIsOnline();
  const businessDeletion = useBusinessDeletion(business.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function handleConfirm() {
    await businessDeletion.mutateAsync().then(() => showSuccess(t('delete.success')), showError);
    setIsDialogOpen(false);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="onSurfaceVariant"
        fill="transparent"
        label={t('delete.label', { name: business.name })}
        disabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('delete.title', { name: business.name })}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isPending={businessDeletion.isPending}
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

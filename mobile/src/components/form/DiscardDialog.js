import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DiscardDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

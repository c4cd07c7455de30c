import { useTranslation } from 'react-i18next';
import { useBlockRemoval } from '../../hooks/useBlocks';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';

export function BlockedUserCard({ block, disabled }) {
  const { t } = useTranslation('chat');
  const { formatDate } = useFormatters();
  const { showError, showSuccess } = useToast();
  const blockRemoval = useBlockRemoval();
  const name = block.blockedName ?? t('common:deletedAccount');

  function handleUnblock() {
    blockRemoval.mutate(block.blockedId, {
      onSuccess: () => showSuccess(t('blockedUsers.success', { name })),
      onError: showError,
    });
  }

  return (
    <MenuCard>
      <MenuRow
        label={name}
        description={t('blockedUsers.blockedOn', { date: formatDate(block.createdAt) })}
        trailing={
          <Button
            variant="outline"
            label={t('blockedUsers.unblock')}
            disabled={disabled}
            isPending={blockRemoval.isPending}
            onPress={handleUnblock}
          />
        }
      />
    </MenuCard>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { navigateBack } from '../../utils/navigation';
import { BlockDialog } from '../chat/BlockDialog';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { ReportSheet } from './ReportSheet';

/** Offers to report the target, or to block its author, `userId`. Renders nothing for the author. */
export function ReportMenuButton({ targetType, targetId, userId }) {
  const { t } = useTranslation('moderation');
  const { user } = useSession();
  const [overlayName, setOverlayName] = useState(null);

  function closeOverlay() {
    setOverlayName(null);
  }

  if (userId === user.id) {
    return null;
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu.title')} onPress={() => setOverlayName('menu')} />
      {overlayName === 'menu' && (
        <Sheet title={t('menu.title')} onClose={closeOverlay}>
          <Column>
            <MenuRow
              icon="flag-outline"
              label={t(`report.title.${targetType}`)}
              onPress={() => setOverlayName('report')}
            />
            <MenuRow
              icon="ban-outline"
              tone="error"
              label={t('menu.block')}
              onPress={() => setOverlayName('block')}
            />
          </Column>
        </Sheet>
      )}
      {overlayName === 'report' && (
        <ReportSheet targetType={targetType} targetId={targetId} onClose={closeOverlay} />
      )}
      {overlayName === 'block' && (
        <BlockDialog userId={userId} onClose={closeOverlay} onBlocked={navigateBack} />
      )}
    </>
  );
}

import { isApplicationActive, listNextStatuses } from '@chairwell/common/applicationStatus.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicationStatusChange } from '../../hooks/useApplications';
import { useToast } from '../../hooks/useToast';
import { Column } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';
import { CloseApplicationDialog } from './CloseApplicationDialog';
import { STATUS_APPEARANCE } from './statusAppearance';

export function ChangeStatusButton({ application, onHired }) {
  const { t } = useTranslation('applications');
  const { showError, showSuccess } = useToast();
  const statusChange = useApplicationStatusChange(application.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unconfirmedStatus, setUnconfirmedStatus] = useState(null);
  const nextStatuses = listNextStatuses({ fromStatus: application.status, role: 'owner' });

  function handleSelect(status) {
    setIsSheetOpen(false);
    if (isApplicationActive(status)) {
      statusChange.mutate(status, {
        onSuccess: () => showSuccess(t('changeStatus.success')),
        onError: showError,
      });
    } else {
      setUnconfirmedStatus(status);
    }
  }

  return (
    <Column isFlexible>
      <OnlineButton
        label={t('changeStatus.title')}
        isPending={statusChange.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('changeStatus.title')} onClose={() => setIsSheetOpen(false)}>
          <Column>
            {nextStatuses.map((status) => (
              <MenuRow
                key={status}
                label={t(`status.${status}`)}
                description={t(`changeStatus.${status}`)}
                trailing={false}
                onPress={() => handleSelect(status)}
                {...STATUS_APPEARANCE[status]}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {unconfirmedStatus && (
        <CloseApplicationDialog
          application={application}
          status={unconfirmedStatus}
          onClose={() => setUnconfirmedStatus(null)}
          onSuccess={unconfirmedStatus === 'hired' ? onHired : undefined}
        />
      )}
    </Column>
  );
}

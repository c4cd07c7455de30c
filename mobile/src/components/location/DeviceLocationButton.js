import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { translateError } from '../../i18n/errorMessages';
import { readDeviceCoordinates } from '../../services/deviceLocation';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const PERMISSION_ERROR_CODES = ['location_denied', 'location_approximate'];

/** Calls `onLocate({ lat, lng })`, or explains why it cannot, followed by `fallbackHint`. */
export function DeviceLocationButton({ fallbackHint, isExact, isPending, onLocate }) {
  const { t } = useTranslation('location');
  const { system } = useServices().adapters;
  const positionRequest = useMutation({ mutationFn: readDeviceCoordinates });
  const { error } = positionRequest;

  return (
    <Column gap="sm">
      <Button
        variant="outline"
        icon="navigate-outline"
        label={t('useDeviceLocation')}
        isPending={isPending || positionRequest.isPending}
        onPress={() =>
          positionRequest.mutate({ isExact }, { onSuccess: (coordinates) => onLocate(coordinates) })
        }
      />
      {error && (
        <Notice role="alert" tone="warning" message={`${translateError(t, error)} ${fallbackHint}`} />
      )}
      {PERMISSION_ERROR_CODES.includes(error?.code) && (
        <Button variant="ghost" label={t('common:actions.openSettings')} onPress={system.openSettings} />
      )}
    </Column>
  );
}

import { suggestExpiryDate, suggestExtensionDate } from '@chairwell/common/listingExpiry.js';
import { LISTING_ACTIONS } from '@chairwell/common/listingStatus.js';
import { listingStatusSchema } from '@chairwell/common/schemas/listingSchemas.js';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useListingStatusChange } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ExpiryField } from './ExpiryField';

/** Asks for the expiry date that `actionName` ("publish", "extend" or "reactivate") needs, and applies it. */
export function ExpirySheet({ listing, actionName, onClose }) {
  const { t } = useTranslation('posting');
  const { notificationService } = useServices();
  const { formatDate } = useFormatters();
  const { showSuccess } = useToast();
  const statusChange = useListingStatusChange(listing.id);
  const isExtension = actionName === 'extend';
  const suggestDate = isExtension ? suggestExtensionDate : suggestExpiryDate;
  const { control, submitForm, isSubmitting } = useValidatedForm({
    schema: listingStatusSchema,
    defaultValues: { expiresOn: suggestDate(listing.expiresOn, listing.timeZone) },
    buildInput: (values) => ({ ...values, status: LISTING_ACTIONS[actionName].toStatus ?? listing.status }),
    onSubmit: async (change) => {
      await statusChange.mutateAsync(change);
      showSuccess(t(`${actionName}.success`));
      onClose();
      notificationService.requestPermission();
    },
  });
  const label = t(`${actionName}.label`);

  return (
    <Sheet
      title={label}
      onClose={onClose}
      actions={<OnlineButton label={label} isPending={isSubmitting} onPress={submitForm} />}
    >
      {isExtension && (
        <Text color="onSurfaceVariant">
          {t('extend.currentDate', { date: formatDate(listing.expiresOn) })}
        </Text>
      )}
      <ExpiryField
        control={control}
        timeZone={listing.timeZone}
        earliestDate={isExtension ? listing.expiresOn : undefined}
      />
    </Sheet>
  );
}

import { suggestExpiryDate, suggestExtensionDate } from '@chairwell/common/listingExpiry.js';
import { LISTING_ACTIONS } from '@chairwell/common/listingStatus.js';
import { listingStatusSchema } from '@chairwell/common/schemas/listingSchemas.js';
import { useTranslation } from 'react-i18next';
import { useListingStatusChange } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';
import { ExpiryField } from './ExpiryField';

/** Asks for the expiry date that `actionName` ("publish", "extend" or "reactivate") needs, and applies it. */
export function ExpirySheet({ listing, actionName, onClose }) {
  const { t } = useTranslation('posting');
  const { showSuccess } = useToast();
  const statusChange = useListingStatusChange(listing.id);
  const suggestDate = actionName === 'extend' ? suggestExtensionDate : suggestExpiryDate;
  const { control, submitForm, isSubmitting } = useValidatedForm({
    schema: listingStatusSchema,
    defaultValues: { expiresOn: suggestDate(listing.expiresOn, listing.timeZone) },
    buildInput: (values) => ({ ...values, status: LISTING_ACTIONS[actionName].toStatus ?? listing.status }),
    onSubmit: async (change) => {
      await statusChange.mutateAsync(change);
      showSuccess(t(`${actionName}.success`));
      onClose();
    },
  });
  const label = t(`${actionName}.label`);

  return (
    <Sheet
      title={label}
      onClose={onClose}
      actions={<OnlineButton label={label} isPending={isSubmitting} onPress={submitForm} />}
    >
      <ExpiryField control={control} timeZone={listing.timeZone} />
    </Sheet>
  );
}

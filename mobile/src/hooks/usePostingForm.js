import { listingSchema } from '@chairwell/common/schemas/listingSchemas.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { buildListingInput, buildPostingFormValues } from '../utils/postingFormValues';
import { useValidatedForm } from './useValidatedForm';

const RELATED_FIELD_NAMES = ['payType', 'payMin', 'payMax', 'availableFrom', 'availableUntil'];

/** react-hook-form revalidates only the edited field, but an edit can also resolve a related field's error. */
function useRelatedFieldValidation({ control, getFieldState, trigger }) {
  const relatedValues = useWatch({ control, name: RELATED_FIELD_NAMES });
  useEffect(() => {
    const invalidFieldNames = RELATED_FIELD_NAMES.filter((fieldName) => getFieldState(fieldName).invalid);
    if (invalidFieldNames.length > 0) {
      trigger(invalidFieldNames);
    }
  }, [relatedValues, getFieldState, trigger]);
}

export function usePostingForm({ listing, businesses, onSubmit }) {
  const form = useValidatedForm({
    schema: listingSchema,
    defaultValues: buildPostingFormValues(listing, businesses),
    buildInput: buildListingInput,
    onSubmit,
  });
  useRelatedFieldValidation(form);

  function submitWithStatus(status) {
    form.setValue('status', status);
    form.submitForm();
  }

  return { control: form.control, isSubmitting: form.isSubmitting, submitWithStatus };
}

import { validateInput } from '@chairwell/common/fieldErrors.js';
import { useForm, useFormState } from 'react-hook-form';
import { useToast } from './useToast';

function convertToFormError(fieldError) {
  return { type: fieldError.code, ...fieldError };
}

function resolveForm(schema, input) {
  const { values = {}, fields = {} } = validateInput(schema, input);
  const errorEntries = Object.entries(fields).map(([name, fieldError]) => [
    name,
    convertToFormError(fieldError),
  ]);
  return { values, errors: Object.fromEntries(errorEntries) };
}

/**
 * Returns a react-hook-form form that validates with the server's `schema`, plus `submitForm` and
 * `isSubmitting`. `buildInput` maps the form's values to the schema's input. If `onSubmit(values)` rejects,
 * field errors appear at their fields, any other error in a toast, and the input is kept.
 * `fieldNamesByErrorCode` assigns an error that has no `fields`, such as invalid_code, to a field.
 */
export function useValidatedForm({
  schema,
  defaultValues,
  buildInput = (values) => values,
  fieldNamesByErrorCode = {},
  onSubmit,
}) {
  const { showError } = useToast();
  const form = useForm({ defaultValues, resolver: (values) => resolveForm(schema, buildInput(values)) });
  const { isSubmitting } = useFormState({ control: form.control });

  function handleSubmitError(error) {
    const assignedFieldName = fieldNamesByErrorCode[error.code];
    const fields = assignedFieldName ? { [assignedFieldName]: { code: error.code } } : error.fields;
    const fieldNames = Object.keys(fields ?? {}).filter((name) => name in defaultValues);
    fieldNames.forEach((name, index) => {
      form.setError(name, convertToFormError(fields[name]), { shouldFocus: index === 0 });
    });
    if (fieldNames.length === 0) {
      showError(error);
    }
  }

  async function submitForm() {
    if (!isSubmitting) {
      await form
        .handleSubmit((values) => onSubmit(values))()
        .catch(handleSubmitError);
    }
  }

  return { ...form, submitForm, isSubmitting };
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '../../i18n/errorMessages';
import { TextField } from '../ui/TextField';

export function FormTextField({ control, name, ...textFieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error && translateFieldError(t, error)}
      {...textFieldProps}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

import { MIN_PASSWORD_LENGTH } from '@chairwell/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../ui/IconButton';

export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t(isNew ? 'fields.newPassword' : 'fields.password')}
      hint={isNew ? t('fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          color="onSurfaceVariant"
          fill="transparent"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});

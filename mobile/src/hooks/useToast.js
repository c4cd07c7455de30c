import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../i18n/errorMessages';

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { t } = useTranslation();
  return {
    showSuccess: (message) => showToast('success', message),
    showError: (error) => showToast('error', translateError(t, error)),
  };
}

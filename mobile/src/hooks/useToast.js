import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../i18n/errorMessages';

// A sheet that closes with the action unmounts its own ToastHost; the delay lets the host below take the toast.
const TOAST_DELAY_MS = 100;

function showToast(type, message) {
  setTimeout(() => Toast.show({ type, text1: message }), TOAST_DELAY_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { t } = useTranslation();
  return {
    showSuccess: (message) => showToast('success', message),
    showError: (error) => showToast('error', translateError(t, error)),
  };
}

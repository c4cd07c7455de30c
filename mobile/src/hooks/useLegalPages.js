import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useSettings } from './useSettings';
import { useToast } from './useToast';

/** Returns a function that opens the public page "terms" or "privacy" in the browser, in the app's language. */
export function useLegalPages() {
  const { apiUrl } = useServices();
  const { locale } = useSettings();
  const { showError } = useToast();
  return function openLegalPage(pageName) {
    Linking.openURL(`${apiUrl}/${pageName}?locale=${locale}`).catch(showError);
  };
}

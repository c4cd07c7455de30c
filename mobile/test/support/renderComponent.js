import { render } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ModalHost } from '../../src/components/ui/ModalHost';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeContext } from '../../src/context/ThemeContext';
import { createI18n } from '../../src/i18n/createI18n';
import { colorSchemes } from '../../src/theme';
import { createSystem } from './adapters/system';

const STATIC_NAVIGATION = { addListener: () => () => {} };

/** Renders `element` without a router or a server. Returns the `system` adapter. */
export function renderComponent(element) {
  const system = createSystem();
  const i18n = createI18n('en');

  function ProvidersWrapper({ children }) {
    return (
      <ServicesContext value={{ adapters: { system } }}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={{ colorScheme: 'dark', colors: colorSchemes.dark }}>
              <NavigationContext value={STATIC_NAVIGATION}>
                <ModalHost>{children}</ModalHost>
              </NavigationContext>
            </ThemeContext>
          </I18nextProvider>
        </SafeAreaInsetsContext>
      </ServicesContext>
    );
  }

  render(element, { wrapper: ProvidersWrapper });
  return system;
}

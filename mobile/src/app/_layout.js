import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppThemeProvider } from '../components/navigation/AppThemeProvider';
import { DeferredLinkHandler } from '../components/navigation/DeferredLinkHandler';
import { RootStack } from '../components/navigation/RootStack';
import { ToastHost } from '../components/ui/ToastHost';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../hooks/useSession';
import { fontAssets } from '../theme';

export { RenderErrorScreen as ErrorBoundary } from '../components/navigation/RenderErrorScreen';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { i18n, queryClient, restoreState, sessionService, startServices } = useServices();
  const { isRestored } = useSession();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // SecureStore rejects when the keychain is locked or the keystore fails.
    restoreState().catch(sessionService.skipRestore);
  }, [restoreState, sessionService]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
      return startServices();
    }
  }, [isReady, startServices]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <AppThemeProvider>
              <RootStack />
              <DeferredLinkHandler />
              <ToastHost />
            </AppThemeProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

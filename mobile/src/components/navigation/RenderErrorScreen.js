import { router } from 'expo-router';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { AppThemeProvider } from './AppThemeProvider';

function RestartPrompt({ retry }) {
  const { i18n, queryClient } = useServices();
  const { colors } = useTheme();

  async function handleRestart() {
    // The same cached response would cause the same error again.
    queryClient.clear();
    await retry();
    router.replace('/');
  }

  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        title={i18n.t('renderError.title')}
        message={i18n.t('renderError.message')}
        actionLabel={i18n.t('renderError.action')}
        onAction={handleRestart}
      />
    </Column>
  );
}

/** The root error boundary. It replaces the root layout, so it supplies its own theme. */
export function RenderErrorScreen({ retry }) {
  return (
    <AppThemeProvider>
      <RestartPrompt retry={retry} />
    </AppThemeProvider>
  );
}

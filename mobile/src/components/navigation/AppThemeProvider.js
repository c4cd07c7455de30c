import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useSettings } from '../../hooks/useSettings';
import { colorSchemes } from '../../theme';

const NAVIGATION_THEMES = { light: DefaultTheme, dark: DarkTheme };

function buildNavigationTheme(colorScheme) {
  const baseTheme = NAVIGATION_THEMES[colorScheme];
  const { background, surface, divider } = colorSchemes[colorScheme];
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: surface, border: divider } };
}

export function AppThemeProvider({ children }) {
  const { adapters } = useServices();
  const { theme } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => {
    adapters.system.setColorScheme(theme);
  }, [adapters, theme]);

  return (
    <ThemeContext value={{ colorScheme, colors: colorSchemes[colorScheme] }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={buildNavigationTheme(colorScheme)}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

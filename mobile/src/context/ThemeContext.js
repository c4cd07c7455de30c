import { createContext, use } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ colors, colorScheme }`. */
export function useTheme() {
  return use(ThemeContext);
}

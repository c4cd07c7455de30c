import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';

export const fontAssets = { Montserrat_600SemiBold };

// Text follows the system's size up to WCAG's 200%. iOS goes to 357%, where one word is wider than the screen.
export const MAX_FONT_SCALE = 2;

// For text whose width cannot grow, such as a badge or a table column, where a larger size would split words.
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const typography = {
  wordmark: { fontSize: 30, lineHeight: 38, fontFamily: 'Montserrat_600SemiBold' },
  display: { fontSize: 24, lineHeight: 32, fontFamily: 'Montserrat_600SemiBold' },
  headline: { fontSize: 24, lineHeight: 31, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
};

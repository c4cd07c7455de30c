const brandColors = {
  primary: '#F59E0B',
  onPrimary: '#0F172A',
  navy: '#061426',
  onNavy: '#FFFFFF',
  onNavyVariant: '#B6C2D2',
  scrim: 'rgba(2, 8, 18, 0.62)',
  transparent: 'transparent',
};

const lightColors = {
  ...brandColors,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  onSurface: '#0F172A',
  onSurfaceVariant: '#475569',
  placeholder: '#64748B',
  divider: '#E2E8F0',
  outline: '#8492A6',
  accent: '#C2410C',
  accentContainer: '#FFF7ED',
  success: '#15803D',
  successContainer: '#DCFCE7',
  warning: '#B45309',
  warningContainer: '#FEF3C7',
  info: '#1D4ED8',
  infoContainer: '#DBEAFE',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  headerGradientStart: '#FFE9D2',
  headerGradientEnd: '#FCC869',
};

const darkColors = {
  ...brandColors,
  background: '#061426',
  surface: '#0F2137',
  surfaceVariant: '#1A304B',
  onSurface: '#F1F5F9',
  onSurfaceVariant: '#B6C2D2',
  placeholder: '#94A3B8',
  divider: '#24394F',
  outline: '#6B7F99',
  accent: '#FB923C',
  accentContainer: '#3A2412',
  success: '#86EFAC',
  successContainer: '#12351F',
  warning: '#FCD34D',
  warningContainer: '#3D2C08',
  info: '#93C5FD',
  infoContainer: '#142C55',
  error: '#FCA5A5',
  errorContainer: '#451717',
  headerGradientStart: '#0B1D33',
  headerGradientEnd: '#1A3558',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** Maps each tone to the names of its text and fill colours. */
export const tones = {
  accent: { color: 'accent', fill: 'accentContainer' },
  success: { color: 'success', fill: 'successContainer' },
  warning: { color: 'warning', fill: 'warningContainer' },
  info: { color: 'info', fill: 'infoContainer' },
  error: { color: 'error', fill: 'errorContainer' },
  neutral: { color: 'onSurfaceVariant', fill: 'surfaceVariant' },
};

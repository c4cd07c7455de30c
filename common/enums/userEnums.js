export const ROLES = ['pro', 'owner'];
export const LOCALES = ['en', 'es', 'vi'];
export const DEFAULT_LOCALE = 'en';
export const THEMES = ['system', 'light', 'dark'];
export const DISTANCE_UNITS = ['mi', 'km'];

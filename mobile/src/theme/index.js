export { colorSchemes, tones } from './colors';
export { durations } from './durations';
export { radius } from './radius';
export { shadows } from './shadows';
export { MIN_TOUCH_SIZE, spacing } from './spacing';
export { fontAssets, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } from './typography';

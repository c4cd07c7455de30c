import { AUTH_SCREENS } from './authScreens.js';
import { HIRING_SCREENS } from './hiringScreens.js';
import { MESSAGING_SCREENS } from './messagingScreens.js';
import { PROFILE_SCREENS } from './profileScreens.js';
import { SEARCH_SCREENS } from './searchScreens.js';
import { SETTINGS_SCREENS } from './settingsScreens.js';

/**
 * `accountName` and the parameters of `path` come from the seed fixture. Each of `steps` is the translation key of
 * a control to press, or a pattern for its name. With `isFullLength`, the capture includes the content below the
 * viewport. `prepare(seed)` creates further data, and can return the `path` and the `storedItems` to open it with.
 */
export const SCREENS = [
  ...AUTH_SCREENS,
  ...HIRING_SCREENS,
  ...MESSAGING_SCREENS,
  ...PROFILE_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
];

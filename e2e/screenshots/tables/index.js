import { AUTH_SCREENS } from './authScreens.js';
import { HIRING_SCREENS } from './hiringScreens.js';
import { MESSAGING_SCREENS } from './messagingScreens.js';
import { NETWORK_SCREENS } from './networkScreens.js';
import { PROFILE_SCREENS } from './profileScreens.js';
import { SEARCH_SCREENS } from './searchScreens.js';
import { SETTINGS_SCREENS } from './settingsScreens.js';

/**
 * One row for each capture.
 * - `accountName` and the parameters of `path` come from the seed fixture.
 * - `prepare(seed)` creates further data, and can return the `account`, `path` and `storedItems` to use.
 * - Each of `steps` is the translation key of a control to press, a pattern for its name, or a function of the page.
 * - With `isFullLength`, the capture includes the content below the viewport.
 * - With `hasProgressBar`, the capture waits for a progress bar to appear instead of to disappear.
 */
export const SCREENS = [
  ...AUTH_SCREENS,
  ...HIRING_SCREENS,
  ...MESSAGING_SCREENS,
  ...NETWORK_SCREENS,
  ...PROFILE_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
];

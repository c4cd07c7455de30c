const SETUP_PATHS = { pro: '/profile-setup', owner: '/business-setup' };
const HOME_PATHS = { pro: '/home', owner: '/postings' };

/** Returns the first screen for `user`, so that an unfinished setup resumes on relaunch. */
export function getEntryPath(user) {
  if (!user) {
    return '/welcome';
  }
  if (!user.role) {
    return '/role-choice';
  }
  return user.isSetupComplete ? HOME_PATHS[user.role] : SETUP_PATHS[user.role];
}

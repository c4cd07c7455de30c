function mergePreferences(preferences, changes) {
  const notificationSettings = { ...preferences?.notificationSettings, ...changes.notificationSettings };
  return { ...preferences, ...changes, notificationSettings };
}

/** Applies `changes` to the cached user, whose `pendingPreferences` keeps them until the server has them. */
export function applyPreferences({ sessionService, sessionStore }, changes) {
  const { user } = sessionStore.getState();
  return sessionService.updateUser({
    ...mergePreferences(user, changes),
    pendingPreferences: mergePreferences(user.pendingPreferences, changes),
  });
}

function getPendingPreferences(sessionStore) {
  return sessionStore.getState().user?.pendingPreferences;
}

/** Sends the pending preferences, if any, and replaces the cached user with the server's. */
export async function synchronizeAccount(services, signal) {
  const { api, sessionService, sessionStore } = services;
  const preferences = getPendingPreferences(sessionStore);
  const user = await (preferences ? api.patch('/me', preferences, { signal }) : api.get('/me', { signal }));
  // The response would revert a preference that changed during the request.
  if (getPendingPreferences(sessionStore) !== preferences) {
    return synchronizeAccount(services, signal);
  }
  await sessionService.updateUser(user);
  return user;
}

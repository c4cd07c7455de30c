import { useApiMutation, useApiQuery } from './useApi';

export function useOwnProfile(queryOptions) {
  return useApiQuery('profiles', '/me/profile', queryOptions);
}

/** Returns the query for the profile of `userId`, with the `media` that this account may read. */
export function useProfile(userId) {
  return useApiQuery('profiles', `/profiles/${userId}`);
}

export function useProfileSave() {
  return useApiMutation((api, values) => api.put('/me/profile', values), ['profiles', 'account']);
}

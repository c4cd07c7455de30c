import { useServices } from '../context/ServicesContext';
import { invalidateCache } from '../services/queryCache';
import { useApiMutation, usePagedQuery } from './useApi';

export function useBlocks() {
  return usePagedQuery('blocks', '/blocks');
}

/** A block changes what nearly every list contains, so all queries are refetched in the background. */
function useBlockMutation(sendRequest) {
  const { queryClient } = useServices();
  return useApiMutation(async (api, blockedId) => {
    await sendRequest(api, blockedId);
    invalidateCache(queryClient);
  });
}

export function useBlockCreation() {
  return useBlockMutation((api, blockedId) => api.post('/blocks', { blockedId }));
}

export function useBlockRemoval() {
  return useBlockMutation((api, blockedId) => api.delete(`/blocks/${blockedId}`));
}

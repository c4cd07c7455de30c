import { useApiQuery } from './useApi';

export function useListing(listingId, queryOptions) {
  return useApiQuery('listings', `/listings/${listingId}`, queryOptions);
}

import { useApiQuery } from './useApi';

export function useListingPins(criteria) {
  return useApiQuery('search', '/listings/pins', { params: criteria });
}

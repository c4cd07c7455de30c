import { useApiQuery } from './useApi';

export function useListingPins(searchParams) {
  return useApiQuery('search', '/listings/pins', { params: searchParams });
}

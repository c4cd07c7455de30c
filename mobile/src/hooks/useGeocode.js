import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useServices } from '../context/ServicesContext';
import { useApiMutation } from './useApi';

export const MIN_LOCATION_QUERY_LENGTH = 2;

const DEBOUNCE_DELAY_MS = 200;

/** Returns a query for the locations that match `text`. The previous results stay until new ones arrive. */
export function useLocationSuggestions(text, biasCoordinates) {
  const { api } = useServices();
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const body = {
    query,
    biasCoordinates: biasCoordinates && { lat: biasCoordinates.lat, lng: biasCoordinates.lng },
  };
  return useQuery({
    queryKey: ['geocode', body],
    queryFn: ({ signal }) => api.post('/geocode', body, { signal }),
    enabled: query.length >= MIN_LOCATION_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Returns a mutation from `{ lat, lng }` to its location. */
export function useReverseGeocode() {
  return useApiMutation(async (api, coordinates) => {
    const { items } = await api.post('/geocode', coordinates);
    if (items.length === 0) {
      throw new Error('POST /geocode returned no location, because the gazetteer is empty');
    }
    return items[0];
  });
}

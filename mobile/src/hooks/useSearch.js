import { sanitizeQuery } from '@chairwell/common/schemas/searchSchemas.js';
import { omitEmptyCriteria } from '@chairwell/common/searchCriteria.js';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { usePagedQuery } from './useApi';
import { useOwnProfile } from './useProfile';

const QUERY_DEBOUNCE_MS = 300;

export function useSearchState() {
  return useStore(useServices().searchStore);
}

/** Returns the chosen `{ label, lat, lng }`, or the profile's. It is undefined until the profile has loaded. */
export function useSearchOrigin() {
  const { origin } = useSearchState();
  const { data: profile } = useOwnProfile();
  return origin ?? (profile && { label: profile.placeLabel, lat: profile.lat, lng: profile.lng });
}

/** Returns the GET /listings parameters of the selected tab, or null until the profile has loaded. */
export function useSearchCriteria() {
  const { kind, query, filtersByKind } = useSearchState();
  const { data: profile } = useOwnProfile();
  const origin = useSearchOrigin();
  const [debouncedQuery] = useDebounce(sanitizeQuery(query), QUERY_DEBOUNCE_MS);
  if (!profile) {
    return null;
  }
  return omitEmptyCriteria({
    kind,
    lat: origin.lat,
    lng: origin.lng,
    radiusKm: profile.radiusKm,
    query: debouncedQuery,
    ...filtersByKind[kind],
  });
}

export function useSearchResults(criteria) {
  return usePagedQuery('search', '/listings', { params: criteria });
}

import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useEntitySave } from './useEntitySave';

/** Lists the owner's listings; with `status`, only those that have it. */
export function useOwnListings(status) {
  return usePagedQuery('listings', '/me/listings', { params: { status } });
}

export function useDashboardCounts() {
  return useApiQuery('listings', '/me/dashboard');
}

/** Updates the listing `listingId`, or creates one if it is undefined. */
export function usePostingSave(listingId) {
  return useEntitySave({ path: '/listings', id: listingId, invalidatedResources: ['listings'] });
}

/** The mutation takes `{ status, expiresOn?, keepApplications? }`. */
export function useListingStatusChange(listingId) {
  return useApiMutation(
    (api, change) => api.put(`/listings/${listingId}/status`, change),
    ['listings', 'applications', 'conversations'],
  );
}

export function useDraftDeletion(listingId) {
  return useApiMutation((api) => api.delete(`/listings/${listingId}`), ['listings']);
}

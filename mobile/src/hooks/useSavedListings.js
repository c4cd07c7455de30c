import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useToast } from './useToast';

export function useSavedListings() {
  return usePagedQuery('saved', '/saved-listings');
}

/** `isSaved` changes as soon as `toggleSaved` is called, and reverts if the request fails. */
export function useSavedListingToggle(listingId) {
  const { showError } = useToast();
  const { data } = useApiQuery('saved', '/saved-listings/ids');
  const path = `/saved-listings/${listingId}`;
  const mutation = useApiMutation(
    (api, shouldSave) => (shouldSave ? api.put(path) : api.delete(path)),
    ['saved'],
  );
  const isSaved = mutation.isPending ? mutation.variables : Boolean(data?.listingIds.includes(listingId));
  return { isSaved, toggleSaved: () => mutation.mutate(!isSaved, { onError: showError }) };
}

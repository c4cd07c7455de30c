import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export const MAX_COMPARED_LISTINGS = 3;

/** Returns `{ inputs, saveInputs }`. `inputs` is undefined until the user enters them in `currency`. */
export function useEarningsInputs(currency) {
  const { earningsStore } = useServices();
  const { inputsByCurrency } = useStore(earningsStore);
  return {
    inputs: inputsByCurrency[currency],
    saveInputs: (inputs) =>
      earningsStore.setState({ inputsByCurrency: { ...inputsByCurrency, [currency]: inputs } }),
  };
}

export function useComparedListings(listingIds) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['listings', 'comparison', listingIds],
    queryFn: ({ signal }) => Promise.all(listingIds.map((id) => api.get(`/listings/${id}`, { signal }))),
  });
}

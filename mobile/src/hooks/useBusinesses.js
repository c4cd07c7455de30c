import { MAX_PAGE_SIZE } from '@chairwell/common/limits.js';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useEntitySave } from './useEntitySave';

// A listing shows its business, and the account's setup is complete only while it has one.
const AFFECTED_RESOURCES = ['businesses', 'listings', 'account'];

/** One page of this size holds all of an owner's businesses. */
export function useOwnBusinesses() {
  return usePagedQuery('businesses', '/me/businesses', { params: { limit: MAX_PAGE_SIZE } });
}

export function useBusiness(businessId) {
  return useApiQuery('businesses', `/businesses/${businessId}`);
}

export function useBusinessListings(businessId) {
  return usePagedQuery('listings', `/businesses/${businessId}/listings`);
}

/** Updates the business `businessId`, or creates one if it is undefined. */
export function useBusinessSave(businessId) {
  return useEntitySave({ path: '/businesses', id: businessId, invalidatedResources: AFFECTED_RESOURCES });
}

export function useBusinessDeletion(businessId) {
  return useApiMutation((api) => api.delete(`/businesses/${businessId}`), AFFECTED_RESOURCES);
}

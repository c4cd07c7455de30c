import { useEffect } from 'react';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useIsOnline } from './useIsOnline';

// A listing includes the caller's application, and an owner's listing includes its applicant counts.
const AFFECTED_RESOURCES = ['applications', 'listings'];

/** Lists the applications that the user sent or received, or with `listingId`, those to one job. */
export function useApplications({ listingId, ...params } = {}) {
  const path = listingId ? `/listings/${listingId}/applications` : '/me/applications';
  return usePagedQuery('applications', path, { params });
}

export function useApplication(applicationId) {
  return useApiQuery('applications', `/applications/${applicationId}`);
}

export function useApplicationSubmission(listingId) {
  return useApiMutation(
    (api, values) => api.post(`/listings/${listingId}/applications`, values),
    AFFECTED_RESOURCES,
  );
}

/** Records that the owner opened a submitted application, as soon as the phone is online. */
export function useApplicationViewReceipt({ id, status }) {
  const isOnline = useIsOnline();
  const { mutate: recordView } = useApiMutation(
    (api) => api.post(`/applications/${id}/view`),
    AFFECTED_RESOURCES,
  );

  useEffect(() => {
    if (isOnline && status === 'submitted') {
      recordView();
    }
  }, [id, isOnline, recordView, status]);
}

export function useApplicationStatusChange(applicationId) {
  return useApiMutation(
    (api, status) => api.put(`/applications/${applicationId}/status`, { status }),
    AFFECTED_RESOURCES,
  );
}

export function usePrivateNoteSave(applicationId) {
  return useApiMutation(
    (api, values) => api.put(`/applications/${applicationId}/private-note`, values),
    ['applications'],
  );
}

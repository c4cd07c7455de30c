import { useApiMutation } from './useApi';

export function useInterviewProposal(applicationId) {
  return useApiMutation(
    (api, proposal) => api.put(`/applications/${applicationId}/interview`, proposal),
    ['applications'],
  );
}

export function useInterviewTimeSelection(applicationId) {
  return useApiMutation(
    (api, startsAt) => api.put(`/applications/${applicationId}/interview/time`, { startsAt }),
    ['applications'],
  );
}

export function useInterviewCancellation(applicationId) {
  return useApiMutation((api) => api.delete(`/applications/${applicationId}/interview`), ['applications']);
}

import { useServices } from '../context/ServicesContext';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useSession } from './useSession';

// Reported content is never written to the moderator's phone.
const TRANSIENT_QUERY_OPTIONS = { meta: { isTransient: true } };

export function useReportSubmission() {
  return useApiMutation((api, report) => api.post('/reports', report));
}

export function useReportQueue(status) {
  return usePagedQuery('moderation', '/moderation/reports', {
    params: { status },
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useReport(reportId) {
  return useApiQuery('moderation', `/moderation/reports/${reportId}`, TRANSIENT_QUERY_OPTIONS);
}

export function useReportPhotoSources(report) {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return report.content.photoMediaIds.map((mediaId) => ({
    uri: `${apiUrl}/moderation/reports/${report.id}/photos/${mediaId}`,
    headers: { Authorization: `Bearer ${token}` },
  }));
}

export function useReportAction(reportId) {
  return useApiMutation(
    (api, action) => api.post(`/moderation/reports/${reportId}/actions`, { action }),
    ['moderation'],
  );
}

export function useSuspendedUsers() {
  return usePagedQuery('moderation', '/moderation/suspensions', TRANSIENT_QUERY_OPTIONS);
}

export function useReinstatement(userId) {
  return useApiMutation((api) => api.delete(`/moderation/suspensions/${userId}`), ['moderation']);
}

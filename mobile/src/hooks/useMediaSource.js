import { useServices } from '../context/ServicesContext';
import { useSession } from './useSession';

/** Returns the `{ uri, headers }` from which a native view loads a media item. */
export function useMediaSource(mediaId, size = 'display') {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return { uri: `${apiUrl}/media/${mediaId}?size=${size}`, headers: { Authorization: `Bearer ${token}` } };
}

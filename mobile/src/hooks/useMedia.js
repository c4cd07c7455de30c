import { MAX_PAGE_SIZE } from '@chairwell/common/limits.js';
import { useApiMutation, useApiQuery } from './useApi';

export const MEDIA_RESOURCES = ['media', 'profiles'];

/** `kind` is a profile kind, whose count limit fits in one page. The query's `data` is an array. */
export function useOwnMedia(kind) {
  return useApiQuery('media', '/me/media', {
    params: { kind, limit: MAX_PAGE_SIZE },
    select: (page) => page.items,
  });
}

export function useCaptionChange(mediaId) {
  return useApiMutation((api, values) => api.patch(`/media/${mediaId}`, values), MEDIA_RESOURCES);
}

export function useMediaDeletion(mediaId) {
  return useApiMutation((api) => api.delete(`/media/${mediaId}`), MEDIA_RESOURCES);
}

export function usePortfolioReorder() {
  return useApiMutation(
    (api, photos) => api.put('/media/order', { mediaIds: photos.map((photo) => photo.id) }),
    MEDIA_RESOURCES,
  );
}

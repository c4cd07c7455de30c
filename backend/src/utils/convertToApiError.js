import { MAX_JSON_BYTES } from '@chairwell/common/limits.js';
import { ApiError } from './apiError.js';

/** Maps any thrown `error` to the ApiError that a client may see. */
export function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', `request body exceeds ${MAX_JSON_BYTES} bytes`);
  }
  // Express and its body parser set a 4xx `status` for malformed JSON, URLs and encodings.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'malformed_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'unexpected server error');
}

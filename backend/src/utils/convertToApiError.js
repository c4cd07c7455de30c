import { MAX_JSON_BYTES } from '@chairwell/common/limits.js';
import { ApiError } from './apiError.js';

const RETRY_AFTER_SECONDS = 5;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
const STORAGE_ERROR_CODES = ['E_CANNOT_READ_FILE', 'E_CANNOT_WRITE_FILE', 'E_CANNOT_DELETE_FILE'];
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)\w{3}$/;
// pg reports these connection failures without a `code`.
const PG_CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection error|Query read timeout)/;

function isDependencyUnavailable({ code, message, syscall }) {
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    STORAGE_ERROR_CODES.includes(code) ||
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    PG_CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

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
  if (isDependencyUnavailable(error)) {
    return new ApiError(503, 'service_unavailable', 'the database or media storage is unavailable', {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError(500, 'internal_error', 'unexpected server error');
}

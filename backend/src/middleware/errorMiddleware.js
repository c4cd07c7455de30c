import { NotFoundError } from '../utils/apiError.js';
import { convertToApiError } from '../utils/convertToApiError.js';

export function handleUnknownRoute(request) {
  throw new NotFoundError('route', `${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fields, details, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) {
    // pino-http logs `response.err` with the request.
    response.err = error;
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message, fields, details, requestId: request.id } });
}

import { authenticateToken } from '../services/sessionService.js';
import { ApiError } from '../utils/apiError.js';
import { createRateLimiter } from './rateLimitMiddleware.js';

const API_REQUESTS_PER_MINUTE = 600;
const MEDIA_READS_PER_MINUTE = 3000;

/** Sets `request.user` to `{ id, sessionId, role, locale, isModerator }`. */
async function authenticateRequest(request, response, next) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  request.user = await authenticateToken(request.app.locals, token);
  next();
}

export const requireSession = [authenticateRequest, createRateLimiter(API_REQUESTS_PER_MINUTE)];

/** Counts separately from `requireSession`, because one screen can load dozens of images. */
export const requireMediaSession = [authenticateRequest, createRateLimiter(MEDIA_READS_PER_MINUTE)];

export function requireRole(role) {
  return (request, response, next) => {
    if (request.user.role !== role) {
      throw new ApiError(403, 'wrong_role', `role must be "${role}", but is "${request.user.role}"`);
    }
    next();
  };
}

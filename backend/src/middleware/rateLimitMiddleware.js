import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { consumeQuota, QUOTAS } from '../services/quotaService.js';
import { ApiError } from '../utils/apiError.js';

/** Returns the client's IPv4 address, or its IPv6 subnet. */
export function getClientAddress(request) {
  return ipKeyGenerator(request.ip);
}

/** Returns a per-process limiter with its own counters, keyed by account or, when signed out, by address. */
export function createRateLimiter(requestsPerMinute) {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    legacyHeaders: false,
    keyGenerator: (request) => request.user?.id ?? getClientAddress(request),
    handler: (request, response, next) => {
      const retryAfterSeconds = Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000));
      const message = `limit of ${requestsPerMinute} requests per minute exceeded`;
      next(new ApiError(429, 'rate_limited', message, { retryAfterSeconds }));
    },
  });
}

export async function limitAuthRequests(request, response, next) {
  await consumeQuota(request.app.locals, QUOTAS.authRequests, getClientAddress(request));
  next();
}

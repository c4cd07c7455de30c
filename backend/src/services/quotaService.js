import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { createQuotaCounter } from '../models/quotaModel.js';
import { ApiError } from '../utils/apiError.js';
import { computeEmailHmac } from '../utils/hmac.js';

/** Quotas are counted in PostgreSQL, so they hold across server processes. */
export const QUOTAS = {
  authRequests: { name: 'auth_requests', limit: 300, windowSeconds: secondsInHour },
  codeRequests: { name: 'code_requests', limit: 5, windowSeconds: secondsInHour },
  codeFailures: { name: 'code_failures', limit: 20, windowSeconds: secondsInDay },
  passwordFailures: { name: 'password_failures', limit: 10, windowSeconds: 15 * secondsInMinute },
  messages: { name: 'messages', limit: 120, windowSeconds: secondsInMinute },
  uploads: { name: 'uploads', limit: 200, windowSeconds: secondsInDay },
  listings: { name: 'listings', limit: 100, windowSeconds: secondsInDay },
  applications: { name: 'applications', limit: 100, windowSeconds: secondsInDay },
  reports: { name: 'reports', limit: 50, windowSeconds: secondsInDay },
};

const ALL_CLIENTS_MULTIPLIER = 3;

/** Counts one use of `quota` by `key`, and throws a 429 past its limit. Call it outside a transaction. */
export async function consumeQuota({ pool }, quota, key) {
  const { consumedPoints, msBeforeNext } = await createQuotaCounter(pool, quota).penalty(key);
  if (consumedPoints > quota.limit) {
    const message = `limit of ${quota.limit} ${quota.name} per ${quota.windowSeconds} seconds exceeded`;
    throw new ApiError(429, 'rate_limited', message, {
      details: { quota: quota.name, limit: quota.limit },
      retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    });
  }
}

// The per-client counter is first, so that one client cannot exhaust the counter that all clients share.
function listEmailCounters(config, quota, { email, clientAddress }) {
  const emailHmac = computeEmailHmac(config, email);
  return [
    { quota, key: `${emailHmac}:${clientAddress}` },
    { quota: { ...quota, limit: quota.limit * ALL_CLIENTS_MULTIPLIER }, key: emailHmac },
  ];
}

/** Counts one use of `quota` by `requester`, which is `{ email, clientAddress }`. */
export async function consumeEmailQuota(dependencies, quota, requester) {
  for (const counter of listEmailCounters(dependencies.config, quota, requester)) {
    await consumeQuota(dependencies, counter.quota, counter.key);
  }
}

/** Reverts `consumeEmailQuota`. Counting first and refunding on success also limits concurrent attempts. */
export async function refundEmailQuota({ pool, config }, quota, requester) {
  for (const counter of listEmailCounters(config, quota, requester)) {
    await createQuotaCounter(pool, counter.quota).reward(counter.key);
  }
}

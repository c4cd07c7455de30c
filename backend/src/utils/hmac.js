import { createHmac } from 'node:crypto';

/** `purpose` separates the domains, so that an HMAC made for one use is invalid for any other. */
export function computeHmac(config, purpose, value) {
  return createHmac('sha256', config.authSecret).update(`${purpose}:${value}`).digest('base64url');
}

export function computeEmailHmac(config, email) {
  return computeHmac(config, 'email', email);
}

import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { findCredentials } from '../models/userModel.js';
import { ApiError, ValidationError } from '../utils/apiError.js';
import { consumeEmailQuota, QUOTAS, refundEmailQuota } from './quotaService.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// Verified when an address has no password, so that response time does not reveal which addresses do.
const DUMMY_PASSWORD_HASH = await argon2.hash(randomUUID());

export class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'email or password is incorrect');
  }
}

export function hashNewPassword(password) {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw new ValidationError({
      password: { code: 'common_password', message: 'password is in the list of common passwords' },
    });
  }
  return argon2.hash(password);
}

/** Returns the account's `{ id, passwordHash }`, or throws an InvalidCredentialsError. */
export async function verifyCredentials(dependencies, { email, password, clientAddress }) {
  await consumeEmailQuota(dependencies, QUOTAS.passwordFailures, { email, clientAddress });
  const credentials = await findCredentials(dependencies.pool, email);
  const isMatch = await argon2.verify(credentials?.passwordHash ?? DUMMY_PASSWORD_HASH, password);
  if (!isMatch) {
    throw new InvalidCredentialsError();
  }
  await refundEmailQuota(dependencies, QUOTAS.passwordFailures, { email, clientAddress });
  return credentials;
}

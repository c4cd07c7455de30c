import { timingSafeEqual } from 'node:crypto';
import { isChannelEnabled } from '@chairwell/common/notificationTypes.js';
import { runInTransaction } from '../models/database.js';
import { findRecipient } from '../models/digestModel.js';
import { lockUser, updatePreferences } from '../models/userModel.js';
import { computeHmac } from '../utils/hmac.js';

function computeSignature(config, { userId, categories }) {
  return computeHmac(config, 'unsubscribe', `${userId}:${categories.join(',')}`);
}

export function buildUnsubscribeUrl(config, { userId, categories }) {
  const searchParams = new URLSearchParams([
    ['userId', userId],
    ...categories.map((category) => ['categories', category]),
    ['signature', computeSignature(config, { userId, categories })],
  ]);
  return `${config.publicUrl}/unsubscribe?${searchParams}`;
}

export function isSignatureValid(config, { userId, categories, signature }) {
  const actualBytes = Buffer.from(signature);
  const expectedBytes = Buffer.from(computeSignature(config, { userId, categories }));
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

/** Disables the email channel of `categories`, and keeps their device channel as it is. */
export function disableEmailCategories({ pool }, { userId, categories }) {
  return runInTransaction(pool, async (transaction) => {
    if (!(await lockUser(transaction, userId))) {
      return;
    }
    const { notificationSettings } = await findRecipient(transaction, userId);
    const settingsEntries = categories.map((category) => [
      category,
      { device: isChannelEnabled(notificationSettings, category, 'device'), email: false },
    ]);
    await updatePreferences(transaction, userId, {
      notificationSettings: Object.fromEntries(settingsEntries),
    });
  });
}

import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@chairwell/common/limits.js';
import { getTranslator } from '../i18n/index.js';
import { deleteSignInCode, recordCodeAttempt, upsertSignInCode } from '../models/signInCodeModel.js';
import { ApiError } from '../utils/apiError.js';
import { computeEmailHmac, computeHmac } from '../utils/hmac.js';
import { sendEmail } from './emailService.js';
import { consumeEmailQuota, QUOTAS, refundEmailQuota } from './quotaService.js';

function computeCodeHmacs(config, { email, code }) {
  return {
    emailHmac: computeEmailHmac(config, email),
    codeHmac: computeHmac(config, 'sign_in_code', `${email}:${code}`),
  };
}

function sendCodeEmail(dependencies, { email, code, locale }) {
  const t = getTranslator(locale, 'auth');
  return sendEmail(dependencies, {
    to: email,
    locale,
    subject: t('codeEmail.subject'),
    sections: [
      { text: t('codeEmail.instruction', { minutes: SIGN_IN_CODE_TTL_MINUTES }) },
      { text: code, isProminent: true },
      { text: t('codeEmail.warning') },
    ],
  });
}

/** Mails the code within the request, so that it is never stored in a queue. */
export async function sendSignInCode(dependencies, { email, locale, clientAddress }) {
  const { pool, config } = dependencies;
  await consumeEmailQuota(dependencies, QUOTAS.codeRequests, { email, clientAddress });
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(pool, { ...computeCodeHmacs(config, { email, code }), locale });
  try {
    await sendCodeEmail(dependencies, { email, code, locale });
  } catch (error) {
    await refundEmailQuota(dependencies, QUOTAS.codeRequests, { email, clientAddress });
    throw new ApiError(503, 'mail_unavailable', 'the SMTP server did not accept the message', {
      cause: error,
    });
  }
}

/** Verifies and deletes a code, or throws a 401. Returns the `{ locale }` in which it was requested. */
export async function consumeSignInCode(dependencies, { email, code, clientAddress }) {
  const { pool, config } = dependencies;
  await consumeEmailQuota(dependencies, QUOTAS.codeFailures, { email, clientAddress });
  const hmacs = computeCodeHmacs(config, { email, code });
  const isMatch = await recordCodeAttempt(pool, hmacs);
  // Of several concurrent requests with the correct code, only one deletes the row.
  const deletedCode = isMatch ? await deleteSignInCode(pool, hmacs) : null;
  if (!deletedCode) {
    throw new ApiError(401, 'invalid_code', 'code is incorrect, expired or already used');
  }
  await refundEmailQuota(dependencies, QUOTAS.codeFailures, { email, clientAddress });
  return deletedCode;
}

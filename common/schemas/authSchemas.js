import * as z from 'zod';
import { DEFAULT_LOCALE, LOCALES } from '../enums/userEnums.js';
import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../limits.js';
import { buildIssue } from './baseSchemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, { abort: true })
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(
    (email) => z.regexes.email.test(email),
    buildIssue('invalid_email', 'email is not a valid address'),
  );

// A pasted code often contains separators, as in "123 456".
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    buildIssue('invalid_code_format', `code must be ${SIGN_IN_CODE_LENGTH} digits`),
  );

// Keyboards differ in whether they send an accented letter composed or decomposed.
export const passwordSchema = z.string().normalize('NFKC').min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

// A phone's language tag, such as "es-MX" or "fr", selects a supported locale and never prevents a sign-in.
const languageTagSchema = z
  .string()
  .transform((languageTag) => languageTag.split(/[-_]/)[0].toLowerCase())
  .pipe(z.enum(LOCALES).catch(DEFAULT_LOCALE));

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: languageTagSchema.default(DEFAULT_LOCALE),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  password: newPasswordSchema.optional(),
});

export const passwordSignInSchema = z.object({ email: emailSchema, password: passwordSchema });

import * as z from 'zod';
import { emailSchema, newPasswordSchema, passwordSchema, signInCodeSchema } from './authSchemas.js';
import { buildIssue } from './baseSchemas.js';

/** The same word in every language. */
export const DELETION_KEYWORD = 'DELETE';

const firstPasswordSchema = z.object({ password: newPasswordSchema });
const passwordChangeSchema = firstPasswordSchema.extend({ currentPassword: passwordSchema });

/** An account that has signed in only by emailed code has no current password to confirm. */
export function getPasswordChangeSchema({ hasPassword }) {
  return hasPassword ? passwordChangeSchema : firstPasswordSchema;
}

export const deletionConfirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine(
      (text) => text === DELETION_KEYWORD,
      buildIssue('deletion_not_confirmed', `confirmation must be "${DELETION_KEYWORD}"`),
    ),
});

export const deletionByCodeSchema = deletionConfirmationSchema.extend({
  email: emailSchema,
  code: signInCodeSchema,
});

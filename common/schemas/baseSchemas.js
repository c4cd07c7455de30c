import * as z from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits.js';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** Returns the `refine` options for a field error with a stable `code`, which the app translates. */
export function buildIssue(code, message, fieldName) {
  return { message, params: { code }, path: fieldName ? [fieldName] : [] };
}

/** Returns a schema for user-entered text, which is trimmed and NFC-normalized before its length is checked. */
export function buildTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      buildIssue('invalid_character', 'text must not contain NUL or an unpaired surrogate'),
    );
}

/** Returns a schema for an array of `enumValues`, from which duplicates are removed. */
export function buildEnumSetSchema(enumValues) {
  return z.array(z.enum(enumValues)).transform((values) => [...new Set(values)]);
}

/** Returns a schema that reads `numberSchema` from a query string. Unlike `z.coerce`, it rejects a blank value. */
export function buildQueryNumberSchema(numberSchema) {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    numberSchema,
  );
}

/** Returns a schema that reads a repeatable query parameter as an array of `enumValues`. */
export function buildQueryEnumSetSchema(enumValues) {
  return z.preprocess((value) => [value].flat(), buildEnumSetSchema(enumValues));
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', buildIssue('invalid', 'date must not precede 1900-01-01'));

export const pageQuerySchema = z.object({
  limit: buildQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(500).optional(),
});

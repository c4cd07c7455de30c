import { idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import * as z from 'zod';
import { ValidationError } from './apiError.js';

// ISO 8601 has a year 0000, which PostgreSQL rejects.
export const cursorTimestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => !timestamp.startsWith('0000'));

const timestampCursorSchema = z.object({ timestamp: cursorTimestampSchema, id: idSchema });

/** Returns the sort key in `cursor`, or null for the first page. The default key is `{ timestamp, id }`. */
export function decodeCursor(cursor, sortKeySchema = timestampCursorSchema) {
  if (cursor === undefined) {
    return null;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ValidationError({
      cursor: { code: 'invalid', message: 'cursor is not a nextCursor of this list' },
    });
  }
}

/** Builds a list response from up to `limit + 1` rows; the extra row shows that another page exists. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) {
    return { items, nextCursor: null };
  }
  const sortKey = getSortKey(items.at(-1));
  return { items, nextCursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url') };
}

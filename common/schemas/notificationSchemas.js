import * as z from 'zod';
import { MAX_PAGE_SIZE } from '../limits.js';
import { NOTIFICATION_CATEGORIES } from '../notificationTypes.js';
import { buildQueryEnumSetSchema, idSchema } from './baseSchemas.js';

/** Each field narrows the selection, so an empty object selects every notification. */
export const notificationSelectionSchema = z.object({
  notificationIds: z.array(idSchema).max(MAX_PAGE_SIZE).optional(),
  applicationId: idSchema.optional(),
});

export const unsubscribeQuerySchema = z.object({
  userId: idSchema,
  categories: buildQueryEnumSetSchema(NOTIFICATION_CATEGORIES),
  signature: z.string(),
});

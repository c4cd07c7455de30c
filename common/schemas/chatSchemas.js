import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits.js';
import {
  buildIssue,
  buildQueryNumberSchema,
  buildTextSchema,
  idSchema,
  pageQuerySchema,
} from './baseSchemas.js';

const sequenceNumberSchema = z.int32().min(0);

export const messageBodySchema = buildTextSchema({ maxLength: MAX_MESSAGE_LENGTH });

export const messageSchema = z
  .object({
    clientId: z.string().regex(/^[ -~]{1,100}$/, 'clientId must be 1 to 100 printable ASCII characters'),
    conversationId: idSchema,
    body: messageBodySchema.default(''),
    mediaId: idSchema.nullable().default(null),
  })
  .refine(
    ({ body, mediaId }) => body !== '' || mediaId !== null,
    buildIssue('required', 'body is required when mediaId is absent', 'body'),
  );

export const messageQuerySchema = pageQuerySchema.extend({
  afterSequenceNumber: buildQueryNumberSchema(sequenceNumberSchema).optional(),
  beforeSequenceNumber: buildQueryNumberSchema(sequenceNumberSchema).optional(),
});

export const sequencePositionSchema = z.object({ sequenceNumber: sequenceNumberSchema });

export const conversationSchema = z.object({ listingId: idSchema, proId: idSchema.nullish() });

export const blockSchema = z.object({ blockedId: idSchema });

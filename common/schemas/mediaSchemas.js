import * as z from 'zod';
import { MAX_CAPTION_LENGTH } from '../limits.js';
import { MAX_BUSINESS_PHOTO_COUNT, MEDIA_KIND_RULES, MEDIA_SIZES } from '../mediaRules.js';
import {
  buildIssue,
  buildQueryNumberSchema,
  buildTextSchema,
  idSchema,
  pageQuerySchema,
} from './baseSchemas.js';

const MAX_FILE_NAME_LENGTH = 255;
const MAX_SORT_ORDER = 1_000_000;

export const mediaKindSchema = z.enum(Object.keys(MEDIA_KIND_RULES));
const captionSchema = buildTextSchema({ maxLength: MAX_CAPTION_LENGTH }).transform((text) => text || null);

/**
 * A form holds an upload object until the server has stored its file, and the media id afterwards. Rejecting
 * the object prevents a save that would drop the file.
 */
export const mediaIdSchema = z
  .custom(
    (value) => typeof value === 'string',
    buildIssue('upload_incomplete', 'value must be the id of a completed upload'),
  )
  .pipe(idSchema);

function buildMediaIdsSchema(maxCount) {
  return z
    .array(mediaIdSchema)
    .max(maxCount)
    .transform((mediaIds) => [...new Set(mediaIds)]);
}

export const photoMediaIdsSchema = buildMediaIdsSchema(MAX_BUSINESS_PHOTO_COUNT);

export const uploadSchema = z.object({
  id: idSchema.optional(),
  kind: mediaKindSchema,
  caption: captionSchema.optional(),
  sortOrder: buildQueryNumberSchema(z.int().min(0).max(MAX_SORT_ORDER)).optional(),
  fileName: buildTextSchema({ maxLength: MAX_FILE_NAME_LENGTH }),
});

export const captionChangeSchema = z.object({ caption: captionSchema.nullable() });

export const portfolioOrderSchema = z.object({
  mediaIds: buildMediaIdsSchema(MEDIA_KIND_RULES.portfolio.maxCount),
});

export const mediaListQuerySchema = pageQuerySchema.extend({ kind: mediaKindSchema.optional() });

export const mediaFileQuerySchema = z.object({ size: z.enum(MEDIA_SIZES).optional() });

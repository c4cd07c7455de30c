import * as z from 'zod';
import { REPORT_STATUSES, REPORT_TARGET_TYPES } from '../enums/moderationEnums.js';
import { REPORT_ACTIONS } from '../reportActions.js';
import { buildTextSchema, idSchema, pageQuerySchema } from './baseSchemas.js';

export const MAX_REPORT_TEXT_LENGTH = 1000;

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  // Any text is valid. The app sends one of REPORT_REASONS, which a moderator reads in their own language.
  reason: buildTextSchema({ minLength: 1, maxLength: MAX_REPORT_TEXT_LENGTH }),
  details: buildTextSchema({ maxLength: MAX_REPORT_TEXT_LENGTH }).default(''),
});

export const reportQuerySchema = pageQuerySchema.extend({ status: z.enum(REPORT_STATUSES).default('open') });

export const reportActionSchema = z.object({ action: z.enum(REPORT_ACTIONS) });

import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import * as z from 'zod';
import {
  DEFAULT_INTERVIEW_MINUTES,
  INTERVIEW_DURATIONS_MINUTES,
  MAX_INTERVIEW_LEAD_DAYS,
  MAX_INTERVIEW_TIMES,
  MAX_PRIVATE_NOTE_LENGTH,
} from '../applicationLimits.js';
import { APPLICATION_STATUSES } from '../applicationStatus.js';
import { MAX_ADDRESS_LENGTH, MAX_APPLICATION_NOTE_LENGTH } from '../limits.js';
import { buildIssue, buildTextSchema, idSchema, pageQuerySchema } from './baseSchemas.js';
import { mediaIdSchema } from './mediaSchemas.js';

export const applicationSchema = z.object({
  note: buildTextSchema({ maxLength: MAX_APPLICATION_NOTE_LENGTH }).default(''),
  resumeMediaId: mediaIdSchema.nullable().default(null),
});

const applicationWithResumeSchema = applicationSchema.refine(
  (application) => application.resumeMediaId !== null,
  buildIssue('resume_required', 'resumeMediaId is required when the job has resumeRequired', 'resumeMediaId'),
);

export function getApplicationSchema(listing) {
  return listing.resumeRequired ? applicationWithResumeSchema : applicationSchema;
}

export const applicationStatusSchema = z.object({ status: z.enum(APPLICATION_STATUSES) });

export const applicationListQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).optional(),
  businessId: idSchema.optional(),
  isAwaitingResponse: z.literal('true').transform(Boolean).optional(),
});

export const privateNoteSchema = z.object({
  privateNote: buildTextSchema({ maxLength: MAX_PRIVATE_NOTE_LENGTH }),
});

// The UTC offset is mandatory, so that a value means the same instant in every time zone.
const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const interviewProposalSchema = z.object({
  proposedTimes: z
    .array(instantSchema)
    .min(1)
    .max(MAX_INTERVIEW_TIMES)
    .refine(
      (times) => times.every(isFuture),
      buildIssue('time_in_past', 'proposedTimes must be in the future'),
    )
    .refine(
      (times) => times.every((time) => time <= addDays(new Date(), MAX_INTERVIEW_LEAD_DAYS)),
      buildIssue('time_too_distant', `proposedTimes must be within ${MAX_INTERVIEW_LEAD_DAYS} days`),
    )
    .refine(
      (times) => new Set(times.map(Number)).size === times.length,
      buildIssue('duplicate_time', 'proposedTimes must be distinct'),
    )
    .transform((times) => [...times].sort((first, second) => first - second)),
  durationMinutes: z.literal(INTERVIEW_DURATIONS_MINUTES).default(DEFAULT_INTERVIEW_MINUTES),
  location: buildTextSchema({ maxLength: MAX_ADDRESS_LENGTH }).default(''),
});

export const interviewTimeSchema = z.object({ startsAt: instantSchema });

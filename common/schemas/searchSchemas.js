import * as z from 'zod';
import {
  AMENITIES,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  LISTING_KINDS,
  PAY_TYPES,
  PROFESSIONS,
  SPACE_TYPES,
} from '../enums/listingEnums.js';
import { MAX_ADDRESS_LENGTH, MAX_RADIUS_KM } from '../limits.js';
import { isMinPayAllowed, MAX_QUERY_LENGTH, omitEmptyCriteria } from '../searchCriteria.js';
import {
  buildIssue,
  buildQueryEnumSetSchema,
  buildQueryNumberSchema,
  buildTextSchema,
  calendarDateSchema,
  latitudeSchema,
  longitudeSchema,
} from './baseSchemas.js';

const MAX_POSTED_WITHIN_DAYS = 365;

/** Any text is a valid query: it is truncated, stripped of control characters, and ignored if it has no word. */
export function sanitizeQuery(text) {
  const query = text.slice(0, MAX_QUERY_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return /[\p{L}\p{N}]/u.test(query) ? query.normalize().trim() : '';
}

const amountSchema = buildQueryNumberSchema(z.number().min(0));

export const searchFiltersSchema = z
  .object({
    radiusKm: buildQueryNumberSchema(z.number().positive().max(MAX_RADIUS_KM)),
    postedWithinDays: buildQueryNumberSchema(z.int().min(1).max(MAX_POSTED_WITHIN_DAYS)).nullish(),
    profession: buildQueryEnumSetSchema(PROFESSIONS).nullish(),
    employmentType: buildQueryEnumSetSchema(EMPLOYMENT_TYPES).nullish(),
    experienceLevel: buildQueryEnumSetSchema(EXPERIENCE_LEVELS).nullish(),
    payType: buildQueryEnumSetSchema(PAY_TYPES).nullish(),
    minPay: amountSchema.nullish(),
    spaceType: buildQueryEnumSetSchema(SPACE_TYPES).nullish(),
    maxWeeklyRent: amountSchema.nullish(),
    amenities: buildQueryEnumSetSchema(AMENITIES).nullish(),
    availableBy: calendarDateSchema.nullish(),
    startDate: calendarDateSchema.nullish(),
    endDate: calendarDateSchema.nullish(),
  })
  .refine(
    ({ minPay, payType }) => minPay == null || isMinPayAllowed(payType ?? []),
    buildIssue('pay_type_required', 'minPay requires exactly one payType other than "rent"', 'minPay'),
  )
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    buildIssue('end_date_before_start', 'endDate must not precede startDate', 'endDate'),
  );

export const searchCriteriaSchema = searchFiltersSchema
  .safeExtend({
    kind: z.enum(LISTING_KINDS),
    lat: buildQueryNumberSchema(latitudeSchema),
    lng: buildQueryNumberSchema(longitudeSchema),
    query: z.string().transform(sanitizeQuery).nullish(),
  })
  .transform(omitEmptyCriteria);

export const savedSearchLabelSchema = z.object({
  locationLabel: buildTextSchema({ maxLength: MAX_ADDRESS_LENGTH }).default(''),
});

import * as z from 'zod';
import {
  AMENITIES,
  BENEFITS,
  EMPLOYMENT_TYPES,
  EXPERIENCE_LEVELS,
  LISTING_STATUSES,
  PAY_TYPES,
  PROFESSIONS,
  RENT_PERIODS,
  SPACE_TYPES,
  WORKER_CLASSIFICATIONS,
} from '../enums/listingEnums.js';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from '../limits.js';
import {
  buildEnumSetSchema,
  buildIssue,
  buildTextSchema,
  calendarDateSchema,
  idSchema,
  pageQuerySchema,
} from './baseSchemas.js';
import { descriptionSchema } from './businessSchemas.js';
import { JOB_CHECKS, RENTAL_CHECKS } from './listingRules.js';
import { photoMediaIdsSchema } from './mediaSchemas.js';

// Large enough for a yearly salary in dong or rupiah.
const MAX_AMOUNT = 10_000_000_000;

const decimalSchema = z
  .number()
  .refine(
    (amount) => Number(amount.toFixed(2)) === amount,
    buildIssue('invalid', 'amount must have at most 2 decimal places'),
  );

const amountSchema = decimalSchema.positive().max(MAX_AMOUNT);

const baseListingSchema = z.object({
  id: idSchema.optional(),
  businessId: idSchema,
  title: buildTextSchema({ minLength: MIN_TITLE_LENGTH, maxLength: MAX_TITLE_LENGTH }),
  customProfessionLabel: buildTextSchema({ maxLength: MAX_NAME_LENGTH }).nullish(),
  description: descriptionSchema,
  photoMediaIds: photoMediaIdsSchema.default([]),
  expiresOn: calendarDateSchema.nullish(),
});

const jobSchema = baseListingSchema.extend({
  kind: z.literal('job'),
  profession: z.enum(PROFESSIONS),
  employmentType: z.enum(EMPLOYMENT_TYPES),
  experienceLevel: z.enum(EXPERIENCE_LEVELS),
  payType: z.enum(PAY_TYPES).nullish(),
  payMin: amountSchema.nullish(),
  payMax: amountSchema.nullish(),
  rentPeriod: z.enum(RENT_PERIODS).nullish(),
  resumeRequired: z.boolean().optional(),
  workerClassification: z.enum(WORKER_CLASSIFICATIONS).nullish(),
  guaranteedWeeklyPay: amountSchema.nullish(),
  productChargePercent: decimalSchema.min(0).max(100).nullish(),
  benefits: buildEnumSetSchema(BENEFITS).optional(),
});

const rentalSchema = baseListingSchema.extend({
  kind: z.literal('rental'),
  profession: z.enum(PROFESSIONS).nullish(),
  spaceType: z.enum(SPACE_TYPES),
  rentAmount: amountSchema,
  rentPeriod: z.enum(RENT_PERIODS),
  availableFrom: calendarDateSchema.nullish(),
  availableUntil: calendarDateSchema.nullish(),
  amenities: buildEnumSetSchema(AMENITIES).optional(),
});

function clearInapplicableFields(listing) {
  const hasRent = listing.kind === 'rental' || listing.payType === 'rent';
  return {
    ...listing,
    customProfessionLabel: (listing.profession === 'other' && listing.customProfessionLabel) || null,
    rentPeriod: hasRent ? listing.rentPeriod : null,
  };
}

function buildListingSchema(statusSchema) {
  return z
    .discriminatedUnion('kind', [
      jobSchema.extend({ status: statusSchema }).check(...JOB_CHECKS),
      rentalSchema.extend({ status: statusSchema }).check(...RENTAL_CHECKS),
    ])
    .transform(clearInapplicableFields);
}

export const newListingSchema = buildListingSchema(z.enum(['draft', 'active']));

/** `status` and `expiresOn` apply only to a draft, so a client can send back a listing as it received it. */
export const listingSchema = buildListingSchema(z.enum(LISTING_STATUSES).optional());

export const listingStatusSchema = z.object({
  status: z.enum(LISTING_STATUSES),
  expiresOn: calendarDateSchema.nullish(),
  keepApplications: z.boolean().default(false),
});

export const ownListingsQuerySchema = pageQuerySchema.extend({ status: z.enum(LISTING_STATUSES).optional() });

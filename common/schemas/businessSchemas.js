import * as z from 'zod';
import { BUSINESS_TYPES } from '../enums/listingEnums.js';
import { MAX_ADDRESS_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { buildTextSchema, idSchema, latitudeSchema, longitudeSchema } from './baseSchemas.js';
import { photoMediaIdsSchema } from './mediaSchemas.js';

// Excludes offsets such as "+05:00", whose sign PostgreSQL and Intl read in opposite ways.
const TIME_ZONE_NAME_PATTERN = /^(UTC|[A-Za-z]+(\/[\w+-]+){1,2})$/;

export const descriptionSchema = buildTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }).default('');

export const businessSchema = z.object({
  id: idSchema.optional(),
  name: buildTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
  type: z.enum(BUSINESS_TYPES),
  addressLabel: buildTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullish(),
  timeZone: z.string().max(64).regex(TIME_ZONE_NAME_PATTERN).nullish(),
  description: descriptionSchema,
  photoMediaIds: photoMediaIdsSchema.default([]),
});

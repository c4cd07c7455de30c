import * as z from 'zod';
import { PROFESSIONS } from '../enums/listingEnums.js';
import { SPOKEN_LANGUAGES } from '../enums/profileEnums.js';
import { MAX_ADDRESS_LENGTH, MAX_BIO_LENGTH, MAX_NAME_LENGTH, MAX_RADIUS_KM } from '../limits.js';
import {
  buildEnumSetSchema,
  buildIssue,
  buildTextSchema,
  calendarDateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './baseSchemas.js';
import { mediaIdSchema } from './mediaSchemas.js';

export const MAX_LICENSE_COUNT = 10;
const MAX_YEARS_EXPERIENCE = 80;
// 25 miles.
const DEFAULT_RADIUS_KM = 40.234;

const INSTAGRAM_PROFILE_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.|m\.)?instagram\.com\/([^/?#]+)(?:\/(?:profilecard|reels|tagged))?\/?(?:[?#].*)?$/;
const INSTAGRAM_HANDLE_PATTERN = /^[a-z0-9_][a-z0-9._]{0,29}$/;

/** Accepts "name", "@name" or a profile URL. Returns null for empty `text`. */
function extractInstagramHandle(text) {
  const handle = text.match(INSTAGRAM_PROFILE_URL_PATTERN)?.[1] ?? text;
  return handle.replace(/^@/, '') || null;
}

const instagramHandleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform(extractInstagramHandle)
  .refine(
    (handle) => handle === null || INSTAGRAM_HANDLE_PATTERN.test(handle),
    buildIssue('invalid_instagram_handle', 'instagramHandle must be a username or a profile URL'),
  );

const yearsExperienceSchema = z
  .custom(Number.isInteger, buildIssue('invalid_year_count', 'yearsExperience must be an integer'))
  .pipe(z.number().min(0).max(MAX_YEARS_EXPERIENCE));

const requiredNameSchema = buildTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH });
const optionalNameSchema = buildTextSchema({ maxLength: MAX_NAME_LENGTH });

export const licenseSchema = z.object({
  type: requiredNameSchema,
  issuingRegion: requiredNameSchema,
  number: optionalNameSchema.default(''),
  expiresOn: calendarDateSchema.nullable().default(null),
});

export const profileSchema = z.object({
  displayName: requiredNameSchema,
  primaryProfession: z.enum(PROFESSIONS),
  professions: buildEnumSetSchema(PROFESSIONS).default([]),
  customProfessionLabel: optionalNameSchema.nullable().default(null),
  yearsExperience: yearsExperienceSchema.nullable().default(null),
  bio: buildTextSchema({ maxLength: MAX_BIO_LENGTH }).default(''),
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeLabel: buildTextSchema({ maxLength: MAX_ADDRESS_LENGTH }).default(''),
  radiusKm: z.number().positive().max(MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
  avatarMediaId: mediaIdSchema.nullable().default(null),
  licenses: z.array(licenseSchema).max(MAX_LICENSE_COUNT).default([]),
  spokenLanguages: buildEnumSetSchema(SPOKEN_LANGUAGES).default([]),
  instagramHandle: instagramHandleSchema.nullable().default(null),
});

export const profileParamsSchema = z.object({ userId: idSchema });

import * as z from 'zod';
import { MAX_ADDRESS_LENGTH } from '../limits.js';
import { buildTextSchema, latitudeSchema, longitudeSchema } from './baseSchemas.js';

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const geocodeQuerySchema = z.object({
  query: buildTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH }),
  biasCoordinates: coordinatesSchema.nullish(),
});

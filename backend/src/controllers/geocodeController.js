import { coordinatesSchema, geocodeQuerySchema } from '@chairwell/common/schemas/geocodeSchemas.js';
import { geocodeQuery, reverseGeocode } from '../services/geocodeService.js';
import { parseInput } from '../utils/parseInput.js';

export async function findLocations(request, response) {
  const { body = {} } = request;
  const isReverseLookup = !('query' in body) && ('lat' in body || 'lng' in body);
  if (isReverseLookup) {
    const location = await reverseGeocode(request.app.locals, parseInput(coordinatesSchema, body));
    response.json({ items: location ? [location] : [] });
  } else {
    response.json({ items: await geocodeQuery(request.app.locals, parseInput(geocodeQuerySchema, body)) });
  }
}

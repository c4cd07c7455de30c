import { getBody } from '../support/getBody.js';

export function createApplication(professional, listing, values = {}) {
  return getBody(professional.api.post(`/listings/${listing.id}/applications`).send(values));
}

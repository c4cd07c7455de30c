import { markListingRemoved } from '../models/listingModel.js';
import { closeListingApplications } from './applicationClosureService.js';

/** Closes a listing permanently, hides its content from other users, and rejects its active applications. */
export async function removeListing(dependencies, transaction, { listingId, actorId }) {
  await markListingRemoved(transaction, listingId);
  await closeListingApplications(dependencies, transaction, { listingId, actorId });
}

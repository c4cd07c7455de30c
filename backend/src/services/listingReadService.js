import { findBusiness } from '../models/businessModel.js';
import { findListingCounts } from '../models/dashboardModel.js';
import { findReadableListing } from '../models/listingReadModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { buildShareUrl } from '../utils/shareUrl.js';
import { attachResponseStats } from './businessService.js';

/** Returns the full Listing entity as `viewerId` sees it. Only its owner receives the counts. */
export async function getListing({ pool, config }, { listingId, viewerId }) {
  const listing = await findReadableListing(pool, { listingId, viewerId });
  if (!listing) {
    throw new NotFoundError('listing', listingId);
  }
  const business = await attachResponseStats(pool, await findBusiness(pool, listing.businessId));
  const isOwner = listing.ownerId === viewerId;
  const counts = isOwner ? await findListingCounts(pool, { listingId, ownerId: viewerId }) : {};
  return { ...listing, ...counts, business, shareUrl: buildShareUrl(config, listingId) };
}

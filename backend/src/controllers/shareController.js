import path from 'node:path';
import { idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { findPublishedListing } from '../models/shareModel.js';
import { openMediaFile } from '../services/mediaReadService.js';
import { getBrowserLocale } from '../utils/browserLocale.js';
import { sendMediaFile } from '../utils/sendMediaFile.js';
import { renderSharePage, renderUnavailablePage } from '../views/sharePage.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');

/** Sets `locale` and `listing` in `response.locals`, or responds if the listing is not public. */
export async function requirePublicListing(request, response, next) {
  const locale = getBrowserLocale(request);
  const { data: listingId } = idSchema.safeParse(request.params.id);
  const listing = listingId && (await findPublishedListing(request.app.locals.pool, listingId));
  if (!listing) {
    response.status(404).send(renderUnavailablePage('notFound', locale));
  } else if (!listing.isVisible) {
    response.status(410).send(renderUnavailablePage('ended', locale));
  } else {
    Object.assign(response.locals, { locale, listing });
    response.set('Cache-Control', 'public, max-age=60');
    next();
  }
}

export function showListingPage(request, response) {
  const { listing, locale } = response.locals;
  response.vary('Accept-Language').send(renderSharePage(request.app.locals.config, listing, locale));
}

export async function getCoverPhoto(request, response) {
  const mediaId = response.locals.listing.coverMediaId;
  // Link previews embed the photo in pages of other origins.
  response.set('Cross-Origin-Resource-Policy', 'cross-origin');
  if (mediaId) {
    await sendMediaFile(response, await openMediaFile(request.app.locals, { mediaId }));
  } else {
    response.sendFile('defaultCover.png', { root: ASSETS_DIRECTORY });
  }
}

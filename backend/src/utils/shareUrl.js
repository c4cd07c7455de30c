export function buildShareUrl(config, listingId) {
  return `${config.publicUrl}/share/listings/${listingId}`;
}

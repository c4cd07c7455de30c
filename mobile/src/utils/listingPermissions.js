/** Returns what the detail screen offers `user`. A candidate is a professional who does not own `listing`. */
export function getListingPermissions(listing, user) {
  const isOwner = listing.ownerId === user.id;
  const isCandidate = user.role === 'pro' && !isOwner;
  return {
    isCandidate,
    canApply: isCandidate && listing.kind === 'job' && (listing.isVisible || listing.application !== null),
    canRequestInfo: isCandidate && listing.kind === 'rental' && listing.isVisible,
    canManage: isOwner && user.role === 'owner',
    canReport: !isOwner,
  };
}

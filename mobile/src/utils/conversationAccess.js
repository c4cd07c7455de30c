/** Returns the error code that a new message to `counterpart` would get, or null if it can be sent. */
export function getRecipientErrorCode({ isDeleted, isSuspended }) {
  if (isDeleted) {
    return 'recipient_deleted';
  }
  return isSuspended ? 'recipient_suspended' : null;
}

/** Returns the path of the other participant's business or profile, or null if it cannot be opened. */
export function getCounterpartPath({ counterpart, listing, role }) {
  if (!counterpart.name || counterpart.isSuspended) {
    return null;
  }
  return role === 'pro' ? `/businesses/${listing.businessId}` : `/profiles/${counterpart.id}`;
}

/** Returns the path of the conversation's listing, or null if it cannot be opened. */
export function getLinkedListingPath({ counterpart, listing, role }) {
  if (!listing.title) {
    return null;
  }
  if (role === 'owner') {
    return `/listings/${listing.id}/manage`;
  }
  return counterpart.isSuspended ? null : `/listings/${listing.id}`;
}

export const OPEN_LISTING_STATUSES = ['active', 'paused'];

/** What an owner can do to a listing. Only the expiry job sets the status "expired". */
export const LISTING_ACTIONS = {
  publish: { fromStatuses: ['draft'], toStatus: 'active' },
  resume: { fromStatuses: ['paused'], toStatus: 'active' },
  reactivate: { fromStatuses: ['expired', 'closed'], toStatus: 'active' },
  extend: { fromStatuses: OPEN_LISTING_STATUSES },
  pause: { fromStatuses: ['active'], toStatus: 'paused' },
  close: { fromStatuses: [...OPEN_LISTING_STATUSES, 'expired'], toStatus: 'closed' },
  delete: { fromStatuses: ['draft'] },
};

export function isListingActionAllowed(actionName, status) {
  return LISTING_ACTIONS[actionName].fromStatuses.includes(status);
}

/** Returns the name of the action that changes `fromStatus` to `toStatus`, or undefined if there is none. */
export function findListingAction({ fromStatus, toStatus }) {
  return Object.keys(LISTING_ACTIONS).find(
    (actionName) =>
      LISTING_ACTIONS[actionName].toStatus === toStatus && isListingActionAllowed(actionName, fromStatus),
  );
}

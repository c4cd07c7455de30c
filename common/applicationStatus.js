export const ACTIVE_APPLICATION_STATUSES = ['submitted', 'viewed', 'shortlisted', 'interview', 'offered'];
export const APPLICATION_STATUSES = [...ACTIVE_APPLICATION_STATUSES, 'hired', 'rejected', 'withdrawn'];

/** The order of the groups in a professional's list: active before closed, and the most advanced first. */
export const APPLICATION_GROUP_ORDER = [
  'offered',
  'interview',
  'shortlisted',
  'viewed',
  'submitted',
  'hired',
  'rejected',
  'withdrawn',
];

/** The statuses that each role can set, by current status. A closed status is final, so it has no entry. */
const APPLICATION_TRANSITIONS = {
  owner: {
    submitted: ['viewed'],
    viewed: ['shortlisted', 'interview', 'offered', 'hired', 'rejected'],
    shortlisted: ['interview', 'offered', 'hired', 'rejected'],
    interview: ['shortlisted', 'offered', 'hired', 'rejected'],
    offered: ['shortlisted', 'interview', 'hired', 'rejected'],
  },
  pro: Object.fromEntries(ACTIVE_APPLICATION_STATUSES.map((status) => [status, ['withdrawn']])),
};

export function isApplicationActive(status) {
  return ACTIVE_APPLICATION_STATUSES.includes(status);
}

/** Returns the user's role in `application`, which can differ from the account's current role. */
export function getParticipantRole(application, userId) {
  return application.proId === userId ? 'pro' : 'owner';
}

export function listNextStatuses({ fromStatus, role }) {
  return APPLICATION_TRANSITIONS[role][fromStatus] ?? [];
}

export function isTransitionAllowed({ fromStatus, toStatus, role }) {
  return listNextStatuses({ fromStatus, role }).includes(toStatus);
}

import { isFuture } from 'date-fns/isFuture';

/** A proposal is "expired" once all of its times have passed, and a scheduled interview is "past" once it starts. */
export function getInterviewState({ startsAt, proposedTimes }) {
  if (startsAt) {
    return isFuture(startsAt) ? 'scheduled' : 'past';
  }
  return proposedTimes.some(isFuture) ? 'proposed' : 'expired';
}

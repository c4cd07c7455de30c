import { isAfter } from 'date-fns/isAfter';

export function listSelectableTimes({ proposedTimes }, currentTime) {
  return proposedTimes.filter((time) => isAfter(time, currentTime));
}

/** A proposal is "expired" once all of its times have passed, and a scheduled interview is "past" once it starts. */
export function getInterviewState(interview, currentTime) {
  if (interview.startsAt) {
    return isAfter(interview.startsAt, currentTime) ? 'scheduled' : 'past';
  }
  return listSelectableTimes(interview, currentTime).length > 0 ? 'proposed' : 'expired';
}

import { getInterviewState } from '../../src/components/interview/interviewState';

const PAST_TIME = '2020-01-01T10:00:00.000Z';
const CURRENT_TIME = '2020-01-01T11:00:00.000Z';
const FUTURE_TIME = '2020-01-01T12:00:00.000Z';

test.each([
  [null, [PAST_TIME, FUTURE_TIME], 'proposed'],
  [null, [PAST_TIME], 'expired'],
  [FUTURE_TIME, [PAST_TIME, FUTURE_TIME], 'scheduled'],
  [PAST_TIME, [PAST_TIME, FUTURE_TIME], 'past'],
])('startsAt %s with proposedTimes %j is "%s"', (startsAt, proposedTimes, expectedState) => {
  expect(getInterviewState({ startsAt, proposedTimes }, CURRENT_TIME)).toBe(expectedState);
});

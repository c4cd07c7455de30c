import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOwnerListingsHidden } from '../../src/models/listingModel.js';
import {
  createApplicationContext,
  createInterviewContext,
  createInterviewProposal,
  createProposalContext,
  getFutureTime,
} from '../factories/applicationFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { fetchNotifications, putStatus } from './applicationRequests.js';

const backend = await setUpBackend();

const [FIRST_TIME, SECOND_TIME, THIRD_TIME] = [2, 3, 4].map(getFutureTime);
const PAST_TIME = '2020-01-01T10:00:00.000Z';
const PROPOSAL = { proposedTimes: [FIRST_TIME, SECOND_TIME] };

function putProposal({ owner, application }, body) {
  return owner.api.put(`/applications/${application.id}/interview`).send(body);
}

function selectTime({ professional, application }, startsAt) {
  return professional.api.put(`/applications/${application.id}/interview/time`).send({ startsAt });
}

function moveInterviewToPast({ application }) {
  return backend.pool.query(
    `UPDATE interviews
     SET proposed_times = ARRAY[$2::timestamptz], starts_at = CASE WHEN starts_at IS NOT NULL THEN $2 END
     WHERE application_id = $1`,
    [application.id, PAST_TIME],
  );
}

test('a proposal sets the status interview with a StatusEvent', async () => {
  const { body } = await putProposal(await createApplicationContext(backend, 'shortlisted'), PROPOSAL);

  assert.deepEqual([body.status, body.statusEvents.at(-1).to], ['interview', 'interview']);
});

test('a proposal notifies the professional', async () => {
  const { professional, application } = await createProposalContext(backend);

  const [notification] = await fetchNotifications(professional, 'interview_proposed');

  assert.equal(notification.applicationId, application.id);
});

test('a proposal defaults to 30 minutes at the address of the business', async () => {
  const { owner, application } = await createProposalContext(backend);

  const { durationMinutes, location } = application.interview;

  assert.deepEqual([durationMinutes, location], [30, owner.business.addressLabel]);
});

test('times with different UTC offsets are returned in UTC, earliest first', async () => {
  const date = FIRST_TIME.slice(0, 10);

  const { application } = await createProposalContext(backend, {
    proposedTimes: [`${date}T09:00:00-06:00`, `${date}T18:00:00+07:00`],
  });

  assert.deepEqual(application.interview.proposedTimes, [`${date}T11:00:00.000Z`, `${date}T15:00:00.000Z`]);
});

for (const [description, fieldName, value, expectedCode] of [
  ['no time', 'proposedTimes', [], 'too_small'],
  ['four times', 'proposedTimes', [2, 3, 4, 5].map(getFutureTime), 'too_big'],
  ['a past time', 'proposedTimes', [PAST_TIME], 'time_in_past'],
  ['a time in 92 days', 'proposedTimes', [getFutureTime(92)], 'time_too_distant'],
  ['a repeated time', 'proposedTimes', [FIRST_TIME, FIRST_TIME], 'duplicate_time'],
  ['a time without a UTC offset', 'proposedTimes', [FIRST_TIME.replace('Z', '')], 'invalid'],
  ['an unlisted duration', 'durationMinutes', 1e12, 'invalid'],
  ['a NUL character', 'location', 'a\0b', 'invalid_character'],
]) {
  test(`a proposal with ${description} is the field error ${expectedCode}`, async () => {
    const context = await createApplicationContext(backend, 'viewed');

    const response = await putProposal(context, { ...PROPOSAL, [fieldName]: value });

    assert.equal(response.body.error.fields[fieldName].code, expectedCode);
  });
}

test('a closed application refuses a proposal', async () => {
  const response = await putProposal(await createApplicationContext(backend, 'withdrawn'), PROPOSAL);

  assert.equal(response.body.error.code, 'invalid_transition');
});

test('both of two concurrent selections of a time return it as scheduled', async () => {
  const context = await createProposalContext(backend, PROPOSAL);

  const responses = await Promise.all([selectTime(context, SECOND_TIME), selectTime(context, SECOND_TIME)]);

  assert.deepEqual(
    responses.map(({ body }) => body.interview.startsAt),
    [SECOND_TIME, SECOND_TIME],
  );
});

for (const recipientName of ['professional', 'owner']) {
  test(`selecting a time twice notifies the ${recipientName} once`, async () => {
    const context = await createProposalContext(backend, PROPOSAL);

    await Promise.all([selectTime(context, SECOND_TIME), selectTime(context, SECOND_TIME)]);

    const notifications = await fetchNotifications(context[recipientName], 'interview_scheduled');
    assert.deepEqual(
      notifications.map(({ details }) => details),
      [{ startsAt: SECOND_TIME }],
    );
  });
}

for (const [description, changeContext, startsAt] of [
  ['has passed', moveInterviewToPast, PAST_TIME],
  ['differs from the scheduled one', (context) => selectTime(context, FIRST_TIME), SECOND_TIME],
  [
    'is from a replaced proposal',
    (context) => putProposal(context, { proposedTimes: [THIRD_TIME] }),
    FIRST_TIME,
  ],
  [
    'is from a suspended owner',
    ({ owner }) => setOwnerListingsHidden(backend.pool, { ownerId: owner.id, isHidden: true }),
    FIRST_TIME,
  ],
  [
    'is for a closed application',
    ({ owner, application }) => putStatus(owner, application, 'rejected'),
    FIRST_TIME,
  ],
]) {
  test(`a time that ${description} cannot be selected`, async () => {
    const context = await createProposalContext(backend, PROPOSAL);
    await changeContext(context);

    const { status, body } = await selectTime(context, startsAt);

    assert.deepEqual([status, body.error.code], [409, 'interview_time_unavailable']);
  });
}

test('a new proposal replaces the scheduled interview', async () => {
  const { owner, application } = await createInterviewContext(backend);

  const { interview } = await createInterviewProposal(owner, application, { proposedTimes: [THIRD_TIME] });

  assert.deepEqual([interview.startsAt, interview.proposedTimes], [null, [THIRD_TIME]]);
});

test('a new proposal notifies the professional of the cancelled interview', async () => {
  const { professional, owner, application } = await createInterviewContext(backend);

  await createInterviewProposal(owner, application, { proposedTimes: [THIRD_TIME] });

  assert.equal((await fetchNotifications(professional, 'interview_cancelled')).length, 1);
});

test('cancelling a proposal removes it without a status change', async () => {
  const { professional, application } = await createProposalContext(backend);

  const { body } = await professional.api.delete(`/applications/${application.id}/interview`);

  assert.deepEqual([body.status, body.interview], ['interview', null]);
});

test('cancelling a proposal notifies the other participant', async () => {
  const { professional, owner, application } = await createProposalContext(backend);

  await professional.api.delete(`/applications/${application.id}/interview`);

  assert.equal((await fetchNotifications(owner, 'interview_cancelled')).length, 1);
});

for (const [actorName, status, recipientName] of [
  ['owner', 'hired', 'professional'],
  ['owner', 'rejected', 'professional'],
  ['professional', 'withdrawn', 'owner'],
]) {
  test(`the status ${status} cancels the interview`, async () => {
    const context = await createInterviewContext(backend);

    const { body } = await putStatus(context[actorName], context.application, status);

    assert.equal(body.interview, null);
  });

  test(`the status ${status} notifies the ${recipientName} of the cancelled interview`, async () => {
    const context = await createInterviewContext(backend);

    await putStatus(context[actorName], context.application, status);

    assert.equal((await fetchNotifications(context[recipientName], 'interview_cancelled')).length, 1);
  });
}

test('hiring after the interview does not cancel it', async () => {
  const context = await createInterviewContext(backend);
  await moveInterviewToPast(context);

  const { body } = await putStatus(context.owner, context.application, 'hired');

  assert.equal(body.interview.startsAt, PAST_TIME);
  assert.deepEqual(await fetchNotifications(context.professional, 'interview_cancelled'), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOwnerListingsHidden } from '../../src/models/listingModel.js';
import { sendApplicantReminders } from '../../src/services/applicantReminderService.js';
import { createApplication, createApplicationContext } from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { fetchNotifications } from './applicationRequests.js';

const backend = await setUpBackend();

// The business is in America/Chicago, which is UTC-06:00 in January.
const APPLIED_AT = '2025-01-01T12:00-06:00';
const DUE_AT = '2025-01-04T12:00-06:00';

/** Runs the job at each of `runTimes`, and returns the applicant count of each reminder to `owner`. */
async function collectReminderCounts(owner, runTimes) {
  await backend.pool.query('UPDATE applications SET created_at = $2 WHERE owner_id = $1', [
    owner.id,
    APPLIED_AT,
  ]);
  for (const runTime of runTimes) {
    // Two concurrent runs stand for two server processes.
    await Promise.all([1, 2].map(() => sendApplicantReminders(backend.dependencies, new Date(runTime))));
  }
  return (await fetchNotifications(owner, 'applicants_waiting')).map(({ details }) => details.count);
}

for (const [description, runTimes, expectedCounts] of [
  ['no reminder before three days', ['2025-01-04T11:59-06:00'], []],
  ['a reminder after three days', [DUE_AT], [1]],
  ['one reminder per local day', [DUE_AT, '2025-01-04T23:30-06:00'], [1]],
  ['no reminder before 09:00 local time', ['2025-01-05T08:59-06:00'], []],
  ['another reminder the next morning', [DUE_AT, '2025-01-05T09:00-06:00'], [1, 1]],
  ['no reminder after 30 days', ['2025-02-01T12:00-06:00'], []],
]) {
  test(`an owner with a waiting applicant gets ${description}`, async () => {
    const { owner } = await createApplicationContext(backend);

    assert.deepEqual(await collectReminderCounts(owner, runTimes), expectedCounts);
  });
}

for (const [status, expectedCounts] of [
  ['viewed', [1]],
  ['shortlisted', []],
  ['withdrawn', []],
]) {
  test(`a ${status} application causes ${expectedCounts.length} reminders`, async () => {
    const { owner } = await createApplicationContext(backend, status);

    assert.deepEqual(await collectReminderCounts(owner, [DUE_AT]), expectedCounts);
  });
}

test('one reminder counts the applicants to all jobs', async () => {
  const { owner } = await createApplicationContext(backend);
  await createApplication(await createProfessional(backend), await createJobListing(owner));

  assert.deepEqual(await collectReminderCounts(owner, [DUE_AT]), [2]);
});

test('a blocked applicant causes no reminder', async () => {
  const { professional, owner } = await createApplicationContext(backend);
  await createBlock(professional, owner);

  assert.deepEqual(await collectReminderCounts(owner, [DUE_AT]), []);
});

test('a suspended owner gets no reminder', async () => {
  const { owner } = await createApplicationContext(backend);
  await setOwnerListingsHidden(backend.pool, { ownerId: owner.id, isHidden: true });

  assert.deepEqual(await collectReminderCounts(owner, [DUE_AT]), []);
});

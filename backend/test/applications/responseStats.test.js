import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createApplication,
  createJobContext,
  setApplicationStatus,
} from '../factories/applicationFactory.js';
import { createBlock, createConversation, sendMessage } from '../factories/chatFactory.js';
import { createBusiness } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

async function sendConversationMessage(sender, { professional, listing }) {
  await sendMessage(sender, await createConversation(sender, listing, professional.id));
}

const ACTIONS = {
  ignore: () => {},
  view: ({ owner, application }) => setApplicationStatus(owner, application, 'viewed'),
  shortlist: ({ owner, application }) => setApplicationStatus(owner, application, 'shortlisted'),
  reject: ({ owner, application }) => setApplicationStatus(owner, application, 'rejected'),
  withdraw: ({ professional, application }) => setApplicationStatus(professional, application, 'withdrawn'),
  blockOwner: ({ professional, owner }) => createBlock(professional, owner),
  sendOwnerMessage: (context) => sendConversationMessage(context.owner, context),
  sendApplicantMessage: (context) => sendConversationMessage(context.professional, context),
};

/** Returns an owner whose business has an application for each `[ageHours, actionName]`. */
async function createOwnerWithApplications(applicationRows) {
  const { owner, listing } = await createJobContext(backend);
  for (const [ageHours, actionName] of applicationRows) {
    const professional = await createProfessional(backend);
    const application = await createApplication(professional, listing);
    await backend.pool.query(
      'UPDATE applications SET created_at = now() - make_interval(hours => $2) WHERE id = $1',
      [application.id, ageHours],
    );
    await ACTIONS[actionName]({ professional, owner, listing, application });
  }
  return owner;
}

async function fetchResponseStats(owner, business) {
  return (await getBody(owner.api.get(`/businesses/${business.id}`))).responseStats;
}

async function measureResponseStats(applicationRows) {
  const owner = await createOwnerWithApplications(applicationRows);
  return fetchResponseStats(owner, owner.business);
}

const FOUR_RESPONSES = Array(4).fill([1, 'shortlist']);

for (const [description, applicationRows] of [
  ['four applications', FOUR_RESPONSES],
  ['a fifth application that is 91 days old', [...FOUR_RESPONSES, [91 * 24, 'shortlist']]],
  ['a fifth application across a block', [...FOUR_RESPONSES, [73, 'blockOwner']]],
  ['five applications that are neither answered nor overdue', Array(5).fill([1, 'ignore'])],
]) {
  test(`a business with ${description} has no responseStats`, async () => {
    assert.equal(await measureResponseStats(applicationRows), null);
  });
}

for (const [ageHours, actionName, expectedRate] of [
  [73, 'reject', 1],
  [73, 'sendOwnerMessage', 1],
  [73, 'ignore', 0.8],
  [73, 'view', 0.8],
  [73, 'sendApplicantMessage', 0.8],
  [73, 'withdraw', 0.8],
  [71, 'ignore', 1],
  [71, 'withdraw', 1],
]) {
  test(`four responses and "${actionName}" after ${ageHours} hours give a responseRate of ${expectedRate}`, async () => {
    const { responseRate } = await measureResponseStats([...FOUR_RESPONSES, [ageHours, actionName]]);

    assert.equal(responseRate, expectedRate);
  });
}

test('the typical response time is the median', async () => {
  const applicationRows = [1, 2, 6, 30, 500].map((ageHours) => [ageHours, 'shortlist']);

  const { medianResponseSeconds } = await measureResponseStats(applicationRows);

  assert.equal(Math.round(medianResponseSeconds / 3600), 6);
});

test('a business that never responds has a rate of 0 and no response time', async () => {
  const responseStats = await measureResponseStats(Array(5).fill([100, 'view']));

  assert.deepEqual(responseStats, { applicationCount: 5, responseRate: 0, medianResponseSeconds: null });
});

test('a later status change does not lengthen the response time', async () => {
  const owner = await createOwnerWithApplications([[100, 'shortlist'], ...Array(4).fill([1, 'ignore'])]);
  const {
    rows: [application],
  } = await backend.pool.query(
    `UPDATE applications SET responded_at = created_at + interval '60 seconds'
     WHERE owner_id = $1 AND status = 'shortlisted' RETURNING id`,
    [owner.id],
  );

  await setApplicationStatus(owner, application, 'hired');

  assert.equal((await fetchResponseStats(owner, owner.business)).medianResponseSeconds, 60);
});

test("applications to the owner's other business are not counted", async () => {
  const owner = await createOwnerWithApplications(Array(5).fill([100, 'ignore']));

  assert.equal(await fetchResponseStats(owner, await createBusiness(owner)), null);
});

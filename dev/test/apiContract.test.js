import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { AUSTIN_COORDINATES } from '@chairwell/backend/test/factories/accountFactory.js';
import { createApplication } from '@chairwell/backend/test/factories/applicationFactory.js';
import { createBlock } from '@chairwell/backend/test/factories/chatFactory.js';
import { createJobListing, createRentalListing } from '@chairwell/backend/test/factories/listingFactory.js';
import {
  createApiClient,
  signUpAccount,
  signUpOwner,
  signUpProfessional,
} from '@chairwell/backend/test/factories/signUpFactory.js';
import { assertError } from '@chairwell/backend/test/support/assertError.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { setUpBackend } from '@chairwell/backend/test/support/setUpBackend.js';
import { startFakeApi } from '../fakeApi/index.js';

const servers = { 'real backend': await setUpBackend(), 'fake API': await startFakeApi() };
after(() => servers['fake API'].stop());

/** Runs `runTest({ server, professional, owner, job })` against each server. The job is 8 km from Austin. */
function testContract(title, runTest) {
  describe(title, () => {
    for (const [serverName, server] of Object.entries(servers)) {
      test(serverName, async () => {
        const [professional, owner] = await Promise.all([
          signUpProfessional(server),
          signUpOwner(server, { distanceKm: 8 }),
        ]);
        await runTest({ server, professional, owner, job: await createJobListing(owner) });
      });
    }
  });
}

function assertFields(entity, expectedFields) {
  assert.deepEqual(entity, { ...entity, ...expectedFields });
}

async function listFieldValues(request, fieldName) {
  return (await getBody(request)).items.map((item) => item[fieldName]);
}

async function isInSearchResults(account, job, filters) {
  const query = { kind: 'job', ...AUSTIN_COORDINATES, radiusKm: 10, ...filters };
  return (await listFieldValues(account.api.get('/listings').query(query), 'id')).includes(job.id);
}

testContract('a verified code creates an account without a role', async ({ server }) => {
  const { api, email } = await signUpAccount(server);

  assertFields(await getBody(api.get('/me')), { email, role: null, locale: 'en', isSetupComplete: false });
});

for (const [password, expectedStatus] of [
  ['amber shears 42', 200],
  ['incorrect password', 401],
]) {
  testContract(`signing in with "${password}" is a ${expectedStatus}`, async ({ server }) => {
    const { email } = await signUpAccount(server, { password: 'amber shears 42' });

    const response = await createApiClient(server).post('/auth/password').send({ email, password });

    assert.equal(response.status, expectedStatus);
  });
}

testContract('signing out revokes the session', async ({ owner }) => {
  await owner.api.post('/auth/signout');

  assertError(await owner.api.get('/me'), 401, 'invalid_session');
});

testContract('a profile is not readable before an application', async ({ professional, owner }) => {
  assertError(await owner.api.get(`/profiles/${professional.id}`), 404, 'not_found');
});

testContract("an applicant's profile has no coordinates", async ({ professional, owner, job }) => {
  await createApplication(professional, job);

  const profile = await getBody(owner.api.get(`/profiles/${professional.id}`));

  assert.deepEqual([profile.displayName, profile.lat], ['Maya Torres', undefined]);
});

testContract('an owner renames a business', async ({ owner }) => {
  await owner.api.put(`/businesses/${owner.business.id}`).send({ ...owner.business, name: 'Fern Studio' });

  assert.deepEqual(await listFieldValues(owner.api.get('/me/businesses'), 'name'), ['Fern Studio']);
});

testContract('a professional cannot create a listing', async ({ professional, job }) => {
  assertError(await professional.api.post('/listings').send(job), 403, 'wrong_role');
});

testContract('a job has defaults for its optional fields', async ({ professional, job }) => {
  const listing = await getBody(professional.api.get(`/listings/${job.id}`));

  assertFields(listing, { currency: 'USD', payMin: null, benefits: [], application: null, isVisible: true });
});

testContract('payMin above payMax is a field error', async ({ owner, job }) => {
  const { body } = await owner.api
    .put(`/listings/${job.id}`)
    .send({ ...job, payType: 'hourly', payMin: 30, payMax: 20 });

  assert.equal(body.error.fields.payMax.code, 'pay_range');
});

testContract('repeating a listing id saves the new values', async ({ owner, job }) => {
  await createJobListing(owner, { id: job.id, title: 'Junior hairstylist' });

  assert.deepEqual(await listFieldValues(owner.api.get('/me/listings'), 'title'), ['Junior hairstylist']);
});

testContract('nextCursor selects the following page', async ({ owner, job }) => {
  await createRentalListing(owner);

  const { nextCursor } = await getBody(owner.api.get('/me/listings?limit=1'));

  assert.deepEqual(await listFieldValues(owner.api.get(`/me/listings?cursor=${nextCursor}`), 'id'), [job.id]);
});

for (const [filters, isExpected] of [
  [{ radiusKm: 10 }, true],
  [{ radiusKm: 5 }, false],
  [{ employmentType: ['booth_rent', 'full_time'] }, true],
  [{ employmentType: 'booth_rent' }, false],
]) {
  testContract(`a search with ${JSON.stringify(filters)} finds the job: ${isExpected}`, async (context) => {
    assert.equal(await isInSearchResults(context.professional, context.job, filters), isExpected);
  });
}

testContract('a paused job refuses applications', async ({ professional, owner, job }) => {
  await owner.api.put(`/listings/${job.id}/status`).send({ status: 'paused' });

  assertError(await professional.api.post(`/listings/${job.id}/applications`), 409, 'listing_unavailable');
});

testContract('applying again returns the existing application', async ({ professional, job }) => {
  const application = await createApplication(professional, job);

  const response = await professional.api.post(`/listings/${job.id}/applications`);

  assert.deepEqual([response.status, response.body.id], [200, application.id]);
});

testContract('each status change writes a StatusEvent', async ({ professional, owner, job }) => {
  const { id } = await createApplication(professional, job);
  await owner.api.post(`/applications/${id}/view`);

  const { statusEvents } = await getBody(
    owner.api.put(`/applications/${id}/status`).send({ status: 'hired' }),
  );

  const transitions = statusEvents.map(({ from, to }) => `${from} > ${to}`);
  assert.deepEqual(transitions, ['null > submitted', 'submitted > viewed', 'viewed > hired']);
});

testContract('a professional cannot set the status "hired"', async ({ professional, job }) => {
  const { id } = await createApplication(professional, job);

  const request = professional.api.put(`/applications/${id}/status`).send({ status: 'hired' });

  assertError(await request, 409, 'invalid_transition');
});

testContract('closing a job rejects its active applications', async ({ professional, owner, job }) => {
  await createApplication(professional, job);

  await owner.api.put(`/listings/${job.id}/status`).send({ status: 'closed' });

  assert.deepEqual(await listFieldValues(professional.api.get('/me/applications'), 'status'), ['rejected']);
});

testContract("a block hides the owner's listings", async ({ professional, owner, job }) => {
  await createBlock(owner, professional);

  assert.equal(await isInSearchResults(professional, job), false);
});

testContract('a block hides the applicant', async ({ professional, owner, job }) => {
  await createApplication(professional, job);

  await createBlock(professional, owner);

  assert.deepEqual(await listFieldValues(owner.api.get(`/listings/${job.id}/applications`), 'id'), []);
});

testContract('a deleted block is not listed', async ({ professional, owner }) => {
  await createBlock(professional, owner);

  await professional.api.delete(`/blocks/${owner.id}`);

  assert.deepEqual(await listFieldValues(professional.api.get('/blocks'), 'blockedId'), []);
});

testContract('a report records its reporter and target', async ({ professional, job }) => {
  const values = { targetType: 'listing', targetId: job.id, reason: 'spam' };

  const report = await getBody(professional.api.post('/reports').send(values));

  assertFields(report, { ...values, reporterId: professional.id });
});

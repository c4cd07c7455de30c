import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createApplication,
  createApplicationContext,
  createJobContext,
  setApplicationStatus,
} from '../factories/applicationFactory.js';
import { createBusiness, createJobListing } from '../factories/listingFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { fetchAllPages } from '../support/fetchAllPages.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

const { owner, listing: salonJob } = await createJobContext(backend);
const barbershop = await createBusiness(owner, { name: 'Eastside Barbers' });
const barbershopJob = await createJobListing(owner, { businessId: barbershop.id });
for (const [displayName, listing, status] of [
  ['Ana', salonJob, 'viewed'],
  ['Bao', salonJob, 'shortlisted'],
  ['Cleo', barbershopJob, 'shortlisted'],
]) {
  const application = await createApplication(await createProfessional(backend, { displayName }), listing);
  await setApplicationStatus(owner, application, status);
}

for (const [description, path, query, expectedNames] of [
  ['all jobs', '/me/applications', {}, ['Cleo', 'Bao', 'Ana']],
  ['one status', '/me/applications', { status: 'shortlisted' }, ['Cleo', 'Bao']],
  ['one business', '/me/applications', { businessId: barbershop.id }, ['Cleo']],
  ['those without a response', '/me/applications', { isAwaitingResponse: true }, ['Ana']],
  ['one job', `/listings/${salonJob.id}/applications`, {}, ['Bao', 'Ana']],
  ['one job and status', `/listings/${salonJob.id}/applications`, { status: 'shortlisted' }, ['Bao']],
]) {
  test(`the applicant list for ${description} is newest first across pages`, async () => {
    const applications = await fetchAllPages(owner, path, query);

    assert.deepEqual(
      applications.map(({ applicant }) => applicant.displayName),
      expectedNames,
    );
  });
}

test('the list of a professional is grouped by status across pages', async () => {
  const context = await createJobContext(backend);
  for (const [title, status] of [
    ['Older viewed', 'viewed'],
    ['Offered job', 'offered'],
    ['Rejected job', 'rejected'],
    ['Newer viewed', 'viewed'],
  ]) {
    const listing = await createJobListing(context.owner, { title });
    await setApplicationStatus(context.owner, await createApplication(context.professional, listing), status);
  }

  const applications = await fetchAllPages(context.professional, '/me/applications');

  assert.deepEqual(
    applications.map(({ listing }) => listing.title),
    ['Offered job', 'Newer viewed', 'Older viewed', 'Rejected job'],
  );
});

test('an applicant row has the first four portfolio photos', async () => {
  const context = await createApplicationContext(backend);
  const photoIds = [];
  for (let index = 0; index < 5; index += 1) {
    photoIds.push((await uploadMedia(context.professional, { kind: 'portfolio' })).id);
  }

  const [{ applicant }] = await fetchAllPages(context.owner, '/me/applications');

  assert.deepEqual(applicant.portfolioMediaIds, photoIds.slice(0, 4));
});

for (const [parameterName, value] of [
  ['status', 'archived'],
  ['businessId', '42'],
  ['isAwaitingResponse', 'false'],
  ['limit', '101'],
  ['cursor', 'not-a-cursor'],
]) {
  test(`${parameterName}=${value} is a field error`, async () => {
    const response = await owner.api.get('/me/applications').query({ [parameterName]: value });

    assert.deepEqual([response.status, Object.keys(response.body.error.fields)], [400, [parameterName]]);
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getDateAfterDays } from '@chairwell/common/listingExpiry.js';
import { consumeQuota, QUOTAS } from '../../src/services/quotaService.js';
import {
  buildJobInput,
  buildRentalInput,
  createJobListing,
  createOwner,
  createRentalListing,
  deactivateListing,
  setHoursUntilExpiry,
} from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { createSavedListing } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

const INPUT_BUILDERS = { job: buildJobInput, rental: buildRentalInput };
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function assertIncludes(listing, expectedValues) {
  assert.deepEqual(listing, { ...listing, ...expectedValues });
}

async function listOwnTitles(owner) {
  const { items } = await getBody(owner.api.get('/me/listings'));
  return items.map(({ title }) => title);
}

describe('POST /listings', () => {
  for (const [kind, values, fieldName, expectedCode] of [
    ['job', { kind: 'gig' }, 'kind', 'invalid'],
    ['job', { status: 'paused' }, 'status', 'invalid'],
    ['job', { title: 'Hair' }, 'title', 'too_short'],
    ['job', { title: 'x'.repeat(81) }, 'title', 'too_long'],
    ['job', { title: 'No retards' }, 'title', 'offensive_language'],
    ['job', { description: 'a\0b' }, 'description', 'invalid_character'],
    ['job', { profession: null }, 'profession', 'required'],
    ['job', { employmentType: null }, 'employmentType', 'required'],
    ['job', { experienceLevel: null }, 'experienceLevel', 'required'],
    ['job', { payType: 'hourly', payMin: 30, payMax: 20 }, 'payMax', 'pay_range'],
    ['job', { profession: null, payMin: 30, payMax: 20 }, 'payMax', 'pay_range'],
    ['job', { payMax: 20 }, 'payType', 'pay_type_required'],
    ['job', { payType: 'hourly', payMin: -1 }, 'payMin', 'not_greater'],
    ['job', { payType: 'hourly', payMin: 1e300 }, 'payMin', 'too_big'],
    ['job', { payType: 'hourly', payMin: 20.005 }, 'payMin', 'invalid'],
    ['job', { payType: 'hourly', payMin: { toString: 1 }, payMax: 20 }, 'payMin', 'invalid'],
    ['job', { payType: 'commission', payMin: 0.45 }, 'payMin', 'commission_range'],
    ['job', { payType: 'commission', payMax: 101 }, 'payMax', 'commission_range'],
    ['job', { payType: 'rent', payMin: 250 }, 'rentPeriod', 'required'],
    ['job', { productChargePercent: 101 }, 'productChargePercent', 'too_big'],
    ['job', { benefits: ['free_lunch'] }, 'benefits', 'invalid'],
    ['job', { photoMediaIds: [UNKNOWN_ID] }, 'photoMediaIds', 'invalid_media'],
    ['job', { expiresOn: '2027-02-30' }, 'expiresOn', 'invalid'],
    ['rental', { spaceType: null }, 'spaceType', 'required'],
    ['rental', { rentAmount: 0 }, 'rentAmount', 'not_greater'],
    ['rental', { rentPeriod: null }, 'rentPeriod', 'required'],
    ['rental', { availableUntil: '2020-01-01' }, 'availableUntil', 'availability_ended'],
    [
      'rental',
      { availableFrom: '2099-02-01', availableUntil: '2099-01-31' },
      'availableUntil',
      'availability_range',
    ],
  ]) {
    test(`a ${kind} with ${JSON.stringify(values)} has the error ${expectedCode} on ${fieldName}`, async () => {
      const owner = await createOwner(backend);

      const response = await owner.api.post('/listings').send(INPUT_BUILDERS[kind](owner, values));

      assert.equal(response.body.error.fields[fieldName].code, expectedCode);
    });
  }

  test('a job stores its pay and terms', async () => {
    const values = {
      employmentType: 'apprenticeship',
      payType: 'hourly',
      payMin: 22.5,
      payMax: 22.5,
      resumeRequired: true,
      workerClassification: 'employee',
      guaranteedWeeklyPay: 600,
      productChargePercent: 7.5,
      benefits: ['education', 'health_cover'],
    };

    assertIncludes(await createJobListing(await createOwner(backend), values), values);
  });

  test('a day rental stores its dates and amenities', async () => {
    const values = {
      rentPeriod: 'day',
      availableFrom: '2099-03-01',
      availableUntil: '2099-03-01',
      amenities: ['sterilization'],
    };

    assertIncludes(await createRentalListing(await createOwner(backend), values), values);
  });

  test('fields that do not apply are not stored', async () => {
    const values = { spaceType: 'chair', rentPeriod: 'week', customProfessionLabel: 'Braider' };

    const listing = await createJobListing(await createOwner(backend), values);

    assertIncludes(listing, { spaceType: null, rentPeriod: null, customProfessionLabel: null });
  });

  test("the currency is that of the business's country", async () => {
    const owner = await createOwner(backend, { countryCode: 'MX' });

    assert.equal((await createJobListing(owner)).currency, 'MXN');
  });

  test('a rejected publication leaves no draft', async () => {
    const owner = await createOwner(backend);

    await owner.api.post('/listings').send(buildJobInput(owner, { expiresOn: '2020-01-01' }));

    assert.deepEqual(await listOwnTitles(owner), []);
  });

  test('the 101st listing of a day is refused', async () => {
    const owner = await createOwner(backend);
    for (let listingCount = 0; listingCount < 100; listingCount += 1) {
      await consumeQuota(backend.dependencies, QUOTAS.listings, owner.id);
    }

    assert.equal((await owner.api.post('/listings').send(buildJobInput(owner))).status, 429);
  });
});

for (const route of ['/me/listings', '/businesses/:id/listings']) {
  test(`an item of GET ${route} has the description`, async () => {
    const owner = await createOwner(backend);
    await createJobListing(owner, { description: 'Tuesday to Saturday' });

    const { items } = await getBody(owner.api.get(route.replace(':id', owner.business.id)));

    assert.equal(items[0].description, 'Tuesday to Saturday');
  });
}

test('a saved listing has no description while it is paused', async () => {
  const [owner, professional] = [await createOwner(backend), await createProfessional(backend)];
  const listing = await createJobListing(owner, { description: 'Tuesday to Saturday' });
  await createSavedListing(professional, listing);

  await deactivateListing(owner, listing, 'paused');

  const { items } = await getBody(professional.api.get('/saved-listings'));
  assert.equal(items[0].description, null);
});

describe('a repeated id', () => {
  test('concurrent requests create one listing', async () => {
    const owner = await createOwner(backend);
    const values = { id: randomUUID(), title: 'Weekend barber' };

    await Promise.all(Array.from({ length: 5 }, () => createJobListing(owner, values)));

    assert.deepEqual(await listOwnTitles(owner), ['Weekend barber']);
  });

  test('the new values are saved without renewing publishedAt', async () => {
    const owner = await createOwner(backend);
    const { id, publishedAt } = await createJobListing(owner);
    const values = { id, title: 'Corrected title', expiresOn: getDateAfterDays(60, 'America/Chicago') };

    assertIncludes(await createJobListing(owner, values), { ...values, publishedAt });
  });

  test("another account's id is a conflict", async () => {
    const { id } = await createJobListing(await createOwner(backend));
    const otherOwner = await createOwner(backend);

    assert.equal(
      (await otherOwner.api.post('/listings').send(buildJobInput(otherOwner, { id }))).status,
      409,
    );
  });
});

describe('PUT /listings/:id', () => {
  test('an edit changes neither publishedAt nor expiresAt', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner);
    const input = { ...listing, title: 'Edited title', expiresOn: getDateAfterDays(60, 'America/Chicago') };

    const editedListing = await getBody(owner.api.put(`/listings/${listing.id}`).send(input));

    assert.deepEqual(editedListing, { ...listing, title: 'Edited title' });
  });

  test('an active rental cannot be given a last available day that has passed', async () => {
    const owner = await createOwner(backend);
    const listing = await createRentalListing(owner);

    const response = await owner.api
      .put(`/listings/${listing.id}`)
      .send({ ...listing, availableUntil: '2020-01-01' });

    assert.equal(response.body.error.fields.availableUntil.code, 'availability_ended');
  });

  test('a draft can be saved with its stored expiry date after that leaves the allowed range', async () => {
    const owner = await createOwner(backend);
    const { id } = await createJobListing(owner, { status: 'draft' });
    await setHoursUntilExpiry(backend, { id }, 24);
    const draft = await getBody(owner.api.get(`/listings/${id}`));

    assert.equal((await owner.api.put(`/listings/${id}`).send(draft)).status, 200);
  });

  test('a draft is published by the status "active"', async () => {
    const owner = await createOwner(backend);
    const draft = await createJobListing(owner, { status: 'draft' });

    const listing = await getBody(
      owner.api.put(`/listings/${draft.id}`).send({ ...draft, status: 'active' }),
    );

    assert.equal(listing.isVisible, true);
  });

  for (const [status, expectedStatus] of [
    ['draft', 200],
    ['active', 409],
  ]) {
    test(`changing the kind returns ${expectedStatus} when the listing is ${status}`, async () => {
      const owner = await createOwner(backend);
      const listing = await createJobListing(owner, { status });

      const response = await owner.api
        .put(`/listings/${listing.id}`)
        .send(buildRentalInput(owner, { status }));

      assert.equal(response.status, expectedStatus);
    });
  }
});

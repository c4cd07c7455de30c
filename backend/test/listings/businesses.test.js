import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createApplication } from '../factories/applicationFactory.js';
import {
  buildBusinessInput,
  createBusiness,
  createJobListing,
  createListingWithStatus,
  createOwner,
  deactivateListing,
} from '../factories/listingFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { GAZETTEER_TEMPLATE } from '../support/gazetteerTemplate.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ template: GAZETTEER_TEMPLATE });

describe('POST /businesses', () => {
  test('an absent country and time zone come from the nearest gazetteer entry', async () => {
    const { business } = await createOwner(backend, {
      lat: 43.65,
      lng: -79.38,
      countryCode: null,
      timeZone: null,
    });

    assert.deepEqual([business.countryCode, business.timeZone], ['CA', 'America/Toronto']);
  });

  test('a given country takes precedence over the nearest gazetteer entry', async () => {
    const { business } = await createOwner(backend, { countryCode: 'MX', timeZone: null });

    assert.equal(business.countryCode, 'MX');
  });

  for (const [fieldName, value, expectedCode] of [
    ['name', '  ', 'required'],
    ['name', 'Juni\0per', 'invalid_character'],
    ['name', 'Retard Cuts', 'offensive_language'],
    ['type', 'garage', 'invalid'],
    ['lat', 91, 'too_big'],
    ['lng', '-97.7', 'invalid'],
    ['countryCode', 'ZZ', 'invalid'],
    ['timeZone', 'America/Atlantis', 'invalid'],
    ['timeZone', '+05:00', 'invalid'],
  ]) {
    test(`${fieldName} ${JSON.stringify(value)} is rejected as ${expectedCode}`, async () => {
      const owner = await createOwner(backend);

      const response = await owner.api.post('/businesses').send(buildBusinessInput({ [fieldName]: value }));

      assert.equal(response.body.error.fields[fieldName].code, expectedCode);
    });
  }

  test('photoPaths follows the order of photoMediaIds', async () => {
    const owner = await createOwner(backend);
    const firstPhoto = await uploadMedia(owner, { kind: 'business' });
    const secondPhoto = await uploadMedia(owner, { kind: 'business' });

    const { photoPaths } = await createBusiness(owner, { photoMediaIds: [secondPhoto.id, firstPhoto.id] });

    assert.deepEqual(photoPaths, [secondPhoto.path, firstPhoto.path]);
  });

  test('repeating an id saves the new values in the same business', async () => {
    const owner = await createOwner(backend);

    await createBusiness(owner, { id: owner.business.id, name: 'Cedar Spa' });

    const { items } = await getBody(owner.api.get('/me/businesses'));
    assert.deepEqual(
      items.map(({ name }) => name),
      ['Cedar Spa'],
    );
  });

  test("another account's id is a conflict", async () => {
    const [owner, otherOwner] = [await createOwner(backend), await createOwner(backend)];

    const response = await otherOwner.api
      .post('/businesses')
      .send(buildBusinessInput({ id: owner.business.id }));

    assert.equal(response.status, 409);
  });

  test('an owner can have at most 100 businesses', async () => {
    const owner = await createOwner(backend);
    for (let businessCount = 1; businessCount < 100; businessCount += 1) {
      await createBusiness(owner);
    }

    const response = await owner.api.post('/businesses').send(buildBusinessInput());

    assert.equal(response.body.error.code, 'business_limit');
  });
});

test('GET /me/businesses pages from oldest to newest', async () => {
  const owner = await createOwner(backend, { name: 'First' });
  await createBusiness(owner, { name: 'Second' });

  const firstPage = await getBody(owner.api.get('/me/businesses').query({ limit: 1 }));
  const secondPage = await getBody(owner.api.get('/me/businesses').query({ cursor: firstPage.nextCursor }));

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ name }) => name),
    ['First', 'Second'],
  );
});

describe('after its business moves, a listing', () => {
  const NEW_YORK_LOCATION = { lat: 40.71, lng: -74.01, timeZone: 'America/New_York' };

  function moveBusiness(owner) {
    return getBody(
      owner.api.put(`/businesses/${owner.business.id}`).send(buildBusinessInput(NEW_YORK_LOCATION)),
    );
  }

  test('has the new coordinates', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner);

    await moveBusiness(owner);

    const { lat, lng } = await getBody(owner.api.get(`/listings/${listing.id}`));
    assert.deepEqual([lat, lng], [NEW_YORK_LOCATION.lat, NEW_YORK_LOCATION.lng]);
  });

  test('keeps its expiry date in the new time zone', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner);

    await moveBusiness(owner);

    assert.equal((await getBody(owner.api.get(`/listings/${listing.id}`))).expiresOn, listing.expiresOn);
  });
});

describe('DELETE /businesses/:id', () => {
  function deleteBusiness(owner) {
    return owner.api.delete(`/businesses/${owner.business.id}`);
  }

  for (const [listingStatus, expectedStatus] of [
    ['draft', 204],
    ['active', 409],
    ['paused', 409],
    ['closed', 204],
    ['expired', 204],
  ]) {
    test(`returns ${expectedStatus} when a listing is ${listingStatus}`, async () => {
      const owner = await createOwner(backend);
      await createListingWithStatus(owner, listingStatus);

      assert.equal((await deleteBusiness(owner)).status, expectedStatus);
    });
  }

  test('an active application prevents it', async () => {
    const owner = await createOwner(backend);
    const listing = await createJobListing(owner);
    await createApplication(await createProfessional(backend), listing);
    await deactivateListing(owner, listing, 'expired');

    assert.equal((await deleteBusiness(owner)).body.error.code, 'business_in_use');
  });

  test("a job with an applicant at the owner's other business does not prevent it", async () => {
    const owner = await createOwner(backend);
    const otherBusiness = await createBusiness(owner);
    const listing = await createJobListing(owner, { businessId: otherBusiness.id });
    await createApplication(await createProfessional(backend), listing);

    assert.equal((await deleteBusiness(owner)).status, 204);
  });

  test('its listings leave the dashboard', async () => {
    const owner = await createOwner(backend);
    await createListingWithStatus(owner, 'closed');

    await deleteBusiness(owner);

    assert.deepEqual((await getBody(owner.api.get('/me/listings'))).items, []);
  });

  test('its listings cannot be reactivated', async () => {
    const owner = await createOwner(backend);
    const { id, expiresOn } = await createListingWithStatus(owner, 'closed');

    await deleteBusiness(owner);

    const response = await owner.api.put(`/listings/${id}/status`).send({ status: 'active', expiresOn });
    assert.equal(response.status, 404);
  });

  test('a past applicant can still open its listing', async () => {
    const [owner, professional] = [await createOwner(backend), await createProfessional(backend)];
    const listing = await createJobListing(owner);
    await createApplication(professional, listing);
    await deactivateListing(owner, listing, 'closed');

    await getBody(deleteBusiness(owner));

    assert.equal((await professional.api.get(`/listings/${listing.id}`)).status, 200);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createListingWithStatus, createOwner } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { createSavedListing, insertListingCopies } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const owner = await createOwner(backend);

async function createProfessionalWithSavedListing() {
  const professional = await createAccount(backend, { role: 'pro' });
  const listing = await createJobListing(owner);
  await createSavedListing(professional, listing);
  return { professional, listing };
}

function getSavedPage(professional, params = {}) {
  return getBody(professional.api.get('/saved-listings').query(params));
}

async function getSavedIds(professional) {
  return (await getBody(professional.api.get('/saved-listings/ids'))).listingIds;
}

test('saving a listing twice keeps one entry', async () => {
  const { professional, listing } = await createProfessionalWithSavedListing();

  await createSavedListing(professional, listing);

  assert.deepEqual(await getSavedIds(professional), [listing.id]);
});

test('DELETE /saved-listings/:id removes the entry of the caller only', async () => {
  const { professional, listing } = await createProfessionalWithSavedListing();
  const otherProfessional = await createAccount(backend, { role: 'pro' });
  await createSavedListing(otherProfessional, listing);

  await professional.api.delete(`/saved-listings/${listing.id}`);

  assert.deepEqual(await getSavedIds(professional), []);
  assert.deepEqual(await getSavedIds(otherProfessional), [listing.id]);
});

test('GET /saved-listings pages from the most recently saved', async () => {
  const { professional, listing } = await createProfessionalWithSavedListing();
  const newerListing = await createJobListing(owner);
  await createSavedListing(professional, newerListing);

  const firstPage = await getSavedPage(professional, { limit: 1 });
  const secondPage = await getSavedPage(professional, { limit: 1, cursor: firstPage.nextCursor });

  const listingIds = [...firstPage.items, ...secondPage.items].map((item) => item.id);
  assert.deepEqual(listingIds, [newerListing.id, listing.id]);
});

test('a closed listing stays saved, with isVisible false', async () => {
  const { professional, listing } = await createProfessionalWithSavedListing();

  await getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' }));

  assert.equal((await getSavedPage(professional)).items[0].isVisible, false);
});

test('a closed listing has isReadable true for a professional who asked about it', async () => {
  const professional = await createProfessional(backend);
  const listing = await createJobListing(owner);
  await createSavedListing(professional, listing);
  await getBody(professional.api.post('/conversations').send({ listingId: listing.id }));

  await getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' }));

  assert.equal((await getSavedPage(professional)).items[0].isReadable, true);
});

for (const assignment of [`status = 'closed', removed_at = now()`, 'is_hidden = true']) {
  test(`a saved listing with ${assignment} is omitted`, async () => {
    const { professional, listing } = await createProfessionalWithSavedListing();

    await backend.pool.query(`UPDATE listings SET ${assignment} WHERE id = $1`, [listing.id]);

    assert.deepEqual((await getSavedPage(professional)).items, []);
  });
}

test('a block hides the saved listings of the owner', async () => {
  const { professional } = await createProfessionalWithSavedListing();

  await createBlock(professional, owner);

  assert.deepEqual((await getSavedPage(professional)).items, []);
});

for (const status of ['draft', 'paused']) {
  test(`saving a ${status} listing is a 404`, async () => {
    const professional = await createAccount(backend, { role: 'pro' });
    const listing = await createListingWithStatus(owner, status);

    const response = await professional.api.put(`/saved-listings/${listing.id}`);

    assert.equal(response.status, 404);
  });
}

test('the 501st saved listing is rejected', async () => {
  const professional = await createAccount(backend, { role: 'pro' });
  const listing = await createJobListing(owner);
  const copies = await insertListingCopies(backend, listing, Array(500).fill({}));
  await backend.pool.query('INSERT INTO saved_listings (user_id, listing_id) SELECT $1, unnest($2::uuid[])', [
    professional.id,
    copies.map((copy) => copy.id),
  ]);

  const response = await professional.api.put(`/saved-listings/${listing.id}`);

  assert.deepEqual([response.status, response.body.error.code], [409, 'saved_listing_limit']);
});

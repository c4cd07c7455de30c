import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { buildCriteria, createSavedSearch } from '../factories/searchFactory.js';
import { GAZETTEER_TEMPLATE } from '../support/gazetteerTemplate.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend({ template: GAZETTEER_TEMPLATE });

function postSavedSearch(account, criteria) {
  return account.api.post('/saved-searches').send(buildCriteria(criteria));
}

async function listSavedSearches(account) {
  return (await getBody(account.api.get('/saved-searches'))).items;
}

test('a saved search keeps its locationLabel', async () => {
  const professional = await createAccount(backend, { role: 'pro' });

  await postSavedSearch(professional, { locationLabel: 'Austin, TX 78701' });

  assert.equal((await listSavedSearches(professional))[0].locationLabel, 'Austin, TX 78701');
});

test('a saved search keeps only its non-empty criteria', async () => {
  const professional = await createAccount(backend, { role: 'pro' });

  await postSavedSearch(professional, { profession: 'barber', payType: [], query: ' ' });

  const [savedSearch] = await listSavedSearches(professional);
  assert.deepEqual(savedSearch.criteria, buildCriteria({ profession: ['barber'] }));
});

test('a search without locationLabel is labelled with its city', async () => {
  const savedSearch = await createSavedSearch(await createAccount(backend, { role: 'pro' }), {
    lat: 30.52,
    lng: -97.67,
  });

  assert.equal(savedSearch.locationLabel, 'Round Rock, TX');
});

test('saving equal criteria returns the existing search with status 200', async () => {
  const professional = await createAccount(backend, { role: 'pro' });
  const savedSearch = await createSavedSearch(professional, { profession: ['barber', 'colorist'] });

  const response = await postSavedSearch(professional, { profession: ['colorist', 'barber'] });

  assert.deepEqual([response.status, response.body.id], [200, savedSearch.id]);
});

test('concurrent saves cannot exceed the limit of 10 searches', async () => {
  const professional = await createAccount(backend, { role: 'pro' });

  const responses = await Promise.all(
    Array.from({ length: 11 }, (_, index) => postSavedSearch(professional, { radiusKm: index + 1 })),
  );

  const errorCodes = responses.filter((response) => !response.ok).map((response) => response.body.error.code);
  assert.deepEqual(errorCodes, ['saved_search_limit']);
  assert.equal((await listSavedSearches(professional)).length, 10);
});

test('an owner cannot save a search', async () => {
  const response = await postSavedSearch(await createAccount(backend, { role: 'owner' }));

  assert.equal(response.status, 403);
});

test('DELETE /saved-searches/:id removes the search', async () => {
  const professional = await createAccount(backend, { role: 'pro' });
  const savedSearch = await createSavedSearch(professional);

  await professional.api.delete(`/saved-searches/${savedSearch.id}`);

  assert.deepEqual(await listSavedSearches(professional), []);
});

test('DELETE /saved-searches/:id is a 404 for the search of another user', async () => {
  const savedSearch = await createSavedSearch(await createAccount(backend, { role: 'pro' }));
  const otherProfessional = await createAccount(backend, { role: 'pro' });

  const response = await otherProfessional.api.delete(`/saved-searches/${savedSearch.id}`);

  assert.equal(response.status, 404);
});

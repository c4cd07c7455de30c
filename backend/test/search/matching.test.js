import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createJobListing, createOwner, createRentalListing } from '../factories/listingFactory.js';
import { buildCriteria, closeAllListings, createSavedSearch } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { MATCH_CASES } from './matchCases.js';

const LISTING_FACTORIES = { job: createJobListing, rental: createRentalListing };

const backend = await setUpBackend();

beforeEach(() => closeAllListings(backend));

for (const { kind, values, criteria, isMatch } of MATCH_CASES) {
  const expectedCount = isMatch ? 1 : 0;

  describe(`${kind} ${JSON.stringify(values)} and search ${JSON.stringify(criteria)}`, () => {
    test(`GET /listings ${isMatch ? 'includes' : 'excludes'} the listing`, async () => {
      const professional = await createAccount(backend, { role: 'pro' });
      await LISTING_FACTORIES[kind](await createOwner(backend), values);

      const page = await getBody(
        professional.api.get('/listings').query(buildCriteria({ kind, ...criteria })),
      );

      assert.equal(page.items.length, expectedCount);
    });

    test(`the saved search ${isMatch ? 'sends an' : 'sends no'} alert`, async () => {
      const professional = await createAccount(backend, { role: 'pro' });
      await createSavedSearch(professional, { kind, ...criteria });
      await LISTING_FACTORIES[kind](await createOwner(backend), values);

      await backend.runJob('send_listing_alerts');

      const notifications = await getBody(professional.api.get('/notifications'));
      assert.equal(notifications.items.length, expectedCount);
    });
  });
}

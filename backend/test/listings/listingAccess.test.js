import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runInTransaction } from '../../src/models/database.js';
import { setOwnerListingsHidden } from '../../src/models/listingModel.js';
import { removeListing } from '../../src/services/listingRemovalService.js';
import { createApplication } from '../factories/applicationFactory.js';
import { createBlock, createConversation } from '../factories/chatFactory.js';
import {
  buildBusinessInput,
  buildJobInput,
  createJobListing,
  createListingWithStatus,
  createOwner,
  deactivateListing,
  setHoursUntilExpiry,
} from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

async function createRelatedProfessional(createRelation, listing) {
  const professional = await createProfessional(backend);
  await createRelation(professional, listing);
  return professional;
}

const READER_FACTORIES = {
  owner: (owner) => owner,
  applicant: (owner, listing) => createRelatedProfessional(createApplication, listing),
  inquirer: (owner, listing) => createRelatedProfessional(createConversation, listing),
  professional: () => createProfessional(backend),
  otherOwner: () => createOwner(backend),
  async blockedApplicant(owner, listing) {
    const applicant = await createRelatedProfessional(createApplication, listing);
    await createBlock(owner, applicant);
    return applicant;
  },
  async blockingApplicant(owner, listing) {
    const applicant = await createRelatedProfessional(createApplication, listing);
    await createBlock(applicant, owner);
    return applicant;
  },
};

const STATE_SETTERS = {
  visible: () => {},
  paused: (owner, listing) => deactivateListing(owner, listing, 'paused'),
  closed: (owner, listing) => deactivateListing(owner, listing, 'closed'),
  expired: (owner, listing) => deactivateListing(owner, listing, 'expired'),
  overdue: (owner, listing) => setHoursUntilExpiry(backend, listing, -1),
  hidden: (owner) => setOwnerListingsHidden(backend.pool, { ownerId: owner.id, isHidden: true }),
  removed: (owner, listing) =>
    runInTransaction(backend.pool, (transaction) =>
      removeListing(backend.dependencies, transaction, { listingId: listing.id, actorId: owner.id }),
    ),
};

const PARTICIPANTS = ['owner', 'applicant', 'inquirer'];
const UNBLOCKED_READERS = [...PARTICIPANTS, 'professional', 'otherOwner'];
const ALLOWED_READERS = {
  visible: UNBLOCKED_READERS,
  paused: PARTICIPANTS,
  closed: PARTICIPANTS,
  expired: PARTICIPANTS,
  overdue: PARTICIPANTS,
  hidden: ['owner'],
  removed: ['owner'],
};

async function createScenario(readerName) {
  const owner = await createOwner(backend);
  const listing = await createJobListing(owner);
  return { owner, listing, reader: await READER_FACTORIES[readerName](owner, listing) };
}

for (const readerName of Object.keys(READER_FACTORIES)) {
  describe(`read access of the ${readerName}`, () => {
    for (const [stateName, setState] of Object.entries(STATE_SETTERS)) {
      const expectedStatus = ALLOWED_READERS[stateName].includes(readerName) ? 200 : 404;

      test(`a listing that is ${stateName} returns ${expectedStatus}`, async () => {
        const { owner, listing, reader } = await createScenario(readerName);
        await setState(owner, listing);

        assert.equal((await reader.api.get(`/listings/${listing.id}`)).status, expectedStatus);
      });
    }

    for (const route of ['/businesses/:id', '/businesses/:id/listings']) {
      const expectedStatus = UNBLOCKED_READERS.includes(readerName) ? 200 : 404;

      test(`${route} returns ${expectedStatus}`, async () => {
        const { owner, reader } = await createScenario(readerName);

        assert.equal((await reader.api.get(route.replace(':id', owner.business.id))).status, expectedStatus);
      });
    }
  });
}

describe("another account's draft and business", () => {
  const OWNER_ONLY = { anonymous: 401, professional: 403, otherOwner: 404 };

  for (const [method, route, expectedStatuses] of [
    ['get', '/listings/:listingId', { ...OWNER_ONLY, professional: 404 }],
    ['post', '/listings', OWNER_ONLY],
    ['put', '/listings/:listingId', OWNER_ONLY],
    ['put', '/listings/:listingId/status', OWNER_ONLY],
    ['delete', '/listings/:listingId', OWNER_ONLY],
    ['get', '/businesses/:businessId', { anonymous: 401 }],
    ['post', '/businesses', { anonymous: 401, professional: 403 }],
    ['put', '/businesses/:businessId', OWNER_ONLY],
    ['delete', '/businesses/:businessId', OWNER_ONLY],
  ]) {
    for (const [callerName, expectedStatus] of Object.entries(expectedStatuses)) {
      test(`${method} ${route} returns ${expectedStatus} to the ${callerName} caller`, async () => {
        const owner = await createOwner(backend);
        const draft = await createJobListing(owner, { status: 'draft' });
        const { api } = callerName === 'anonymous' ? backend : await READER_FACTORIES[callerName]();
        const path = route.replace(':listingId', draft.id).replace(':businessId', owner.business.id);

        const response = await api[method](path).send({ ...buildBusinessInput(), ...buildJobInput(owner) });

        assert.equal(response.status, expectedStatus);
      });
    }
  }
});

test('a removed listing cannot be reactivated', async () => {
  const { owner, listing } = await createScenario('owner');
  await STATE_SETTERS.removed(owner, listing);

  const response = await owner.api.put(`/listings/${listing.id}/status`).send(listing);

  assert.equal(response.body.error.code, 'listing_removed');
});

test("a suspended owner's business is not readable", async () => {
  const { owner, reader } = await createScenario('professional');
  await backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [owner.id]);

  assert.equal((await reader.api.get(`/businesses/${owner.business.id}`)).status, 404);
});

test('GET /businesses/:id/listings pages through the visible listings, newest first', async () => {
  const { owner, listing: olderListing, reader } = await createScenario('professional');
  await createListingWithStatus(owner, 'paused');
  const newerListing = await createJobListing(owner);
  const path = `/businesses/${owner.business.id}/listings`;

  const firstPage = await getBody(reader.api.get(path).query({ limit: 1 }));
  const secondPage = await getBody(reader.api.get(path).query({ cursor: firstPage.nextCursor }));

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    [newerListing.id, olderListing.id],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApplication } from '../factories/applicationFactory.js';
import { createBlock, createConversation, createInquiry, sendMessage } from '../factories/chatFactory.js';
import {
  createJobListing,
  createListingWithStatus,
  createOwner,
  deactivateListing,
} from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { fetchAllPages } from '../support/fetchAllPages.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

function listOwnListings(owner, query = {}) {
  return getBody(owner.api.get('/me/listings').query(query));
}

async function createApplicant(listing) {
  const professional = await createProfessional(backend);
  await createApplication(professional, listing);
  return professional;
}

/** The job has a new applicant, a viewed applicant, and one with a block in each direction. */
async function createJobWithApplicants() {
  const owner = await createOwner(backend);
  const listing = await createJobListing(owner);
  await createApplicant(listing);
  const viewedApplication = await createApplication(await createProfessional(backend), listing);
  await getBody(owner.api.post(`/applications/${viewedApplication.id}/view`));
  await createBlock(owner, await createApplicant(listing));
  await createBlock(await createApplicant(listing), owner);
  return { owner, listing };
}

async function fetchOwnListingIds(owner) {
  return (await fetchAllPages(owner, '/me/listings')).map(({ id }) => id);
}

test('GET /me/listings pages from newest to oldest within a status', async () => {
  const owner = await createOwner(backend);
  const olderListing = await createJobListing(owner);
  const newerListing = await createJobListing(owner);

  assert.deepEqual(await fetchOwnListingIds(owner), [newerListing.id, olderListing.id]);
});

test('GET /me/listings pages from active to closed listings', async () => {
  const owner = await createOwner(backend);
  for (const status of ['paused', 'active', 'closed', 'expired', 'draft']) {
    await createListingWithStatus(owner, status);
  }

  const listings = await fetchAllPages(owner, '/me/listings');

  assert.deepEqual(
    listings.map(({ status }) => status),
    ['active', 'expired', 'paused', 'draft', 'closed'],
  );
});

test('GET /me/listings starts with a job that has a new applicant, whatever its status', async () => {
  const owner = await createOwner(backend);
  const appliedListing = await createJobListing(owner);
  await createApplicant(appliedListing);
  await deactivateListing(owner, appliedListing, 'paused');
  const newerListing = await createJobListing(owner);

  assert.deepEqual(await fetchOwnListingIds(owner), [appliedListing.id, newerListing.id]);
});

test('GET /me/listings filters by status', async () => {
  const owner = await createOwner(backend);
  await createJobListing(owner);
  const pausedListing = await createListingWithStatus(owner, 'paused');

  const { items } = await listOwnListings(owner, { status: 'paused' });

  assert.deepEqual(
    items.map(({ id }) => id),
    [pausedListing.id],
  );
});

for (const path of [
  '/me/listings?status=open',
  '/me/listings?cursor=x',
  '/listings/123',
  '/businesses/123',
]) {
  test(`GET ${path} is invalid input`, async () => {
    const owner = await createOwner(backend);

    assert.equal((await owner.api.get(path)).status, 400);
  });
}

test('the applicant counts omit professionals across a block', async () => {
  const { owner } = await createJobWithApplicants();

  const [{ applicantCount, newApplicantCount }] = (await listOwnListings(owner)).items;

  assert.deepEqual({ applicantCount, newApplicantCount }, { applicantCount: 2, newApplicantCount: 1 });
});

test('inquiryCount omits a conversation without messages', async () => {
  const { owner, professional, listing, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  await createConversation(await createProfessional(backend), listing);

  assert.equal((await listOwnListings(owner)).items[0].inquiryCount, 1);
});

test('other users do not receive the counts of a listing', async () => {
  const { listing } = await createJobWithApplicants();
  const professional = await createProfessional(backend);

  assert.equal((await getBody(professional.api.get(`/listings/${listing.id}`))).applicantCount, undefined);
});

test('GET /me/dashboard counts active listings and new applicants', async () => {
  const { owner } = await createJobWithApplicants();
  await createListingWithStatus(owner, 'paused');

  assert.deepEqual(await getBody(owner.api.get('/me/dashboard')), {
    activeListingCount: 1,
    newApplicantCount: 1,
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication, createJobContext } from '../factories/applicationFactory.js';
import { createBlock, createInquiry, sendMessage } from '../factories/chatFactory.js';
import { createOwner, createRentalListing, deactivateListing } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { assertError } from '../support/assertError.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

function postConversation(account, listing, proId) {
  return account.api.post('/conversations').send({ listingId: listing.id, proId });
}

describe('a professional', () => {
  test('starts a conversation about an active listing', async () => {
    const { professional, owner, listing } = await createJobContext(backend);

    const { status, body } = await postConversation(professional, listing);

    assert.deepEqual(
      [status, body.listingId, body.proId, body.ownerId],
      [201, listing.id, professional.id, owner.id],
    );
  });

  test('gets one conversation from concurrent requests', async () => {
    const { professional, listing } = await createJobContext(backend);

    const responses = await Promise.all(
      [1, 2, 3].map(() => getBody(postConversation(professional, listing))),
    );

    assert.equal(new Set(responses.map((conversation) => conversation.id)).size, 1);
  });

  test('reopens an existing conversation after the listing ends', async () => {
    const { professional, owner, listing, conversation } = await createInquiry(backend);
    await deactivateListing(owner, listing, 'closed');

    const { status, body } = await postConversation(professional, listing);

    assert.deepEqual([status, body.id], [200, conversation.id]);
  });

  test('cannot start an inquiry about a closed listing', async () => {
    const { professional, owner, listing } = await createJobContext(backend);
    await deactivateListing(owner, listing, 'closed');

    assertError(await postConversation(professional, listing), 409, 'listing_unavailable');
  });

  test('cannot start an inquiry after expiresAt, even before the expiry job runs', async () => {
    const { professional, listing } = await createJobContext(backend);
    await backend.pool.query(`UPDATE listings SET expires_at = now() - interval '1 minute' WHERE id = $1`, [
      listing.id,
    ]);

    assertError(await postConversation(professional, listing), 409, 'listing_unavailable');
  });

  test('starts a conversation about a closed job after applying to it', async () => {
    const { professional, owner, listing } = await createJobContext(backend);
    await createApplication(professional, listing);
    await deactivateListing(owner, listing, 'closed');

    assert.equal((await postConversation(professional, listing)).status, 201);
  });

  test('gets 404 for a draft', async () => {
    const { professional, listing } = await createJobContext(backend, { status: 'draft' });

    assertError(await postConversation(professional, listing), 404, 'not_found');
  });

  test('gets 404 when the owner blocks them', async () => {
    const { professional, owner, listing } = await createJobContext(backend);
    await createBlock(owner, professional);

    assertError(await postConversation(professional, listing), 404, 'not_found');
  });

  test('cannot open the conversation of another professional', async () => {
    const { professional, listing } = await createInquiry(backend);

    const response = await postConversation(await createProfessional(backend), listing, professional.id);

    assertError(response, 404, 'not_found');
  });

  test('needs a profile', async () => {
    const { listing } = await createJobContext(backend);

    const response = await postConversation(await createAccount(backend, { role: 'pro' }), listing);

    assertError(response, 409, 'profile_required');
  });
});

describe('an owner', () => {
  test('starts a conversation with an applicant', async () => {
    const { professional, owner, listing } = await createJobContext(backend);
    await createApplication(professional, listing);

    assert.equal((await postConversation(owner, listing, professional.id)).status, 201);
  });

  for (const [listingStatus, expectedStatus] of [
    ['active', 201],
    ['draft', 409],
  ]) {
    test(`gets ${expectedStatus} for an applicant and another listing that is ${listingStatus}`, async () => {
      const { professional, owner, listing } = await createJobContext(backend);
      await createApplication(professional, listing);
      const rental = await createRentalListing(owner, { status: listingStatus });

      assert.equal((await postConversation(owner, rental, professional.id)).status, expectedStatus);
    });
  }

  test('cannot write to a professional who has neither applied nor written', async () => {
    const { professional, owner, listing } = await createInquiry(backend);

    assertError(await postConversation(owner, listing, professional.id), 403, 'not_an_applicant');
  });

  test('gets the same error for an unknown proId', async () => {
    const { owner, listing } = await createJobContext(backend);

    assertError(await postConversation(owner, listing, randomUUID()), 403, 'not_an_applicant');
  });

  test('opens an inquiry once the professional has written', async () => {
    const { professional, owner, listing, conversation } = await createInquiry(backend);
    await sendMessage(professional, conversation);

    assert.equal((await postConversation(owner, listing, professional.id)).body.id, conversation.id);
  });

  test('cannot message their own listing', async () => {
    const { owner, listing } = await createJobContext(backend);

    assertError(await postConversation(owner, listing), 403, 'own_listing');
  });

  test('cannot ask about the listing of another owner', async () => {
    const { listing } = await createJobContext(backend);

    assertError(await postConversation(await createOwner(backend), listing), 403, 'wrong_role');
  });
});

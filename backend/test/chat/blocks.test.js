import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createBlock, createInquiry, getTotalUnreadCount, sendMessage } from '../factories/chatFactory.js';
import { createOwner } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

/** Each participant has one unread message, and the owner then blocks the professional. */
async function createBlockedInquiry() {
  const { professional, owner, conversation } = await createInquiry(backend);
  const acknowledgement = await sendMessage(professional, conversation);
  await sendMessage(owner, conversation);
  await createBlock(owner, professional);
  return { blocker: owner, blocked: professional, conversation, acknowledgement };
}

for (const side of ['blocker', 'blocked']) {
  describe(`for the ${side} user, a block`, async () => {
    const { [side]: account, conversation } = await createBlockedInquiry();

    test('removes the conversation from the list', async () => {
      assert.deepEqual((await account.api.get('/conversations')).body.items, []);
    });

    for (const suffix of ['', '/messages']) {
      test(`makes GET /conversations/:id${suffix} return 404`, async () => {
        assert.equal((await account.api.get(`/conversations/${conversation.id}${suffix}`)).status, 404);
      });
    }

    test('removes the conversation from the unread count', async () => {
      assert.equal(await getTotalUnreadCount(account), 0);
    });

    test('refuses a new message with the code "blocked"', async () => {
      const sending = sendMessage(account, conversation, 'Hello', { clientId: 'client-1' });

      await assert.rejects(sending, { code: 'blocked', clientId: 'client-1' });
    });
  });
}

test('a message stored before the block is acknowledged again when it is resent', async () => {
  const { blocked, conversation, acknowledgement } = await createBlockedInquiry();

  const { clientId } = acknowledgement;

  assert.deepEqual(await sendMessage(blocked, conversation, 'Hello', { clientId }), acknowledgement);
});

for (const [side, otherSide, expectedCount] of [
  ['blocker', 'blocked', 1],
  ['blocked', 'blocker', 0],
]) {
  test(`DELETE /blocks by the ${side} user restores ${expectedCount} unread messages`, async () => {
    const inquiry = await createBlockedInquiry();

    await inquiry[side].api.delete(`/blocks/${inquiry[otherSide].id}`).expect(204);

    assert.equal(await getTotalUnreadCount(inquiry[side]), expectedCount);
  });
}

describe('POST /blocks', async () => {
  const { blocker, blocked } = await createBlockedInquiry();
  const otherUser = await createProfessional(backend);

  for (const [description, blockedId, expectedStatus] of [
    ['a new block', otherUser.id, 201],
    ['an existing block', blocked.id, 200],
    ['the id of the caller', blocker.id, 400],
    ['a malformed id', '1', 400],
    ['an unknown user', randomUUID(), 404],
  ]) {
    test(`returns ${expectedStatus} for ${description}`, async () => {
      assert.equal((await blocker.api.post('/blocks').send({ blockedId })).status, expectedStatus);
    });
  }
});

describe('GET /blocks', () => {
  test('pages the blocked businesses, newest first', async () => {
    const professional = await createProfessional(backend);
    await createBlock(professional, await createOwner(backend, { name: 'Fade House' }));
    await createBlock(professional, await createOwner(backend, { name: 'Ink Room' }));

    const { body: firstPage } = await professional.api.get('/blocks?limit=1');
    const { body: secondPage } = await professional.api.get(`/blocks?cursor=${firstPage.nextCursor}`);

    const names = [...firstPage.items, ...secondPage.items].map((block) => block.blockedName);
    assert.deepEqual(names, ['Ink Room', 'Fade House']);
  });

  test('names a professional who wrote to the blocker', async () => {
    const { blocker } = await createBlockedInquiry();

    assert.equal((await blocker.api.get('/blocks')).body.items[0].blockedName, 'Maya Torres');
  });

  test('does not reveal the name of a professional who never applied or wrote', async () => {
    const { professional, owner } = await createInquiry(backend);
    await createBlock(owner, professional);

    assert.equal((await owner.api.get('/blocks')).body.items[0].blockedName, null);
  });

  test('does not reveal a block to the blocked user', async () => {
    const { blocked } = await createBlockedInquiry();

    assert.deepEqual((await blocked.api.get('/blocks')).body.items, []);
  });
});

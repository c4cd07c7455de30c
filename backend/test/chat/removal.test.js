import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runInTransaction } from '../../src/models/database.js';
import { removeListing } from '../../src/services/listingRemovalService.js';
import { anonymizeUserMessages, removeMessage } from '../../src/services/messageRemovalService.js';
import {
  createInquiry,
  getTotalUnreadCount,
  listMessages,
  markConversationRead,
  sendMessage,
} from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';

const backend = await setUpBackend();

function runService(serviceFunction, argument) {
  return runInTransaction(backend.pool, (transaction) =>
    serviceFunction(backend.dependencies, transaction, argument),
  );
}

async function createPhotoInquiry() {
  const inquiry = await createInquiry(backend);
  const { id: mediaId } = await uploadMedia(inquiry.professional, { kind: 'chat' });
  const message = await sendMessage(inquiry.professional, inquiry.conversation, 'My work', { mediaId });
  return { ...inquiry, message };
}

describe('anonymizeUserMessages', () => {
  test('leaves only the text of a message', async () => {
    const { professional, owner, conversation } = await createPhotoInquiry();

    await runService(anonymizeUserMessages, professional.id);

    const [{ body, senderId, mediaId }] = await listMessages(owner, conversation);
    assert.deepEqual({ body, senderId, mediaId }, { body: 'My work', senderId: null, mediaId: null });
  });

  test('leaves the messages in the unread count until they are read', async () => {
    const { professional, owner, conversation } = await createPhotoInquiry();
    await sendMessage(professional, conversation);
    await runService(anonymizeUserMessages, professional.id);

    await markConversationRead(owner, conversation, 1);

    assert.equal(await getTotalUnreadCount(owner), 1);
  });
});

describe('removeMessage', () => {
  test('leaves an empty message at the same sequence number', async () => {
    const { owner, conversation, message } = await createPhotoInquiry();

    await runService(removeMessage, message.id);

    const [{ body, mediaId, sequenceNumber }] = await listMessages(owner, conversation);
    assert.deepEqual({ body, mediaId, sequenceNumber }, { body: '', mediaId: null, sequenceNumber: 1 });
  });

  test('publishes the emptied message as message.removed', async () => {
    const { owner, conversation, message } = await createPhotoInquiry();
    const event = waitForEvent(await connectSocket(owner), 'message.removed');

    await runService(removeMessage, message.id);

    assert.deepEqual([await event], await listMessages(owner, conversation));
  });
});

for (const [deletedSide, remainingSide] of [
  ['professional', 'owner'],
  ['owner', 'professional'],
]) {
  describe(`after the ${deletedSide} deletes the account`, async () => {
    const {
      [deletedSide]: deletedAccount,
      [remainingSide]: account,
      conversation,
    } = await createPhotoInquiry();
    await deletedAccount.api.delete('/me').expect(202);

    test('the counterpart has no name', async () => {
      const { counterpart } = (await account.api.get(`/conversations/${conversation.id}`)).body;

      assert.deepEqual(counterpart, {
        id: deletedAccount.id,
        isDeleted: true,
        isSuspended: false,
        name: null,
        avatarMediaId: null,
      });
    });

    test('a new message gets recipient_deleted', async () => {
      await assert.rejects(sendMessage(account, conversation), { code: 'recipient_deleted' });
    });
  });
}

test('a message to a suspended account gets recipient_suspended', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [owner.id]);

  await assert.rejects(sendMessage(professional, conversation), { code: 'recipient_suspended' });
});

test('a removed listing has no title in its conversation', async () => {
  const { professional, owner, listing, conversation } = await createInquiry(backend);

  await runService(removeListing, { listingId: listing.id, actorId: owner.id });

  assert.equal((await professional.api.get(`/conversations/${conversation.id}`)).body.listing.title, null);
});

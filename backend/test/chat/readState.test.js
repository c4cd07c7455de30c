import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createConversation,
  createInquiry,
  getTotalUnreadCount,
  markConversationRead,
  sendMessage,
  sendNumberedMessages,
} from '../factories/chatFactory.js';
import { createJobListing } from '../factories/listingFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';
import { recordEvents } from '../support/chatSocket.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = await setUpBackend();

test('unread.update has the count of the conversation and the total', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendNumberedMessages(
    professional,
    await createConversation(professional, await createJobListing(owner)),
    2,
  );
  const updates = recordEvents(await connectSocket(owner), 'unread.update');

  await sendMessage(professional, conversation);

  const update = await waitUntil(() =>
    updates.find(({ conversationId }) => conversationId === conversation.id),
  );
  assert.deepEqual(update, { conversationId: conversation.id, unreadCount: 1, totalUnreadCount: 3 });
});

const READ_CASES = [
  { readPositions: [1], expectedCount: 2 },
  { readPositions: [3], expectedCount: 0 },
  { readPositions: [2, 1], expectedCount: 1 },
];
for (const { readPositions, expectedCount } of READ_CASES) {
  test(`reading to ${readPositions.join(' and then ')} of 3 messages leaves ${expectedCount} unread`, async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendNumberedMessages(professional, conversation, 3);

    for (const sequenceNumber of readPositions) {
      await markConversationRead(owner, conversation, sequenceNumber);
    }

    assert.equal(await getTotalUnreadCount(owner), expectedCount);
  });
}

test('a read position past the last message does not cover later messages', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);

  await markConversationRead(owner, conversation, 1000);

  const { body } = await professional.api.get(`/conversations/${conversation.id}`);
  assert.equal(body.counterpartReadSequenceNumber, 1);
});

test('the messages of the reader are not counted as unread', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  await sendNumberedMessages(owner, conversation, 2);

  await markConversationRead(owner, conversation, 1);

  assert.equal(await getTotalUnreadCount(owner), 0);
});

test('replying does not mark earlier messages as read', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);

  await sendMessage(owner, conversation);

  assert.equal(await getTotalUnreadCount(owner), 1);
});

test('the unread count is exact after concurrent sends and reads', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);

  await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      sendMessage(professional, conversation),
      markConversationRead(owner, conversation, 1),
    ]),
  );

  assert.equal(await getTotalUnreadCount(owner), 10);
});

test('reading sends conversation.read to the sender', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  const event = waitForEvent(await connectSocket(professional), 'conversation.read');

  await markConversationRead(owner, conversation, 1);

  assert.deepEqual(await event, { conversationId: conversation.id, sequenceNumber: 1 });
});

test('reading sends unread.update to the devices of the reader', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  const socket = await connectSocket(owner);
  await Promise.all([waitForEvent(socket, 'unread.update'), sendMessage(professional, conversation)]);
  const event = waitForEvent(socket, 'unread.update');

  await markConversationRead(owner, conversation, 1);

  assert.deepEqual(await event, { conversationId: conversation.id, unreadCount: 0, totalUnreadCount: 0 });
});

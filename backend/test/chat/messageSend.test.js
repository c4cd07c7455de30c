import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { signInAccount } from '../factories/accountFactory.js';
import { createInquiry, listMessages, sendMessage } from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { emitMessage, recordEvents } from '../support/chatSocket.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = await setUpBackend();

test('the acknowledgement identifies the stored message', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);

  const acknowledgement = await sendMessage(professional, conversation, 'Hello', { clientId: 'client-1' });

  const [{ id, sentAt }] = await listMessages(owner, conversation);
  assert.deepEqual(acknowledgement, { clientId: 'client-1', id, sentAt, sequenceNumber: 1 });
});

test('markup, accents, emoji and line breaks reach the recipient unchanged', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  const event = waitForEvent(await connectSocket(owner), 'message.new');
  const body = '<b>Chào chị</b> 💅\nIt’s $250?';

  await sendMessage(professional, conversation, body);

  assert.equal((await event).body, body);
  assert.equal((await listMessages(owner, conversation))[0].body, body);
});

test('the recipient receives the stored message as message.new', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  const event = waitForEvent(await connectSocket(owner), 'message.new');

  await sendMessage(professional, conversation);

  assert.deepEqual([await event], await listMessages(owner, conversation));
});

test('message.new reaches the other devices of the sender, but not the sending socket', async () => {
  const { professional, conversation } = await createInquiry(backend);
  const socket = await connectSocket(professional);
  const firstEvent = waitForEvent(socket, 'message.new');

  await emitMessage(socket, {
    clientId: 'client-1',
    conversationId: conversation.id,
    body: 'From this phone',
  });
  await sendMessage(await signInAccount(professional), conversation, 'From the tablet');

  assert.equal((await firstEvent).body, 'From the tablet');
});

test('messages emitted without waiting are numbered in the order sent', async () => {
  const { professional, conversation } = await createInquiry(backend);
  const socket = await connectSocket(professional);
  const acknowledgements = recordEvents(socket, 'message.ack');
  const bodies = Array.from({ length: 15 }, (_, index) => `Message ${index}`);

  bodies.forEach((body) =>
    socket.emit('message.send', { clientId: body, conversationId: conversation.id, body }),
  );

  await waitUntil(() => acknowledgements.length === bodies.length);
  const messages = await listMessages(professional, conversation);
  assert.deepEqual(
    messages.map((message) => message.body),
    bodies,
  );
});

test('concurrent messages from both participants get consecutive sequence numbers', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);

  await Promise.all(
    [professional, owner, professional, owner].map((sender) => sendMessage(sender, conversation)),
  );

  const messages = await listMessages(owner, conversation);
  assert.deepEqual(
    messages.map((message) => message.sequenceNumber),
    [1, 2, 3, 4],
  );
});

test('a conversation continues after its listing is closed', async () => {
  const { professional, owner, listing, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  await getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' }));

  assert.equal((await sendMessage(professional, conversation)).sequenceNumber, 2);
});

describe('a repeated clientId', () => {
  function sendDuplicates(sender, conversation) {
    return Promise.all(
      [1, 2].map(() => sendMessage(sender, conversation, 'Hello', { clientId: 'client-1' })),
    );
  }

  test('gets the original acknowledgement', async () => {
    const { professional, conversation } = await createInquiry(backend);

    const [firstAcknowledgement, secondAcknowledgement] = await sendDuplicates(professional, conversation);

    assert.deepEqual(secondAcknowledgement, firstAcknowledgement);
  });

  test('counts as one unread message', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);

    await sendDuplicates(professional, conversation);

    assert.equal((await owner.api.get(`/conversations/${conversation.id}`)).body.unreadCount, 1);
  });

  test('is stored once for each sender', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);

    await sendDuplicates(professional, conversation);
    await sendDuplicates(owner, conversation);

    const messages = await listMessages(owner, conversation);
    assert.deepEqual(
      messages.map((message) => message.senderId),
      [professional.id, owner.id],
    );
  });
});

describe('a photo message', () => {
  test('without a body lets the recipient read the photo', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    const photo = await uploadMedia(professional, { kind: 'chat' });

    await sendMessage(professional, conversation, '', { mediaId: photo.id });

    assert.equal((await owner.api.get(`/media/${photo.id}`)).status, 200);
  });

  for (const [uploaderName, kind] of [
    ['owner', 'chat'],
    ['professional', 'portfolio'],
  ]) {
    test(`from the professional is refused with a ${kind} photo of the ${uploaderName}`, async () => {
      const inquiry = await createInquiry(backend);
      const photo = await uploadMedia(inquiry[uploaderName], { kind });

      const sending = sendMessage(inquiry.professional, inquiry.conversation, '', { mediaId: photo.id });

      await assert.rejects(sending, { code: 'invalid_input' });
    });
  }
});

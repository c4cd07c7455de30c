import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createInquiry, listMessages, sendMessage } from '../factories/chatFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { emitMessage, recordEvents } from '../support/chatSocket.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = await setUpBackend();

function buildPayload(conversation, values) {
  return { clientId: randomUUID(), conversationId: conversation.id, body: 'Hello', ...values };
}

describe('message.send returns invalid_input', async () => {
  const { professional, conversation } = await createInquiry(backend);
  const socket = await connectSocket(professional);

  for (const payload of [undefined, null, 'text', 42, [], { clientId: { nested: true } }]) {
    test(`for the payload ${JSON.stringify(payload)}`, async () => {
      await assert.rejects(emitMessage(socket, payload), { code: 'invalid_input', clientId: null });
    });
  }

  const INVALID_VALUES = {
    'a blank body': { body: ' \n ' },
    'a body of 4,001 characters': { body: 'a'.repeat(4001) },
    'a NUL in the body': { body: 'a\0b' },
    'a binary body': { body: Buffer.from('Hello') },
    'a NUL in clientId': { clientId: 'a\0b' },
    'a clientId of 101 characters': { clientId: 'a'.repeat(101) },
    'a malformed conversationId': { conversationId: '1' },
    'a malformed mediaId': { mediaId: '1' },
  };
  for (const [description, values] of Object.entries(INVALID_VALUES)) {
    test(`for ${description}`, async () => {
      const payload = buildPayload(conversation, values);

      await assert.rejects(emitMessage(socket, payload), {
        code: 'invalid_input',
        clientId: payload.clientId,
      });
    });
  }
});

for (const eventName of ['error', 'unknown.event']) {
  test(`a client event named "${eventName}" leaves the socket usable`, async () => {
    const { professional, conversation } = await createInquiry(backend);
    const socket = await connectSocket(professional);

    socket.emit(eventName, null);

    assert.equal((await emitMessage(socket, buildPayload(conversation))).sequenceNumber, 1);
  });
}

test('a frame over 100 KB closes the socket', async () => {
  const { professional, conversation } = await createInquiry(backend);

  await assert.rejects(sendMessage(professional, conversation, 'a'.repeat(110_000)), /socket disconnected/);
});

test('a non-participant gets not_found', async () => {
  const { conversation } = await createInquiry(backend);

  await assert.rejects(sendMessage(await createProfessional(backend), conversation), { code: 'not_found' });
});

describe('after 120 messages in a minute', async () => {
  const { professional, conversation } = await createInquiry(backend);
  const socket = await connectSocket(professional);
  const acknowledgements = recordEvents(socket, 'message.ack');
  const errors = recordEvents(socket, 'error');
  for (let number = 1; number <= 121; number += 1) {
    socket.emit('message.send', buildPayload(conversation, { clientId: `client-${number}` }));
  }
  await waitUntil(() => acknowledgements.length + errors.length === 121, 60_000);

  test('the next message on that socket gets rate_limited', () => {
    assert.deepEqual(
      errors.map(({ code, clientId }) => [code, clientId]),
      [['rate_limited', 'client-121']],
    );
  });

  test('a new socket of the account gets rate_limited', async () => {
    await assert.rejects(sendMessage(professional, conversation), {
      code: 'rate_limited',
      details: { quota: 'messages', limit: 120 },
    });
  });
});

describe('a session that is revoked without a disconnect event', () => {
  async function connectRevokedSocket(account) {
    const socket = await connectSocket(account);
    await backend.pool.query('DELETE FROM sessions WHERE user_id = $1', [account.id]);
    return socket;
  }

  test('cannot send', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    const socket = await connectRevokedSocket(professional);

    await assert.rejects(emitMessage(socket, buildPayload(conversation)), { code: 'invalid_session' });

    assert.deepEqual(await listMessages(owner, conversation), []);
  });

  test('is disconnected by the next session check', async (context) => {
    const professional = await createProfessional(backend);
    const { mock } = context.mock.method(globalThis, 'setInterval');
    const disconnection = waitForEvent(await connectRevokedSocket(professional), 'disconnect');
    const [checkSession] = mock.calls.at(-1).arguments;

    await checkSession();

    assert.equal(await disconnection, 'io server disconnect');
  });
});

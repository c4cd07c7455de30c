import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInquiry, sendMessage } from '../factories/chatFactory.js';
import { recordEvents } from '../support/chatSocket.js';
import { startTestBackend } from '../support/testBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

/** Starts two servers on one database. The owner's socket is connected to the second. */
async function startCluster(context) {
  const environment = { LOG_LEVEL: 'silent' };
  const firstServer = await startTestBackend({ environment });
  const { databaseUrl } = firstServer.dependencies.config;
  const secondServer = await startTestBackend({ environment: { ...environment, DATABASE_URL: databaseUrl } });
  context.after(async () => {
    await secondServer.stop();
    await firstServer.stop();
  });
  const inquiry = await createInquiry(firstServer);
  const ownerSocket = await connectSocket({ ...inquiry.owner, backend: secondServer });
  return { ...inquiry, firstServer, secondServer, ownerSocket };
}

async function dropListenConnections({ firstServer, owner, ownerSocket }) {
  const listenerQuery = `FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;
  await firstServer.pool.query(`SELECT pg_terminate_backend(pid, 5000) ${listenerQuery}`);
  await waitUntil(async () => (await firstServer.pool.query(`SELECT ${listenerQuery}`)).rowCount === 2);
  const probes = recordEvents(ownerSocket, 'probe');
  await waitUntil(() => {
    firstServer.dependencies.eventPublisher.publishToUser(owner.id, 'probe');
    return probes.length > 0;
  });
}

const BODIES = { 'a short message': 'Hello', 'a message over the 8,000-byte NOTIFY limit': 'ế'.repeat(4000) };
for (const [description, body] of Object.entries(BODIES)) {
  test(`${description} reaches a socket on another server`, async (context) => {
    const { professional, conversation, ownerSocket } = await startCluster(context);
    const event = waitForEvent(ownerSocket, 'message.new');

    const { sentAt } = await sendMessage(professional, conversation, body);

    const message = await event;
    assert.deepEqual([message.body, message.sentAt], [body, sentAt]);
  });
}

test('signing out closes a socket on another server', async (context) => {
  const { owner, ownerSocket } = await startCluster(context);
  const disconnection = waitForEvent(ownerSocket, 'disconnect');

  await owner.api.post('/auth/signout');

  assert.equal(await disconnection, 'io server disconnect');
});

test('a lost LISTEN connection is replaced, and its pool slot is released', async (context) => {
  const cluster = await startCluster(context);

  await dropListenConnections(cluster);

  const { totalCount, idleCount } = cluster.secondServer.pool;
  assert.equal(totalCount - idleCount, 1);
});

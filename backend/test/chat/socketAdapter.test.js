import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createInquiry, sendMessage } from '../factories/chatFactory.js';
import { emitMessage, recordEvents } from '../support/chatSocket.js';
import { startTestBackend } from '../support/testBackend.js';
import { runWithAdminPool } from '../support/testDatabase.js';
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

/** Making the database unavailable also drops its open connections. */
function setDatabaseAvailable(server, isAvailable) {
  const databaseName = new URL(server.dependencies.config.databaseUrl).pathname.slice(1);
  return runWithAdminPool(async (pool) => {
    await pool.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
    if (!isAvailable) {
      await pool.query('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [
        databaseName,
      ]);
    }
  });
}

async function waitForRelay({ firstServer, owner, ownerSocket }) {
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

for (const [description, body] of Object.entries(BODIES)) {
  test(`${description} published during a database outage does not stop later events`, async (context) => {
    const cluster = await startCluster(context);
    const { firstServer, professional, owner, conversation, ownerSocket } = cluster;
    await setDatabaseAvailable(firstServer, false);

    firstServer.dependencies.eventPublisher.publishToUser(owner.id, 'lost.event', { body });

    await setDatabaseAvailable(firstServer, true);
    await waitForRelay(cluster);
    const event = waitForEvent(ownerSocket, 'message.new');
    await sendMessage(professional, conversation, 'After the outage');
    assert.equal((await event).body, 'After the outage');
  });
}

describe('a send during a database outage', () => {
  async function sendDuringOutage({ firstServer, conversation, ownerSocket }) {
    await setDatabaseAvailable(firstServer, false);
    return emitMessage(ownerSocket, { clientId: 'client-1', conversationId: conversation.id, body: 'Hello' });
  }

  test('gets a 5xx error', async (context) => {
    const cluster = await startCluster(context);

    await assert.rejects(sendDuringOutage(cluster), ({ status }) => status >= 500);
  });

  test('leaves the socket open', async (context) => {
    const cluster = await startCluster(context);

    await assert.rejects(sendDuringOutage(cluster));

    assert.equal(cluster.ownerSocket.connected, true);
  });
});

test('a lost LISTEN connection releases its pool slot', async (context) => {
  const cluster = await startCluster(context);

  await setDatabaseAvailable(cluster.firstServer, false);

  await setDatabaseAvailable(cluster.firstServer, true);
  await waitForRelay(cluster);
  const { pool } = cluster.secondServer;
  await assert.doesNotReject(waitUntil(() => pool.totalCount - pool.idleCount === 1));
});

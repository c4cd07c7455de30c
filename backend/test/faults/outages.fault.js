import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createAccount } from '../factories/accountFactory.js';
import { createInquiry, sendMessage } from '../factories/chatFactory.js';
import { recordEvents } from '../support/chatSocket.js';
import { connectSocket } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';
import { startCluster } from './cluster.js';
import { assertInvariants } from './invariants.js';
import { startWorkload } from './workload.js';

const TEST_OPTIONS = { timeout: 240_000 };
const OUTAGE_DURATION_MS = 5000;
const MESSAGE_COUNT_BEFORE_FAULT = 200;

async function setUpCluster(context) {
  const cluster = await startCluster();
  context.after(() => cluster.stop());
  return cluster;
}

async function interruptDependency(dependency) {
  await dependency.setAvailable(false);
  await setTimeout(OUTAGE_DURATION_MS);
  await dependency.setAvailable(true);
}

for (const { fault, injectFault, expectedRunning = [true, true] } of [
  {
    fault: 'a server is killed with SIGKILL',
    injectFault: (cluster) => cluster.servers[0].stop('SIGKILL'),
    expectedRunning: [false, true],
  },
  {
    fault: 'every database connection is dropped',
    injectFault: (cluster) => interruptDependency(cluster.databaseProxy),
  },
  { fault: 'SMTP is stopped', injectFault: (cluster) => interruptDependency(cluster.smtpProxy) },
  {
    fault: 'media storage is unavailable',
    injectFault: (cluster) => interruptDependency(cluster.mediaVolume),
  },
]) {
  test(`no acknowledged write is lost or duplicated when ${fault}`, TEST_OPTIONS, async (context) => {
    const cluster = await setUpCluster(context);
    const { acknowledged, completion, getRetryCount } = await startWorkload(cluster);
    await waitUntil(() => acknowledged.messages.length >= MESSAGE_COUNT_BEFORE_FAULT, 60_000);

    await Promise.all([injectFault(cluster), completion]);

    context.diagnostic(`clients retried ${getRetryCount()} times`);
    await assertInvariants(cluster, acknowledged);
    assert.deepEqual(
      cluster.servers.map((server) => server.isRunning()),
      expectedRunning,
    );
  });
}

test(
  'without the database, only /health succeeds and no request gets a 401',
  TEST_OPTIONS,
  async (context) => {
    const cluster = await setUpCluster(context);
    const account = await createAccount(cluster);
    cluster.databaseProxy.setAvailable(false);
    const startTime = performance.now();

    const responses = await Promise.all(['/health', '/ready', '/me'].map((path) => account.api.get(path)));

    context.diagnostic(`answered in ${Math.round(performance.now() - startTime)} ms`);
    assert.deepEqual(
      responses.map((response) => response.status),
      [200, 503, 503],
    );
  },
);

test(
  'events reach sockets on the other server again after a database outage',
  TEST_OPTIONS,
  async (context) => {
    const cluster = await setUpCluster(context);
    const { professional, owner, conversation } = await createInquiry(cluster);
    const messages = recordEvents(
      await connectSocket({ ...owner, backend: cluster.servers[0] }),
      'message.new',
    );

    await interruptDependency(cluster.databaseProxy);

    await waitUntil(async () => {
      await sendMessage(professional, conversation, 'Hello');
      await setTimeout(200);
      return messages.length > 0;
    });
    assert.equal(messages[0].body, 'Hello');
  },
);

test(
  'a server that starts during a database outage becomes ready after it',
  TEST_OPTIONS,
  async (context) => {
    const cluster = await setUpCluster(context);
    cluster.databaseProxy.setAvailable(false);
    const server = await cluster.addServer();

    cluster.databaseProxy.setAvailable(true);

    assert.equal((await fetch(`${server.url}/ready`)).status, 200);
  },
);

test('SIGTERM stops a server with exit code 0 while a socket is connected', TEST_OPTIONS, async (context) => {
  const cluster = await setUpCluster(context);
  await connectSocket(await createAccount(cluster));

  assert.equal(await cluster.servers[1].stop('SIGTERM'), 0);
});

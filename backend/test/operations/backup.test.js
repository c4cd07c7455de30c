import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { applyMigrations } from '../../src/config/migrations.js';
import { createApplicationContext } from '../factories/applicationFactory.js';
import { createConversation, sendMessage } from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const runProgram = promisify(execFile);

async function copyThroughBackup(source, target) {
  const dumpPath = path.join(source.mediaDirectory, 'chairwell.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    source.dependencies.config.databaseUrl,
  ]);
  await target.pool.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');
  await runProgram('pg_restore', [
    '--exit-on-error',
    '--no-owner',
    '--dbname',
    target.dependencies.config.databaseUrl,
    dumpPath,
  ]);
  await cp(source.mediaDirectory, target.mediaDirectory, { recursive: true });
}

const [originalBackend, restoredBackend] = await Promise.all([setUpBackend(), setUpBackend()]);
const { professional, listing, application } = await createApplicationContext(originalBackend, 'offered');
const conversation = await createConversation(professional, listing);
await sendMessage(professional, conversation, 'Xin chào 💈');
const photo = await uploadMedia(professional);
await copyThroughBackup(originalBackend, restoredBackend);

for (const { description, requestPath } of [
  {
    description: 'keyword search results',
    requestPath: `/listings?${new URLSearchParams(buildCriteria({ query: 'senior' }))}`,
  },
  { description: 'application', requestPath: `/applications/${application.id}` },
  { description: 'messages', requestPath: `/conversations/${conversation.id}/messages` },
  { description: 'photo', requestPath: `/media/${photo.id}` },
]) {
  test(`a restored backup returns the same ${description} to the same session`, async () => {
    const expectedBody = await getBody(professional.api.get(requestPath));

    const body = await getBody(
      restoredBackend.api.get(requestPath).auth(professional.token, { type: 'bearer' }),
    );

    assert.deepEqual(body, expectedBody);
  });
}

test('a restored backup has no pending migration', async () => {
  assert.deepEqual(await applyMigrations(restoredBackend.pool), []);
});

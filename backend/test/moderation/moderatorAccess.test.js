import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { beforeEach, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication, createJobContext } from '../factories/applicationFactory.js';
import {
  createListingReportContext,
  createMessageReportContext,
  createModerationAction,
  createModerator,
  createReport,
} from '../factories/moderationFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const moderator = await createModerator(backend);

describe('the grant-moderator command', () => {
  function runGrantCommand(...commandArguments) {
    const scriptPath = path.join(import.meta.dirname, '../../src/commands/grantModerator.js');
    const env = { ...process.env, DATABASE_URL: backend.dependencies.config.databaseUrl };
    return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], { env });
  }

  test('grants access by an email address in any case', async () => {
    const account = await createAccount(backend);

    await runGrantCommand(account.email.toUpperCase());

    assert.equal((await account.api.get('/moderation/reports')).status, 200);
  });

  test('revokes access with --revoke', async () => {
    const account = await createModerator(backend);

    await runGrantCommand(account.email, '--revoke');

    assert.equal((await account.api.get('/moderation/reports')).status, 403);
  });

  test('exits with code 1 for an address without an account', async () => {
    await assert.rejects(runGrantCommand('unknown@example.test'), {
      code: 1,
      stderr: /unknown@example\.test/,
    });
  });
});

for (const [method, route] of [
  ['get', '/moderation/reports'],
  ['get', '/moderation/reports/:id'],
  ['get', '/moderation/reports/:id/photos/:id'],
  ['post', '/moderation/reports/:id/actions'],
  ['get', '/moderation/suspensions'],
  ['delete', '/moderation/suspensions/:id'],
]) {
  test(`${method.toUpperCase()} ${route} returns 403 without moderator access`, async () => {
    const { api } = await createAccount(backend);

    assert.equal((await api[method](route.replaceAll(':id', randomUUID()))).status, 403);
  });
}

test('a moderator cannot read the conversation of a reported message', async () => {
  const { conversation } = await createMessageReportContext(backend);

  assert.equal((await moderator.api.get(`/conversations/${conversation.id}/messages`)).status, 404);
});

test('a moderator cannot read a report about themselves', async () => {
  const { owner, listing } = await createJobContext(backend);
  await createApplication(moderator, listing);

  const report = await createReport(owner, { targetType: 'user', targetId: moderator.id });

  assert.equal((await moderator.api.get(`/moderation/reports/${report.id}`)).status, 404);
});

test('a report does not identify its reporter to a moderator', async () => {
  const { professional, report } = await createListingReportContext(backend);

  const review = await getBody(moderator.api.get(`/moderation/reports/${report.id}`));

  assert.doesNotMatch(JSON.stringify(review), new RegExp(professional.id));
});

describe('GET /moderation/reports', () => {
  beforeEach(() => backend.pool.query('DELETE FROM reports'));

  async function listTwoPages(status) {
    const firstPage = await getBody(moderator.api.get('/moderation/reports').query({ status, limit: 1 }));
    const cursor = firstPage.nextCursor;
    const secondPage = await getBody(moderator.api.get('/moderation/reports').query({ status, cursor }));
    return [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  }

  test('omits a report about the moderator', async () => {
    const { owner, listing } = await createJobContext(backend);
    await createApplication(moderator, listing);

    await createReport(owner, { targetType: 'user', targetId: moderator.id });

    assert.deepEqual((await getBody(moderator.api.get('/moderation/reports'))).items, []);
  });

  test('pages open reports from the oldest', async () => {
    const { report: firstReport } = await createListingReportContext(backend);
    const { report: secondReport } = await createListingReportContext(backend);

    assert.deepEqual(await listTwoPages('open'), [firstReport.id, secondReport.id]);
  });

  test('pages resolved reports from the most recently resolved', async () => {
    const { report: firstReport } = await createListingReportContext(backend);
    const { report: secondReport } = await createListingReportContext(backend);
    await createModerationAction(moderator, firstReport, 'dismiss');
    await createModerationAction(moderator, secondReport, 'dismiss');

    assert.deepEqual(await listTwoPages('resolved'), [secondReport.id, firstReport.id]);
  });
});

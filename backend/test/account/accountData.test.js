import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { before, describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { ERASURE_JOB_NAME } from '../../src/services/accountErasureService.js';
import { createAccountWithHistory } from '../factories/accountHistoryFactory.js';
import { createApplicationContext } from '../factories/applicationFactory.js';
import { createBlock, createInquiry, sendMessage } from '../factories/chatFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const account = await createAccountWithHistory(backend, {
  name: 'Quillfeather',
  email: 'zinnia@example.test',
});

async function listTablesContaining(text) {
  const { rows: tables } = await backend.pool.query(
    `SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY name`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await backend.pool.query(`SELECT FROM ${name} AS entry WHERE entry::text ILIKE $1`, [
      `%${text}%`,
    ]);
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

async function listMediaFiles() {
  const entries = await readdir(backend.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

describe('GET /me/export', () => {
  async function downloadArchive({ api }) {
    const { 'data.json': dataFile, ...mediaFiles } = unzipSync(
      await getBody(api.get('/me/export').responseType('blob')),
    );
    return { accountData: JSON.parse(strFromU8(dataFile)), mediaFiles };
  }

  for (const [kind, extension] of [
    ['portfolio', 'jpg'],
    ['resume', 'pdf'],
  ]) {
    test(`contains the ${kind} file`, async () => {
      const { accountData, mediaFiles } = await downloadArchive(account);

      const { id } = accountData.media.find((item) => item.kind === kind);
      const expectedBytes = await getBody(account.api.get(`/media/${id}`).responseType('blob'));
      assert.deepEqual(Buffer.from(mediaFiles[`${kind}/${id}.${extension}`]), expectedBytes);
    });
  }

  test('has data in every section for an account that used every feature', async () => {
    const { accountData } = await downloadArchive(account);

    const emptySections = Object.entries(accountData).filter(
      ([, section]) => !section || section.length === 0,
    );
    assert.deepEqual(emptySections, []);
  });

  test('contains the profile', async () => {
    const { accountData } = await downloadArchive(account);

    assert.equal(accountData.profile.displayName, 'Quillfeather');
  });

  test('contains no password hash', async () => {
    const { accountData } = await downloadArchive(account);

    assert.doesNotMatch(JSON.stringify(accountData), /argon2/);
  });

  test('does not give an applicant the private note of the owner', async () => {
    const { professional, owner, application } = await createApplicationContext(backend);
    await getBody(
      owner.api.put(`/applications/${application.id}/private-note`).send({ privateNote: 'Arrived late' }),
    );

    const { accountData } = await downloadArchive(professional);

    assert.doesNotMatch(JSON.stringify(accountData), /Arrived late/);
  });

  test('has the sent messages, and not the received ones', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendMessage(professional, conversation, 'Is it free?');
    await sendMessage(owner, conversation, 'From Monday');

    const { accountData } = await downloadArchive(professional);

    assert.deepEqual(
      accountData.messages.map(({ body }) => body),
      ['Is it free?'],
    );
  });

  test('does not reveal a block to the blocked user', async () => {
    const { professional, owner } = await createApplicationContext(backend);
    await createBlock(owner, professional);

    const { accountData } = await downloadArchive(professional);

    assert.deepEqual(accountData.blocks, []);
  });
});

describe('erasing an account that used every feature', () => {
  before(async () => {
    assert.notDeepEqual(await listTablesContaining('Quillfeather'), []);
    assert.notDeepEqual(await listMediaFiles(), []);
    await getBody(account.api.delete('/me'));
    await backend.runJob(ERASURE_JOB_NAME);
  });

  for (const [description, text] of [
    ['name', 'Quillfeather'],
    ['email address', 'zinnia'],
    ['password hash', 'argon2'],
  ]) {
    test(`leaves its ${description} in no table`, async () => {
      assert.deepEqual(await listTablesContaining(text), []);
    });
  }

  for (const tableName of ['businesses', 'listings']) {
    test(`leaves no coordinates in ${tableName}`, async () => {
      const { rows } = await backend.pool.query(`SELECT lat, lng FROM ${tableName} WHERE owner_id = $1`, [
        account.id,
      ]);

      assert.deepEqual(rows, [{ lat: 0, lng: 0 }]);
    });
  }

  test('leaves no file in the media directory', async () => {
    assert.deepEqual(await listMediaFiles(), []);
  });

  test('leaves its id only in the history of other users and in expiring counters', async () => {
    assert.deepEqual(await listTablesContaining(account.id), [
      'applications',
      'blocks',
      'businesses',
      'calendar_invitations',
      'conversations',
      'listings',
      'notifications',
      'quota_counters',
      'reports',
      'status_events',
      'users',
    ]);
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ERASURE_JOB_NAME } from '../../src/services/accountErasureService.js';
import { createAccount, signInAccount } from '../factories/accountFactory.js';
import { createApplicationContext, createJobContext } from '../factories/applicationFactory.js';
import {
  createInquiry,
  getTotalUnreadCount,
  markConversationRead,
  sendMessage,
} from '../factories/chatFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';

// The SMTP outage tests make the erasure job log an error.
const backend = await setUpBackend({ environment: { LOG_LEVEL: 'silent' } });

async function eraseAccount(account) {
  await getBody(account.api.delete('/me'));
  await backend.runJob(ERASURE_JOB_NAME);
}

describe('DELETE /me', () => {
  test('returns 202', async () => {
    const account = await createAccount(backend);

    assert.equal((await account.api.delete('/me')).status, 202);
  });

  test('revokes every session', async () => {
    const account = await createAccount(backend);
    const secondDevice = await signInAccount(account);

    await account.api.delete('/me');

    assert.equal((await secondDevice.api.get('/me')).status, 401);
  });

  test('closes the sockets', async () => {
    const account = await createAccount(backend);
    const disconnection = waitForEvent(await connectSocket(account), 'disconnect');

    await account.api.delete('/me');

    assert.equal(await disconnection, 'io server disconnect');
  });

  test('removes the listings from search', async () => {
    const { professional, owner } = await createJobContext(backend, { title: 'Balayage specialist' });

    await owner.api.delete('/me');

    const { items } = await getBody(
      professional.api.get('/listings').query(buildCriteria({ query: 'balayage' })),
    );
    assert.deepEqual(items, []);
  });

  test('hides the profile', async () => {
    const { professional, owner } = await createApplicationContext(backend);

    await professional.api.delete('/me');

    assert.equal((await owner.api.get(`/profiles/${professional.id}`)).status, 404);
  });

  test('hides the portfolio photos', async () => {
    const { professional, owner } = await createApplicationContext(backend);
    const photo = await uploadMedia(professional);

    await professional.api.delete('/me');

    assert.equal((await owner.api.get(`/media/${photo.id}`)).status, 404);
  });

  for (const [deletedParty, remainingParty, expectedStatus] of [
    ['professional', 'owner', 'withdrawn'],
    ['owner', 'professional', 'rejected'],
  ]) {
    test(`by the ${deletedParty} sets an active application to ${expectedStatus}`, async () => {
      const context = await createApplicationContext(backend);

      await context[deletedParty].api.delete('/me');

      const application = await getBody(
        context[remainingParty].api.get(`/applications/${context.application.id}`),
      );
      assert.equal(application.status, expectedStatus);
    });
  }

  test('frees the address for a new account', async () => {
    const account = await createAccount(backend);
    await account.api.delete('/me');

    const newAccount = await createAccount(backend, { email: account.email });

    assert.notEqual(newAccount.id, account.id);
  });

  test('does not erase a new account with the same address', async () => {
    const account = await createAccount(backend);
    await account.api.delete('/me');
    const newAccount = await createAccount(backend, { email: account.email });

    await backend.runJob(ERASURE_JOB_NAME);

    assert.equal((await getBody(newAccount.api.get('/me'))).email, account.email);
  });
});

describe('the confirmation email', () => {
  test('is in the language of the account', async () => {
    const account = await createAccount(backend, { locale: 'es' });

    await eraseAccount(account);

    assert.equal(backend.inbox.listMessages(account.email)[0].subject, 'Tu cuenta de Chairwell se eliminó');
  });

  test('is sent once by concurrent job runs', async () => {
    const account = await createAccount(backend);
    await account.api.delete('/me');

    await Promise.all([backend.runJob(ERASURE_JOB_NAME), backend.runJob(ERASURE_JOB_NAME)]);

    assert.equal(backend.inbox.listMessages(account.email).length, 1);
  });

  test('is retried after an SMTP outage', async () => {
    const account = await createAccount(backend);
    backend.inbox.setAvailable(false);
    await eraseAccount(account);
    backend.inbox.setAvailable(true);

    await backend.runJob(ERASURE_JOB_NAME);

    assert.equal(backend.inbox.listMessages(account.email).length, 1);
  });

  test('does not retain the address after 7 days of SMTP outage', async (context) => {
    const account = await createAccount(backend);
    await account.api.delete('/me');
    await backend.pool.query(`UPDATE users SET deleted_at = now() - interval '8 days' WHERE id = $1`, [
      account.id,
    ]);
    backend.inbox.setAvailable(false);
    context.after(() => backend.inbox.setAvailable(true));

    await backend.runJob(ERASURE_JOB_NAME);

    const { rows } = await backend.pool.query('SELECT email FROM users WHERE id = $1', [account.id]);
    assert.deepEqual(rows, [{ email: null }]);
  });
});

describe('after the erasure, the other party', () => {
  async function eraseInquirySender() {
    const inquiry = await createInquiry(backend);
    const photo = await uploadMedia(inquiry.professional, { kind: 'chat' });
    await sendMessage(inquiry.professional, inquiry.conversation, 'Is it free?', { mediaId: photo.id });
    await eraseAccount(inquiry.professional);
    return inquiry;
  }

  test('reads the text of a message, without its sender or photo', async () => {
    const { owner, conversation } = await eraseInquirySender();

    const { items } = await getBody(owner.api.get(`/conversations/${conversation.id}/messages`));

    assert.deepEqual(
      items.map(({ body, senderId, mediaId }) => ({ body, senderId, mediaId })),
      [{ body: 'Is it free?', senderId: null, mediaId: null }],
    );
  });

  test('keeps an unread message in the unread count', async () => {
    const { owner } = await eraseInquirySender();

    assert.equal(await getTotalUnreadCount(owner), 1);
  });

  test('can mark the message as read', async () => {
    const { owner, conversation } = await eraseInquirySender();

    await markConversationRead(owner, conversation, 1);

    assert.equal(await getTotalUnreadCount(owner), 0);
  });

  test('keeps a sent application, with an untitled listing', async () => {
    const { professional, owner } = await createApplicationContext(backend, 'hired');

    await eraseAccount(owner);

    const { items } = await getBody(professional.api.get('/me/applications'));
    assert.deepEqual(
      items.map(({ status, listing }) => [status, listing.title]),
      [['hired', null]],
    );
  });

  test('keeps the notification of a received application', async () => {
    const { professional, owner } = await createApplicationContext(backend, 'hired');

    await eraseAccount(professional);

    const { items } = await getBody(owner.api.get('/notifications'));
    assert.deepEqual(
      items.map(({ type }) => type),
      ['application_submitted'],
    );
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createApplication } from '../factories/applicationFactory.js';
import { createBlock, createInquiry, sendMessage, sendNumberedMessages } from '../factories/chatFactory.js';
import { createJobListing, createOwner } from '../factories/listingFactory.js';
import { createInboxNotification, createWaitingReminder } from '../factories/notificationFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { runDigestJobs } from './runDigestJobs.js';

const backend = await setUpBackend();

function listEmails(account) {
  return backend.inbox.listMessages(account.email);
}

async function createNotifiedAccount(accountValues) {
  const account = await createAccount(backend, accountValues);
  await createWaitingReminder(account);
  return account;
}

/** Returns an `owner` with one unread message and one unread application from `professional`. */
async function createOwnerWithActivity() {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  await createApplication(professional, await createJobListing(owner));
  return { professional, owner };
}

function suspendAccount(account) {
  return backend.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [account.id]);
}

describe('unread notifications', () => {
  for (const [elapsedTime, expectedCount] of [
    ['4 minutes', 0],
    ['6 minutes', 1],
  ]) {
    test(`the email count after ${elapsedTime} is ${expectedCount}`, async () => {
      const account = await createNotifiedAccount();

      await runDigestJobs(backend, elapsedTime);

      assert.equal(listEmails(account).length, expectedCount);
    });
  }

  for (const [title, changeAccount] of [
    ['read the notification', (account) => getBody(account.api.post('/notifications/read'))],
    ['was deleted', (account) => getBody(account.api.delete('/me'))],
    ['is suspended', suspendAccount],
  ]) {
    test(`an account that ${title} gets no email`, async () => {
      const account = await createNotifiedAccount();
      await changeAccount(account);

      await runDigestJobs(backend);

      assert.deepEqual(listEmails(account), []);
    });
  }

  test("the email is in the recipient's language", async () => {
    const account = await createNotifiedAccount({ locale: 'es' });

    await runDigestJobs(backend);

    assert.equal(listEmails(account)[0].subject, 'Tienes una novedad en Chairwell');
  });

  test("an interview time is in the business's time zone", async () => {
    const owner = await createOwner(backend, { timeZone: 'America/Chicago' });
    const listing = await createJobListing(owner);
    const details = { startsAt: '2030-07-01T15:30:00.000Z' };
    await createInboxNotification(owner, { type: 'interview_scheduled', listingId: listing.id, details });

    await runDigestJobs(backend);

    assert.match(listEmails(owner)[0].text, /July 1 at 10:30\sAM CDT/);
  });

  test('markup in a name is escaped in the HTML part', async () => {
    const owner = await createOwner(backend);
    const professional = await createProfessional(backend, { displayName: '<b>Maya</b>' });
    await createApplication(professional, await createJobListing(owner));

    await runDigestJobs(backend);

    assert.match(listEmails(owner)[0].html, /&lt;b&gt;Maya&lt;\/b&gt; applied/);
  });
});

describe('unread messages', () => {
  for (const [elapsedTime, expectedCount] of [
    ['4 minutes', 0],
    ['6 minutes', 1],
  ]) {
    test(`the email count after ${elapsedTime} is ${expectedCount}`, async () => {
      const { professional, owner, conversation } = await createInquiry(backend);
      await sendMessage(professional, conversation);

      await runDigestJobs(backend, elapsedTime);

      assert.equal(listEmails(owner).length, expectedCount);
    });
  }

  test("each participant's email counts only the other's messages", async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendNumberedMessages(professional, conversation, 2);
    await sendMessage(owner, conversation);

    await runDigestJobs(backend);

    assert.match(listEmails(owner)[0].text, /Maya Torres sent you 2 messages about Window chair for rent/);
    assert.match(listEmails(professional)[0].text, /Juniper Salon sent you a message/);
  });

  test('a read message is not counted', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendNumberedMessages(professional, conversation, 3);
    await getBody(owner.api.post(`/conversations/${conversation.id}/read`).send({ sequenceNumber: 1 }));

    await runDigestJobs(backend);

    assert.match(listEmails(owner)[0].text, /sent you 2 messages/);
  });

  test('a later email counts only the messages since the previous one', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendNumberedMessages(professional, conversation, 2);
    await runDigestJobs(backend);
    await sendMessage(professional, conversation);

    await runDigestJobs(backend);

    assert.match(listEmails(owner)[1].text, /sent you a message/);
  });

  test("a suspended sender's message is not emailed", async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendMessage(professional, conversation);
    await suspendAccount(professional);

    await runDigestJobs(backend);

    assert.deepEqual(listEmails(owner), []);
  });
});

describe('grouping', () => {
  test('a message and a notification share one email', async () => {
    const { owner } = await createOwnerWithActivity();

    await runDigestJobs(backend);

    assert.deepEqual(
      listEmails(owner).map(({ subject }) => subject),
      ['You have 2 updates on Chairwell'],
    );
  });

  test('a due notification brings a newer one into its email', async () => {
    const account = await createNotifiedAccount();
    await runDigestJobs(backend, '4 minutes');
    await createWaitingReminder(account);

    await runDigestJobs(backend, '2 minutes');

    assert.equal(listEmails(account)[0].subject, 'You have 2 updates on Chairwell');
  });

  for (const [elapsedTime, expectedCount] of [
    ['0 minutes', 0],
    ['4 minutes', 1],
  ]) {
    test(`${elapsedTime} after a read notification was due, a newer one has caused ${expectedCount} emails`, async () => {
      const account = await createNotifiedAccount();
      await getBody(account.api.post('/notifications/read'));
      await runDigestJobs(backend, '4 minutes');
      await createWaitingReminder(account);
      await runDigestJobs(backend, '2 minutes');

      await runDigestJobs(backend, elapsedTime);

      assert.equal(listEmails(account).length, expectedCount);
    });
  }

  test('a second run sends nothing again', async () => {
    const { owner } = await createOwnerWithActivity();
    await runDigestJobs(backend);

    await runDigestJobs(backend);

    assert.equal(listEmails(owner).length, 1);
  });

  test('a disabled category is omitted', async () => {
    const { owner } = await createOwnerWithActivity();
    await getBody(
      owner.api.patch('/me').send({ notificationSettings: { messages: { device: true, email: false } } }),
    );

    await runDigestJobs(backend);

    assert.deepEqual(listEmails(owner)[0].text.match(/Maya Torres \w+/g), ['Maya Torres applied']);
  });

  test('a block lets nothing through', async () => {
    const { professional, owner } = await createOwnerWithActivity();
    await createBlock(professional, owner);

    await runDigestJobs(backend);

    assert.deepEqual(listEmails(owner), []);
  });

  test('entries after the first 20 are counted in the link', async () => {
    const account = await createAccount(backend);
    await Promise.all(Array.from({ length: 23 }, () => createWaitingReminder(account)));

    await runDigestJobs(backend);

    assert.match(listEmails(account)[0].text, /See 3 more in Chairwell/);
  });
});

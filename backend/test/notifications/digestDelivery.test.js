import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccount } from '../factories/accountFactory.js';
import { createInquiry, sendMessage } from '../factories/chatFactory.js';
import { createWaitingReminder } from '../factories/notificationFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { runDigestJobs } from './runDigestJobs.js';

const backend = await setUpBackend();
const { inbox } = backend;

test('an SMTP outage loses no entry', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendMessage(professional, conversation);
  await createWaitingReminder(owner);
  inbox.setAvailable(false);
  await assert.rejects(runDigestJobs(backend), { responseCode: 421 });
  inbox.setAvailable(true);

  await runDigestJobs(backend);

  assert.deepEqual(
    inbox.listMessages(owner.email).map(({ subject }) => subject),
    ['You have 2 updates on Chairwell'],
  );
});

test('concurrent runs send one email', async () => {
  const account = await createAccount(backend);
  await createWaitingReminder(account);
  await backend.pool.query("UPDATE notifications SET email_due_at = '2020-01-01' WHERE user_id = $1", [
    account.id,
  ]);

  await Promise.all([1, 2, 3].map(() => backend.runJob('send_activity_digests')));

  assert.equal(inbox.listMessages(account.email).length, 1);
});

/** Queues an email for each of two accounts, and makes the mailer reject the first attempt. */
async function createRejectionContext(testContext, { command, responseCode }) {
  const [rejectedAccount, nextAccount] = [await createAccount(backend), await createAccount(backend)];
  await createWaitingReminder(rejectedAccount);
  await runDigestJobs(backend, '1 minute');
  await createWaitingReminder(nextAccount);
  const rejection = Object.assign(new Error('email rejected'), { command, responseCode });
  const { mock } = testContext.mock.method(backend.dependencies.mailer, 'sendMail');
  mock.mockImplementationOnce(() => Promise.reject(rejection));
  return { rejectedAccount, nextAccount };
}

for (const [command, responseCode, outcome, expectedCount] of [
  ['RCPT TO', 450, 'retried', 1],
  ['RCPT TO', 550, 'not retried', 0],
  ['DATA', 451, 'retried', 1],
  ['DATA', 554, 'not retried', 0],
]) {
  test(`an email rejected at ${command} with ${responseCode} is ${outcome}`, async (testContext) => {
    const { rejectedAccount } = await createRejectionContext(testContext, { command, responseCode });
    await runDigestJobs(backend);

    await runDigestJobs(backend);

    assert.equal(inbox.listMessages(rejectedAccount.email).length, expectedCount);
  });

  test(`an email rejected at ${command} with ${responseCode} does not delay the next`, async (testContext) => {
    const { nextAccount } = await createRejectionContext(testContext, { command, responseCode });

    await runDigestJobs(backend);

    assert.equal(inbox.listMessages(nextAccount.email).length, 1);
  });
}

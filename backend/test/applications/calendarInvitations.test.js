import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createInterviewContext, getFutureTime } from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { putStatus } from './applicationRequests.js';

const backend = await setUpBackend();

function runCalendarJob() {
  return backend.runJob('send_calendar_invitations');
}

/** Returns the account's emails, each with its unfolded iCalendar text as `calendar`. */
function listEmails(account) {
  return backend.inbox.listMessages(account.email).map((message) => ({
    ...message,
    calendar: message.attachments[0].content.toString().replaceAll('\r\n ', ''),
  }));
}

function listPropertyValues(account, propertyName) {
  return listEmails(account).map(
    ({ calendar }) => calendar.match(new RegExp(`^${propertyName}:(.*)`, 'm'))[1],
  );
}

test('both participants receive the same event in UTC', async () => {
  const date = getFutureTime(5).slice(0, 10);
  const proposal = { proposedTimes: [`${date}T09:30:00-05:00`], durationMinutes: 60 };
  const { professional, owner } = await createInterviewContext(backend, proposal);

  await runCalendarJob();

  for (const account of [professional, owner]) {
    assert.deepEqual(listPropertyValues(account, 'DTSTART'), [`${date.replaceAll('-', '')}T143000Z`]);
    assert.deepEqual(listPropertyValues(account, 'DTEND'), [`${date.replaceAll('-', '')}T153000Z`]);
  }
});

for (const [locale, expectedPattern] of [
  ['en', /2:00\sPM MST/],
  ['es', /14:00 GMT-7/],
]) {
  test(`the text in the locale ${locale} has the time zone of the business`, async () => {
    const proposedTimes = [`${getFutureTime(5).slice(0, 10)}T21:00:00Z`];
    const { professional, listing } = await createInterviewContext(backend, { proposedTimes });
    await backend.pool.query(`UPDATE listings SET time_zone = 'America/Phoenix' WHERE id = $1`, [listing.id]);
    await professional.api.patch('/me').send({ locale });

    await runCalendarJob();

    assert.match(listEmails(professional)[0].text, expectedPattern);
  });
}

test('each subject is in the language of its recipient', async () => {
  const { professional, owner } = await createInterviewContext(backend);
  await professional.api.patch('/me').send({ locale: 'es' });

  await runCalendarJob();

  assert.equal(listEmails(owner)[0].subject, 'Confirmed: Interview with Maya Torres');
  assert.equal(listEmails(professional)[0].subject, 'Confirmada: Entrevista con Juniper Salon');
});

for (const [recipientName, counterpartName] of [
  ['owner', 'professional'],
  ['professional', 'owner'],
]) {
  test(`the email to the ${recipientName} does not contain the address of the ${counterpartName}`, async () => {
    const context = await createInterviewContext(backend);

    await runCalendarJob();

    const [{ headerLines, text, html, calendar }] = listEmails(context[recipientName]);
    assert.ok(!JSON.stringify([headerLines, text, html, calendar]).includes(context[counterpartName].email));
  });
}

test('a line break in the location adds no calendar property', async () => {
  const { professional } = await createInterviewContext(backend, { location: 'Suite 4\r\nSTATUS:CANCELLED' });

  await runCalendarJob();

  assert.deepEqual(listEmails(professional)[0].calendar.match(/^STATUS:.*/gm), ['STATUS:CONFIRMED']);
});

test('markup in the location is escaped in the HTML body', async () => {
  const { professional } = await createInterviewContext(backend, { location: '<b>Suite 4</b>' });

  await runCalendarJob();

  assert.match(listEmails(professional)[0].html, /&lt;b&gt;Suite 4/);
});

test('closing the job sends both participants a cancellation of the same event', async () => {
  const { professional, owner, listing, application } = await createInterviewContext(backend);
  await getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status: 'closed' }));

  await runCalendarJob();

  for (const account of [professional, owner]) {
    assert.deepEqual(listPropertyValues(account, 'METHOD'), ['REQUEST', 'CANCEL']);
    assert.deepEqual(listPropertyValues(account, 'SEQUENCE'), ['0', '1']);
    assert.deepEqual(listPropertyValues(account, 'UID'), [
      application.interview.id,
      application.interview.id,
    ]);
  }
});

test('an SMTP outage loses no invitation', async () => {
  const { professional, owner } = await createInterviewContext(backend);
  backend.inbox.setAvailable(false);
  await assert.rejects(runCalendarJob(), /421/);
  backend.inbox.setAvailable(true);

  await runCalendarJob();

  assert.deepEqual([listEmails(professional).length, listEmails(owner).length], [1, 1]);
});

test('concurrent job runs send each invitation once', async () => {
  const { professional, owner } = await createInterviewContext(backend);

  await Promise.all([runCalendarJob(), runCalendarJob(), runCalendarJob()]);

  assert.deepEqual([listEmails(professional).length, listEmails(owner).length], [1, 1]);
});

test('under a block, only the participant who withdraws receives the cancellation', async () => {
  const { professional, owner, application } = await createInterviewContext(backend);
  await runCalendarJob();
  await createBlock(owner, professional);
  await putStatus(professional, application, 'withdrawn');

  await runCalendarJob();

  assert.deepEqual(listPropertyValues(professional, 'METHOD'), ['REQUEST', 'CANCEL']);
  assert.deepEqual(listPropertyValues(owner, 'METHOD'), ['REQUEST']);
});

describe('the cancellation after the professional deletes their account', () => {
  async function createDeletionContext() {
    const context = await createInterviewContext(backend);
    await runCalendarJob();
    await getBody(context.professional.api.delete('/me'));
    return context;
  }

  test('reaches the owner without the name', async () => {
    const { owner } = await createDeletionContext();

    await runCalendarJob();

    assert.equal(listEmails(owner).at(-1).subject, 'Canceled: Interview');
  });

  test('is not sent to the deleted address', async () => {
    const { professional } = await createDeletionContext();

    await runCalendarJob();

    assert.deepEqual(listPropertyValues(professional, 'METHOD'), ['REQUEST']);
  });
});

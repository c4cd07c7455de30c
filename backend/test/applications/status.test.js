import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeApplicationStatus } from '../../src/services/applicationStatusService.js';
import { createApplicationContext } from '../factories/applicationFactory.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket, waitForEvent } from '../support/testSocket.js';
import { fetchApplication, fetchNotifications, putStatus } from './applicationRequests.js';

const backend = await setUpBackend();

for (const [actorName, fromStatus, expectedStatus] of [
  ['owner', 'submitted', 'viewed'],
  ['owner', 'shortlisted', 'shortlisted'],
  ['owner', 'withdrawn', 'withdrawn'],
  ['professional', 'submitted', 'submitted'],
]) {
  test(`a ${fromStatus} application is ${expectedStatus} after the ${actorName} opens it`, async () => {
    const context = await createApplicationContext(backend, fromStatus);

    const response = await context[actorName].api.post(`/applications/${context.application.id}/view`);

    assert.equal(response.body.status, expectedStatus);
  });
}

test('each change writes a StatusEvent with its actor', async () => {
  const { professional, owner, application } = await createApplicationContext(backend, 'offered');

  const { body } = await putStatus(professional, application, 'withdrawn');

  assert.deepEqual(
    body.statusEvents.map(({ from, to, byUserId }) => [from, to, byUserId]),
    [
      [null, 'submitted', professional.id],
      ['submitted', 'viewed', owner.id],
      ['viewed', 'offered', owner.id],
      ['offered', 'withdrawn', professional.id],
    ],
  );
});

for (const [actorName, status, recipientName] of [
  ['owner', 'hired', 'professional'],
  ['professional', 'withdrawn', 'owner'],
]) {
  test(`the status ${status} reaches the socket of the ${recipientName}`, async () => {
    const context = await createApplicationContext(backend, 'viewed');
    const notification = waitForEvent(await connectSocket(context[recipientName]), 'notification.new');

    await putStatus(context[actorName], context.application, status);

    const { type, applicationId, details } = await notification;
    assert.deepEqual(
      [type, applicationId, details],
      ['application_status_changed', context.application.id, { status }],
    );
  });
}

test('repeating the current status changes nothing', async () => {
  const { professional, owner, application } = await createApplicationContext(backend, 'hired');

  const response = await putStatus(owner, application, 'hired');

  assert.deepEqual(response.body, application);
  const notifications = await fetchNotifications(professional, 'application_status_changed');
  assert.deepEqual(
    notifications.map(({ details }) => details.status),
    ['hired', 'viewed'],
  );
});

for (const [actorName, fromStatus, toStatus] of [
  ['owner', 'submitted', 'hired'],
  ['owner', 'viewed', 'withdrawn'],
  ['owner', 'rejected', 'shortlisted'],
  ['professional', 'offered', 'hired'],
  ['professional', 'hired', 'withdrawn'],
]) {
  test(`the ${actorName} gets a 409 for ${fromStatus} to ${toStatus}`, async () => {
    const context = await createApplicationContext(backend, fromStatus);

    const { status, body } = await putStatus(context[actorName], context.application, toStatus);

    assert.deepEqual([status, body.error.code], [409, 'invalid_transition']);
  });
}

test('an unknown status is a field error', async () => {
  const { owner, application } = await createApplicationContext(backend);

  const response = await putStatus(owner, application, 'archived');

  assert.equal(response.body.error.fields.status.code, 'invalid');
});

test('only one of a concurrent hire and withdrawal succeeds', async () => {
  const { professional, owner, application } = await createApplicationContext(backend, 'offered');

  const responses = await Promise.all([
    putStatus(owner, application, 'hired'),
    putStatus(professional, application, 'withdrawn'),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a failed notification insert rolls back the status and its StatusEvent', async (testContext) => {
  const { owner, application } = await createApplicationContext(backend, 'viewed');
  await backend.pool.query('ALTER TABLE notifications ADD CONSTRAINT reject_inserts CHECK (false) NOT VALID');
  testContext.after(() => backend.pool.query('ALTER TABLE notifications DROP CONSTRAINT reject_inserts'));
  const change = { applicationId: application.id, actorId: owner.id, status: 'hired' };

  await assert.rejects(changeApplicationStatus(backend.dependencies, change), /reject_inserts/);

  assert.deepEqual(await fetchApplication(owner, application), application);
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ERASURE_JOB_NAME } from '../../src/services/accountErasureService.js';
import { MODERATION_EMAIL_JOB_NAME } from '../../src/services/moderationActionService.js';
import { createApplication, getFutureTime } from '../factories/applicationFactory.js';
import {
  createListingReportContext,
  createMessageReportContext,
  createModerationAction,
  createModerator,
  createReport,
  createSuspensionContext,
} from '../factories/moderationFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { buildCriteria } from '../factories/searchFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const moderator = await createModerator(backend);

function sendAction(report, action) {
  return moderator.api.post(`/moderation/reports/${report.id}/actions`).send({ action });
}

function sendReinstatement(account) {
  return moderator.api.delete(`/moderation/suspensions/${account.id}`);
}

async function isInSearchResults(listing) {
  const { items } = await getBody(moderator.api.get('/listings').query(buildCriteria({ limit: 100 })));
  return items.some(({ id }) => id === listing.id);
}

async function signInByCode({ email }) {
  await backend.api.post('/auth/code/request').send({ email });
  return backend.api.post('/auth/code/verify').send({ email, code: backend.inbox.getLatestCode(email) });
}

async function listDeliveredSubjects(account) {
  await backend.runJob(MODERATION_EMAIL_JOB_NAME);
  return backend.inbox.listMessages(account.email).map(({ subject }) => subject);
}

describe('emails', () => {
  for (const [action, createContext, recipient, expectedSubjects] of [
    ['dismiss', createListingReportContext, 'professional', ['We reviewed your report']],
    ['dismiss', createListingReportContext, 'owner', []],
    ['remove_listing', createListingReportContext, 'owner', ['Your listing was removed']],
    ['remove_message', createMessageReportContext, 'owner', ['One of your messages was removed']],
    ['suspend_user', createListingReportContext, 'owner', ['Your Chairwell account is suspended']],
  ]) {
    test(`${action} sends the ${recipient} ${JSON.stringify(expectedSubjects)}`, async () => {
      const context = await createContext(backend);

      await createModerationAction(moderator, context.report, action);

      assert.deepEqual(await listDeliveredSubjects(context[recipient]), expectedSubjects);
    });
  }

  test('the suspension email links to the deletion page', async () => {
    const { owner } = await createSuspensionContext(moderator);

    await backend.runJob(MODERATION_EMAIL_JOB_NAME);

    const [{ text }] = backend.inbox.listMessages(owner.email);
    assert.match(text, /Delete your account: https:\/\/chairwell\.test\/delete-account\?locale=en/);
  });

  test('a suspension and its reinstatement are emailed in order after an SMTP outage', async () => {
    const { owner } = await createSuspensionContext(moderator);
    await sendReinstatement(owner);

    backend.inbox.setAvailable(false);
    await assert.rejects(backend.runJob(MODERATION_EMAIL_JOB_NAME));
    backend.inbox.setAvailable(true);

    assert.deepEqual(await listDeliveredSubjects(owner), [
      'Your Chairwell account is suspended',
      'Your Chairwell account is active again',
    ]);
  });
});

test('an action is recorded with its moderator', async () => {
  const { report } = await createListingReportContext(backend);

  const { authorActions } = await createModerationAction(moderator, report, 'dismiss');

  assert.deepEqual(
    authorActions.map(({ action, moderatorId, reportId }) => [action, moderatorId, reportId]),
    [['dismiss', moderator.id, report.id]],
  );
});

test('of two concurrent identical actions, one returns 409', async () => {
  const { report } = await createListingReportContext(backend);

  const responses = await Promise.all([
    sendAction(report, 'suspend_user'),
    sendAction(report, 'suspend_user'),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).toSorted(), [200, 409]);
});

test('dismissing a resolved report returns 409', async () => {
  const { report } = await createListingReportContext(backend);
  await sendAction(report, 'remove_listing');

  assert.equal((await sendAction(report, 'dismiss')).status, 409);
});

test('an action for another target type returns 409', async () => {
  const { report } = await createListingReportContext(backend);

  assert.equal((await sendAction(report, 'remove_message')).status, 409);
});

test('remove_message empties the message for its recipient', async () => {
  const { professional, conversation, report } = await createMessageReportContext(backend);

  await sendAction(report, 'remove_message');

  const { items } = await getBody(professional.api.get(`/conversations/${conversation.id}/messages`));
  assert.deepEqual([items[0].body, items[0].mediaId], ['', null]);
});

describe('remove_listing', () => {
  test('removes the listing from search', async () => {
    const { listing, report } = await createListingReportContext(backend);

    await sendAction(report, 'remove_listing');

    assert.equal(await isInSearchResults(listing), false);
  });

  test('prevents republishing', async () => {
    const { owner, listing, report } = await createListingReportContext(backend);
    await sendAction(report, 'remove_listing');

    const expiresOn = getFutureTime(30).slice(0, 10);
    const { status } = await owner.api
      .put(`/listings/${listing.id}/status`)
      .send({ status: 'active', expiresOn });

    assert.equal(status, 409);
  });

  test('rejects the active applications', async () => {
    const { professional, listing, report } = await createListingReportContext(backend);
    const application = await createApplication(professional, listing);

    await sendAction(report, 'remove_listing');

    assert.equal((await getBody(professional.api.get(`/applications/${application.id}`))).status, 'rejected');
  });

  test('resolves the other reports of the listing', async () => {
    const { listing, report } = await createListingReportContext(backend);
    const otherReport = await createReport(await createProfessional(backend), {
      targetType: 'listing',
      targetId: listing.id,
    });

    await sendAction(report, 'remove_listing');

    assert.notEqual(
      (await getBody(moderator.api.get(`/moderation/reports/${otherReport.id}`))).resolvedAt,
      null,
    );
  });

  test('can be followed by suspend_user', async () => {
    const { report } = await createListingReportContext(backend);
    await sendAction(report, 'remove_listing');

    assert.equal((await getBody(sendAction(report, 'suspend_user'))).isUserSuspended, true);
  });
});

describe('suspension', () => {
  test('revokes the sessions', async () => {
    const { owner } = await createSuspensionContext(moderator);

    assert.equal((await owner.api.get('/me')).status, 401);
  });

  test('hides the listings', async () => {
    const { listing } = await createSuspensionContext(moderator);

    assert.equal(await isInSearchResults(listing), false);
  });

  test('from a report of a listing also resolves the reports of the account', async () => {
    const { professional, owner, report } = await createListingReportContext(backend);
    const accountReport = await createReport(professional, { targetType: 'user', targetId: owner.id });

    await sendAction(report, 'suspend_user');

    const { resolvedAt } = await getBody(moderator.api.get(`/moderation/reports/${accountReport.id}`));
    assert.notEqual(resolvedAt, null);
  });

  test('prevents signing in', async () => {
    const { owner } = await createSuspensionContext(moderator);

    assert.equal((await signInByCode(owner)).body.error.code, 'account_suspended');
  });

  test('still bars the address after the account is erased', async () => {
    const { email } = (await createSuspensionContext(moderator)).owner;
    await backend.api.post('/delete-account/code').send({ email });
    const code = backend.inbox.getLatestCode(email);
    await getBody(backend.api.post('/delete-account').send({ email, code, confirmation: 'DELETE' }));
    await backend.runJob(ERASURE_JOB_NAME);

    assert.equal((await signInByCode({ email })).body.error.code, 'account_suspended');
  });

  test('GET /moderation/suspensions pages from the most recent', async () => {
    const { owner: firstOwner } = await createSuspensionContext(moderator);
    const { owner: secondOwner } = await createSuspensionContext(moderator);

    const firstPage = await getBody(moderator.api.get('/moderation/suspensions?limit=1'));
    const secondPage = await getBody(
      moderator.api.get(`/moderation/suspensions?cursor=${firstPage.nextCursor}`),
    );

    assert.deepEqual([firstPage.items[0].id, secondPage.items[0].id], [secondOwner.id, firstOwner.id]);
  });
});

describe('reinstatement', () => {
  test('allows signing in', async () => {
    const { owner } = await createSuspensionContext(moderator);

    await sendReinstatement(owner);

    assert.equal((await signInByCode(owner)).body.user.id, owner.id);
  });

  test('restores the listings', async () => {
    const { owner, listing } = await createSuspensionContext(moderator);

    await sendReinstatement(owner);

    assert.equal(await isInSearchResults(listing), true);
  });

  test('returns 404 for an account that is not suspended', async () => {
    assert.equal((await sendReinstatement(await createProfessional(backend))).status, 404);
  });
});

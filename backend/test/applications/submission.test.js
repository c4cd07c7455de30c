import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createQuotaCounter } from '../../src/models/quotaModel.js';
import { QUOTAS } from '../../src/services/quotaService.js';
import { createAccount } from '../factories/accountFactory.js';
import { createApplicationContext, createJobContext } from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createJobListing, createOwner, createRentalListing } from '../factories/listingFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { assertError } from '../support/assertError.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { fetchApplication, fetchNotifications, putStatus } from './applicationRequests.js';

const backend = await setUpBackend();

function postApplication({ professional, listing }, body) {
  return professional.api.post(`/listings/${listing.id}/applications`).send(body);
}

test('applying creates a submitted application with its note', async () => {
  const context = await createJobContext(backend);

  const { status, body } = await postApplication(context, { note: ' I can start in May. ' });

  assert.equal(status, 201);
  assert.deepEqual(
    [body.status, body.note, body.proId, body.listingId],
    ['submitted', 'I can start in May.', context.professional.id, context.listing.id],
  );
});

test('applying notifies the owner', async () => {
  const { owner, application } = await createApplicationContext(backend);

  const [notification] = await fetchNotifications(owner, 'application_submitted');

  assert.equal(notification.applicationId, application.id);
});

test('twenty concurrent requests create one application, StatusEvent and notification', async () => {
  const context = await createJobContext(backend);

  const responses = await Promise.all(Array.from({ length: 20 }, () => postApplication(context)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  assert.equal((await fetchApplication(context.owner, responses[0].body)).statusEvents.length, 1);
  assert.equal((await fetchNotifications(context.owner, 'application_submitted')).length, 1);
});

test('applying again returns a withdrawn application unchanged', async () => {
  const context = await createApplicationContext(backend, 'withdrawn');

  const response = await postApplication(context, { note: 'Second attempt' });

  assert.equal(response.status, 200);
  assert.deepEqual(response.body, context.application);
});

for (const [description, assignment, expectedStatus, expectedCode] of [
  ['a draft', `status = 'draft'`, 404, 'not_found'],
  ['a paused job', `status = 'paused'`, 409, 'listing_unavailable'],
  ['a closed job', `status = 'closed'`, 409, 'listing_unavailable'],
  ['an active job past expiresAt', `expires_at = now() - interval '1 second'`, 409, 'listing_unavailable'],
  ['the job of a suspended owner', 'is_hidden = true', 409, 'listing_unavailable'],
]) {
  test(`${description} refuses an application with ${expectedCode}`, async () => {
    const context = await createJobContext(backend);
    await backend.pool.query(`UPDATE listings SET ${assignment} WHERE id = $1`, [context.listing.id]);

    assertError(await postApplication(context), expectedStatus, expectedCode);
  });
}

test('a rental refuses an application', async () => {
  const professional = await createProfessional(backend);
  const listing = await createRentalListing(await createOwner(backend));

  assertError(await postApplication({ professional, listing }), 409, 'not_a_job');
});

test('a former owner cannot apply to their own job', async () => {
  const { professional, listing } = await createJobContext(backend);
  await backend.pool.query('UPDATE listings SET owner_id = $1 WHERE id = $2', [professional.id, listing.id]);

  assertError(await postApplication({ professional, listing }), 403, 'own_listing');
});

for (const [role, expectedStatus, expectedCode] of [
  ['pro', 409, 'profile_required'],
  ['owner', 403, 'wrong_role'],
  [null, 403, 'wrong_role'],
]) {
  test(`an account with role ${role} and no profile gets ${expectedCode}`, async () => {
    const { listing } = await createJobContext(backend);
    const professional = await createAccount(backend, { role });

    assertError(await postApplication({ professional, listing }), expectedStatus, expectedCode);
  });
}

for (const [blocker, blocked] of [
  ['owner', 'professional'],
  ['professional', 'owner'],
]) {
  test(`a block by the ${blocker} prevents applying`, async () => {
    const context = await createJobContext(backend);
    await createBlock(context[blocker], context[blocked]);

    assertError(await postApplication(context), 404, 'not_found');
  });
}

test('the daily quota refuses application 101', async () => {
  const context = await createApplicationContext(backend);
  const otherListing = await createJobListing(context.owner);
  await createQuotaCounter(backend.pool, QUOTAS.applications).penalty(context.professional.id, 99);

  assertError(await postApplication({ ...context, listing: otherListing }), 429, 'rate_limited');
});

test('an exhausted daily quota allows a repeated request', async () => {
  const context = await createApplicationContext(backend);
  await createQuotaCounter(backend.pool, QUOTAS.applications).penalty(context.professional.id, 99);

  assert.equal((await postApplication(context)).status, 200);
});

test('a job with resumeRequired refuses an application without a resume', async () => {
  const response = await postApplication(await createJobContext(backend, { resumeRequired: true }));

  assert.equal(response.body.error.fields.resumeMediaId.code, 'resume_required');
});

test('the owner can read the attached resume after the professional uploads a newer one', async () => {
  const context = await createJobContext(backend, { resumeRequired: true });
  const resume = await uploadMedia(context.professional, { kind: 'resume' });
  const { body: application } = await postApplication(context, { resumeMediaId: resume.id });

  await uploadMedia(context.professional, { kind: 'resume' });

  assert.equal((await fetchApplication(context.owner, application)).resumeMediaId, resume.id);
  assert.equal((await context.owner.api.get(`/media/${resume.id}`)).status, 200);
});

test('withdrawing detaches the resume', async () => {
  const context = await createJobContext(backend);
  const resume = await uploadMedia(context.professional, { kind: 'resume' });
  const { body: application } = await postApplication(context, { resumeMediaId: resume.id });

  await putStatus(context.professional, application, 'withdrawn');

  assert.equal((await fetchApplication(context.owner, application)).resumeMediaId, null);
});

test('the resume of another professional cannot be attached', async () => {
  const resume = await uploadMedia(await createProfessional(backend), { kind: 'resume' });

  const response = await postApplication(await createJobContext(backend), { resumeMediaId: resume.id });

  assert.equal(response.body.error.fields.resumeMediaId.code, 'invalid_media');
});

test('a portfolio photo cannot be attached as a resume', async () => {
  const context = await createJobContext(backend);
  const photo = await uploadMedia(context.professional, { kind: 'portfolio' });

  const response = await postApplication(context, { resumeMediaId: photo.id });

  assert.equal(response.body.error.fields.resumeMediaId.code, 'invalid_media');
});

for (const [description, fieldName, value, expectedCode] of [
  ['501 characters', 'note', 'a'.repeat(501), 'too_long'],
  ['a NUL character', 'note', 'a\0b', 'invalid_character'],
  ['a number', 'note', 5, 'invalid'],
  ['a malformed id', 'resumeMediaId', 'resume.pdf', 'invalid'],
  ['an unknown id', 'resumeMediaId', randomUUID(), 'invalid_media'],
]) {
  test(`${description} in ${fieldName} is the field error ${expectedCode}`, async () => {
    const response = await postApplication(await createJobContext(backend), { [fieldName]: value });

    assert.equal(response.status, 400);
    assert.equal(response.body.error.fields[fieldName].code, expectedCode);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createApplicationContext,
  createProposalContext,
  getFutureTime,
} from '../factories/applicationFactory.js';
import { createBlock } from '../factories/chatFactory.js';
import { createOwner } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { fetchApplication } from './applicationRequests.js';

const backend = await setUpBackend();

const startsAt = getFutureTime(2);
// Every endpoint ignores the fields of the others.
const REQUEST_BODY = {
  status: 'withdrawn',
  privateNote: 'Strong fades',
  proposedTimes: [startsAt],
  startsAt,
};

const CALLER_FACTORIES = {
  'the professional': ({ professional }) => professional,
  'the owner': ({ owner }) => owner,
  'the blocked professional': ({ professional, owner }) =>
    createBlock(owner, professional).then(() => professional),
  'the blocked owner': ({ professional, owner }) => createBlock(professional, owner).then(() => owner),
  'another professional': () => createProfessional(backend),
  'another owner': () => createOwner(backend),
  'a signed-out client': () => backend,
};

// The expected statuses follow the order of CALLER_FACTORIES.
for (const [method, path, expectedStatuses] of [
  ['get', '/applications/:id', [200, 200, 200, 404, 404, 404, 401]],
  ['post', '/applications/:id/view', [200, 200, 200, 404, 404, 404, 401]],
  ['put', '/applications/:id/status', [200, 409, 200, 404, 404, 404, 401]],
  ['put', '/applications/:id/private-note', [403, 200, 403, 404, 404, 404, 401]],
  ['put', '/applications/:id/interview', [403, 200, 403, 404, 404, 404, 401]],
  ['put', '/applications/:id/interview/time', [200, 403, 409, 404, 404, 404, 401]],
  ['delete', '/applications/:id/interview', [200, 200, 200, 404, 404, 404, 401]],
  ['get', '/listings/:listingId/applications', [404, 200, 404, 200, 404, 404, 401]],
]) {
  for (const [index, [callerName, getCaller]] of Object.entries(CALLER_FACTORIES).entries()) {
    test(`${method.toUpperCase()} ${path} is ${expectedStatuses[index]} for ${callerName}`, async () => {
      const context = await createProposalContext(backend, { proposedTimes: [startsAt] });
      const { api } = await getCaller(context);
      const url = path.replace(':id', context.application.id).replace(':listingId', context.listing.id);

      const response = await api[method](url).send(REQUEST_BODY);

      assert.equal(response.status, expectedStatuses[index]);
    });
  }
}

function savePrivateNote({ owner, application }, privateNote) {
  return owner.api.put(`/applications/${application.id}/private-note`).send({ privateNote });
}

test('only the owner reads the private note', async () => {
  const context = await createApplicationContext(backend);
  const { professional, owner, application } = context;

  await savePrivateNote(context, 'Strong fades');

  assert.equal((await fetchApplication(owner, application)).privateNote, 'Strong fades');
  assert.equal((await fetchApplication(professional, application)).privateNote, null);
  assert.doesNotMatch((await professional.api.get('/me/applications')).text, /Strong fades/);
});

test('a private note of 2,001 characters is a field error', async () => {
  const response = await savePrivateNote(await createApplicationContext(backend), 'a'.repeat(2001));

  assert.equal(response.body.error.fields.privateNote.code, 'too_long');
});

test('the owner receives neither the email address nor the coordinates of an applicant', async () => {
  const { professional, owner, application } = await createApplicationContext(backend);

  const { text } = await owner.api.get(`/applications/${application.id}`);

  assert.match(text, /Maya Torres/);
  assert.ok(!text.includes(professional.email) && !text.includes(String(professional.profile.lng)));
});

test('a block removes the application from the list of the owner only', async () => {
  const { professional, owner } = await createApplicationContext(backend, 'shortlisted');

  await createBlock(owner, professional);

  const [sentApplication] = (await getBody(professional.api.get('/me/applications'))).items;
  assert.deepEqual([sentApplication.status, sentApplication.listing.isReadable], ['shortlisted', false]);
  assert.deepEqual((await getBody(owner.api.get('/me/applications'))).items, []);
});

test('a professional can read their application after switching role', async () => {
  const { professional, application } = await createApplicationContext(backend, 'hired');

  await getBody(professional.api.put('/me/role').send({ role: 'owner' }));

  assert.equal((await fetchApplication(professional, application)).status, 'hired');
});

test('deleting the professional hides the applicant', async () => {
  const { professional, owner, application } = await createApplicationContext(backend);

  await getBody(professional.api.delete('/me'));

  assert.equal((await fetchApplication(owner, application)).applicant, null);
});

test('deleting the owner hides the business of the job', async () => {
  const { professional, owner, application } = await createApplicationContext(backend);

  await getBody(owner.api.delete('/me'));

  const { listing } = await fetchApplication(professional, application);
  assert.deepEqual([listing.business.name, listing.isReadable], [null, false]);
});

test('deleting the owner erases their private notes', async () => {
  const context = await createApplicationContext(backend, 'hired');
  await savePrivateNote(context, 'Strong fades');

  await getBody(context.owner.api.delete('/me'));

  const { rows } = await backend.pool.query('SELECT private_note FROM applications WHERE id = $1', [
    context.application.id,
  ]);
  assert.deepEqual(rows, [{ private_note: '' }]);
});

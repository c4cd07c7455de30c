import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fillRouteParameters, listRoutes } from '../support/routeTable.js';
import { setUpBackend } from '../support/setUpBackend.js';

const PUBLIC_PATHS = [
  '/auth/code/request',
  '/auth/code/verify',
  '/auth/password',
  '/health',
  '/ready',
  '/share/listings/:id',
  '/share/listings/:id/photo',
  '/sitemap.xml',
  '/sitemap-:idPrefix.xml',
  '/robots.txt',
  '/terms',
  '/privacy',
  '/delete-account',
  '/delete-account/code',
  '/open',
  '/unsubscribe',
  '/tiles/:version/:theme/:z/:x/:y.png',
];

const backend = await setUpBackend();

for (const { method, path } of listRoutes().filter((route) => !PUBLIC_PATHS.includes(route.path))) {
  test(`${method.toUpperCase()} ${path} requires a session`, async () => {
    const response = await backend.api[method](fillRouteParameters(path, () => randomUUID()));

    assert.equal(response.status, 401);
  });
}

test('every public path is a registered route', () => {
  const registeredPaths = listRoutes().map((route) => route.path);

  assert.deepEqual(
    PUBLIC_PATHS.filter((path) => !registeredPaths.includes(path)),
    [],
  );
});

for (const { description, body, expectedStatus } of [
  { description: 'malformed JSON', body: '{"email":', expectedStatus: 400 },
  { description: 'a JSON array', body: '[]', expectedStatus: 400 },
  {
    description: 'a body over 100 KB',
    body: JSON.stringify({ email: 'a'.repeat(102_400) }),
    expectedStatus: 413,
  },
]) {
  test(`${description} returns ${expectedStatus}`, async () => {
    const response = await backend.api.post('/auth/password').type('json').send(body);

    assert.equal(response.status, expectedStatus);
  });
}

test('an unknown route returns a JSON error with a request id', async () => {
  const response = await backend.api.get('/unknown');

  assert.deepEqual(Object.keys(response.body.error), ['code', 'message', 'requestId']);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sendUpload } from '../factories/mediaFactory.js';
import { emitMessage } from '../support/chatSocket.js';
import { fillRouteParameters, listRoutes } from '../support/routeTable.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { connectSocket } from '../support/testSocket.js';
import { createFuzzFixture } from './fuzzFixture.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = 4;

const backend = await setUpBackend();

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'abc\0def',
    'abcde\ud800',
    "'; --",
    '%',
    '\\',
    ':* & !(',
    '__proto__',
    'x'.repeat(6000),
  ),
  fc.constantFrom(
    '-1',
    '1e308',
    '1e-320',
    'NaN',
    '2147483648',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00.000Z',
  ),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue().map(encodeCursor),
);
const malformedValue = fc.oneof(
  { arbitrary: malformedText, weight: 3 },
  fc.constantFrom(null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324),
  fc.array(malformedText, { maxLength: 2 }),
  fc.jsonValue(),
);

function buildMalformedInput(validInput) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validInput)), malformedValue)
    .map(([fieldName, value]) => ({ ...validInput, [fieldName]: value }));
}

function listFormEntries(input) {
  return Object.entries(input).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
}

async function assertNoServerError(accounts, { method, path, input }) {
  for (const { api } of accounts) {
    const response = await (method === 'get'
      ? api.get(`${path}?${new URLSearchParams(listFormEntries(input))}`)
      : api[method](path).send(input));
    assert.ok(response.status < 500, response.text);
  }
}

const sharedFixture = await createFuzzFixture(backend);

for (const { method, path } of listRoutes()) {
  test(`${method.toUpperCase()} ${path} returns no 5xx for malformed input`, async () => {
    // Each route has its own accounts, because a request can end a session or exhaust a rate limit.
    const { accounts, getValidId, getValidInput } = await createFuzzFixture(backend);
    const validInput = { ...getValidInput(path), limit: 20, cursor: undefined };
    const pathParameter = fc.oneof(
      { arbitrary: fc.constant(getValidId(path)), weight: 3 },
      malformedText.map((text) => encodeURIComponent(text.slice(0, 100).toWellFormed())),
    );

    const property = fc.asyncProperty(pathParameter, buildMalformedInput(validInput), (parameter, input) =>
      assertNoServerError(accounts, { method, path: fillRouteParameters(path, () => parameter), input }),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUNS_PER_FIELD * Object.keys(validInput).length,
      endOnFailure: true,
    });
  });
}

test('POST /media returns no 5xx for malformed multipart fields', async () => {
  const fields = buildMalformedInput({ kind: 'chat', id: undefined, caption: '', sortOrder: 0 });

  const property = fc.asyncProperty(fields, async (input) => {
    const response = await sendUpload(sharedFixture.accounts[0], Object.fromEntries(listFormEntries(input)));
    assert.ok(response.status < 500, response.text);
  });

  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('message.send returns no 5xx for a malformed payload', async () => {
  const socket = await connectSocket(sharedFixture.accounts[0]);
  const validPayload = {
    clientId: undefined,
    conversationId: sharedFixture.conversation.id,
    body: 'Hello',
    mediaId: null,
  };
  const payloads = buildMalformedInput(validPayload).map(({ clientId = randomUUID(), ...payload }) => ({
    clientId,
    ...payload,
  }));

  const property = fc.asyncProperty(fc.oneof(payloads, malformedValue), (payload) =>
    emitMessage(socket, payload).then(
      () => true,
      (error) => error.status < 500,
    ),
  );

  await fc.assert(property, { seed: SEED });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { computeDistanceKm } from '@chairwell/common/distance.js';
import fc from 'fast-check';
import { importGazetteer } from '../../src/gazetteer/importGazetteer.js';
import { AUSTIN_COORDINATES, createAccount } from '../factories/accountFactory.js';
import { GAZETTEER_TEMPLATE } from '../support/gazetteerTemplate.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { LABEL_CASES } from './labelCases.js';

const BOSTON_COORDINATES = { lat: 42.3601, lng: -71.0589 };

const backend = await setUpBackend({ template: GAZETTEER_TEMPLATE });
const account = await createAccount(backend);

async function findLocations(body) {
  const { items } = await getBody(account.api.post('/geocode').send(body));
  return items;
}

/** Defines a test for each `[query, expectedValue]` row, on the first result's `fieldName`. */
function testFirstResults(fieldName, rows) {
  for (const [query, expectedValue] of rows) {
    test(`"${query}" has ${fieldName} "${expectedValue}"`, async () => {
      const [location] = await findLocations({ query });

      assert.equal(location?.[fieldName], expectedValue);
    });
  }
}

for (const [topic, rows] of Object.entries(LABEL_CASES)) {
  describe(topic, () => testFirstResults('label', rows));
}

describe('text that names no city', () => {
  for (const query of [
    'Texas',
    'TX',
    'Florida',
    'California',
    'Virginia',
    'Georgia',
    'Ohio',
    'Texas, USA',
    'Nevada, USA',
    'West Virginia',
    'North Carolina',
    'New Mexico',
    'Upstate New York',
    'Eastern Washington',
    'Downtown',
    'North Lamar',
    'West Main',
    '123 Sam Houston',
    'Main Street',
    'Main St',
    'Broadway',
    'Lamar Blvd',
    'Madison Ave',
    '10001 Westheimer Rd',
    '10001 Washington',
    '1100 S Lamar',
    '1100 S Lamar Blvd',
    '1100 S Lamar Blvd, Texas',
    '123 N Madison Ct',
    '123 Peachtree St NE',
    '123 Main St, Suite 4',
    '123 Main St #10001',
    'PO Box 78704',
    '00000',
    '%',
    "'; DROP TABLE cities; --",
  ]) {
    test(`"${query}" has no result`, async () => {
      assert.deepEqual(await findLocations({ query }), []);
    });
  }
});

describe('time zones', () => {
  testFirstResults('timeZone', [
    ['78704', 'America/Chicago'],
    ['79901', 'America/Denver'],
    ['92173', 'America/Los_Angeles'],
    ['V6B 1A1', 'America/Vancouver'],
    ['London', 'Europe/London'],
  ]);
});

describe('address labels', () => {
  testFirstResults('addressLabel', [
    ['1100 S Lamar Blvd, Austin, TX 78704', '1100 S Lamar Blvd, Austin, TX 78704'],
    ['1100 S Lamar Blvd, Aus', '1100 S Lamar Blvd, Austin, TX'],
    ['10 Downing St, London SW1A 2AA', '10 Downing St, London SW1A 2AA'],
    ['One Congress Plaza, Austin, TX 78701', 'One Congress Plaza, Austin, TX 78701'],
    ['austin texas', 'Austin, TX'],
  ]);
});

describe('biasCoordinates', () => {
  for (const { query, biasCoordinates, expectedLabel } of [
    { query: 'Portland', biasCoordinates: undefined, expectedLabel: 'Portland, OR' },
    { query: 'Portland', biasCoordinates: BOSTON_COORDINATES, expectedLabel: 'Portland, ME' },
    { query: 'London', biasCoordinates: AUSTIN_COORDINATES, expectedLabel: 'London, England' },
  ]) {
    test(`"${query}" with bias ${JSON.stringify(biasCoordinates)} is ${expectedLabel}`, async () => {
      const [location] = await findLocations({ query, biasCoordinates });

      assert.equal(location.label, expectedLabel);
    });
  }
});

describe('coordinates', () => {
  for (const { query, precision, expectedPoint } of [
    { query: 'Austin, TX', precision: 'city', expectedPoint: AUSTIN_COORDINATES },
    { query: '78704', precision: 'postal_code', expectedPoint: { lat: 30.243, lng: -97.766 } },
  ]) {
    test(`"${query}" resolves to the centre of its ${precision}`, async () => {
      const [location] = await findLocations({ query });

      assert.equal(location.precision, precision);
      assert.ok(computeDistanceKm(location, expectedPoint) < 0.5);
    });
  }
});

describe('reverse lookup', () => {
  for (const expectedLocation of [
    { lat: 30.2428, lng: -97.7658, label: 'Austin, TX', countryCode: 'US', timeZone: 'America/Chicago' },
    { lat: 30.52, lng: -97.67, label: 'Round Rock, TX', countryCode: 'US', timeZone: 'America/Chicago' },
    { lat: 31.77, lng: -106.48, label: 'El Paso, TX', countryCode: 'US', timeZone: 'America/Denver' },
    { lat: 42.3, lng: -83.02, label: 'Windsor, ON', countryCode: 'CA', timeZone: 'America/Toronto' },
    { lat: 51.513, lng: -0.131, label: 'London, England', countryCode: 'GB', timeZone: 'Europe/London' },
  ]) {
    const { lat, lng, label } = expectedLocation;
    test(`${lat}, ${lng} is in ${label}`, async () => {
      assert.deepEqual(await findLocations({ lat, lng }), [{ ...expectedLocation, precision: 'point' }]);
    });
  }
});

describe('invalid input', () => {
  for (const [body, fieldName] of [
    [{}, 'query'],
    [{ query: '  ' }, 'query'],
    [{ query: 78704 }, 'query'],
    [{ query: 'Aus\0tin' }, 'query'],
    [{ query: 'a'.repeat(201) }, 'query'],
    [{ query: 'Austin', biasCoordinates: { lat: 91, lng: 0 } }, 'biasCoordinates'],
    [{ lat: 30 }, 'lng'],
    [{ lat: '30', lng: 0 }, 'lat'],
  ]) {
    test(`${JSON.stringify(body).slice(0, 60)} is a 400 on ${fieldName}`, async () => {
      const response = await account.api.post('/geocode').send(body);

      assert.equal(response.status, 400);
      assert.deepEqual(Object.keys(response.body.error.fields), [fieldName]);
    });
  }
});

test('any sequence of address words gets a 200', async () => {
  const words = [
    '1100',
    'S',
    'St',
    'Suite',
    'Austin',
    'New',
    'York',
    'TX',
    'USA',
    '78704',
    'm5v',
    ',',
    '#',
    '東京',
    '\u0301',
  ];
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...words), { minLength: 1 }),
    async (queryWords) => {
      const response = await account.api.post('/geocode').send({ query: queryWords.join(' ') });
      assert.equal(response.status, 200);
    },
  );

  await fc.assert(property, { seed: 2, numRuns: 200 });
});

test('POST /geocode requires a session', async () => {
  const response = await backend.api.post('/geocode').send({ query: 'Austin' });

  assert.equal(response.status, 401);
});

test('importGazetteer skips a gazetteer of the current version', async () => {
  assert.equal(await importGazetteer(backend.pool), false);
});

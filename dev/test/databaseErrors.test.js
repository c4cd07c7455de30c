import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeDatabaseError } from '../server/databaseErrors.js';

const CONNECTION = { user: 'maya', host: 'localhost', port: 5432 };

for (const { cause, error, expectedFix } of [
  {
    cause: 'an unreachable server',
    error: { code: 'ECONNREFUSED' },
    expectedFix: 'localhost:5432; start it',
  },
  { cause: 'a missing role', error: { code: '28000' }, expectedFix: 'createuser --createdb maya' },
  { cause: 'an incorrect password', error: { code: '28P01' }, expectedFix: 'pass the correct one' },
  {
    cause: 'a missing password',
    error: { message: 'SASL: client password must be a string' },
    expectedFix: 'pass the correct one',
  },
  {
    cause: 'a missing CREATEDB privilege',
    error: { code: '42501' },
    expectedFix: 'ALTER ROLE maya CREATEDB',
  },
]) {
  test(`${cause} is described with its fix and a DATABASE_URL example`, () => {
    const description = describeDatabaseError({ message: '', ...error }, CONNECTION);

    assert.match(description, new RegExp(`${expectedFix}.* DATABASE_URL=postgres://`));
  });
}

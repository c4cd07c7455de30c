import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { validateInput } from '../fieldErrors.js';
import { buildTextSchema } from '../schemas/baseSchemas.js';

const schema = z.object({ title: buildTextSchema({ minLength: 5, maxLength: 8 }) });

for (const { title, expectedCode } of [
  { title: undefined, expectedCode: 'required' },
  { title: null, expectedCode: 'required' },
  { title: '   ', expectedCode: 'required' },
  { title: 'abcd', expectedCode: 'too_short' },
  { title: 'abcdefghi', expectedCode: 'too_long' },
  { title: 12345, expectedCode: 'invalid' },
  { title: 'abc\0de', expectedCode: 'invalid_character' },
  { title: 'abcde\ud83d', expectedCode: 'invalid_character' },
]) {
  test(`validateInput reports ${expectedCode} for the title ${JSON.stringify(title)}`, () => {
    assert.equal(validateInput(schema, { title }).fields.title.code, expectedCode);
  });
}

test('validateInput includes the exceeded limit', () => {
  assert.equal(validateInput(schema, { title: 'abcdefghi' }).fields.title.limit, 8);
});

test('validateInput trims text', () => {
  assert.deepEqual(validateInput(schema, { title: ' Salon 💈 ' }).values, { title: 'Salon 💈' });
});

test('validateInput composes accents', () => {
  assert.deepEqual(validateInput(schema, { title: 'Salo\u0301n' }).values, { title: 'Salón' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileSchema } from '../schemas/profileSchemas.js';

const handleSchema = profileSchema.shape.instagramHandle;

const validHandles = [
  ['maya.cuts', 'maya.cuts'],
  [' @Maya_Cuts ', 'maya_cuts'],
  ['instagram.com/maya.cuts', 'maya.cuts'],
  ['https://www.instagram.com/maya.cuts/', 'maya.cuts'],
  ['https://www.instagram.com/maya.cuts?igsh=MWQ1ZGUx&utm_source=qr', 'maya.cuts'],
  ['https://www.instagram.com/maya.cuts/profilecard/?igsh=MWQ1', 'maya.cuts'],
  ['', null],
];
for (const [text, expectedHandle] of validHandles) {
  test(`instagramHandle reads "${text}" as ${expectedHandle}`, () => {
    assert.equal(handleSchema.parse(text), expectedHandle);
  });
}

const invalidHandles = [
  'maya cuts',
  'maya@example.test',
  '..',
  'x'.repeat(31),
  'https://www.instagram.com/p/C1a2b3/',
  'https://example.test/instagram.com/maya',
];
for (const text of invalidHandles) {
  test(`instagramHandle rejects "${text}"`, () => {
    assert.equal(handleSchema.safeParse(text).success, false);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config/environment.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/chairwell',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'no-reply@chairwell.test',
  SUPPORT_EMAIL: 'support@chairwell.test',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://chairwell.test/',
  MEDIA_DIRECTORY: '/var/lib/chairwell/media',
};

test('readConfig reports every missing variable at once', () => {
  const expectedLines = Object.keys(VALID_ENVIRONMENT).map((name) => `  ${name}: is not set`);

  assert.throws(() => readConfig({}), { message: ['Invalid configuration:', ...expectedLines].join('\n') });
});

for (const { overrides, expectedVariable } of [
  { overrides: { AUTH_SECRET: 'short' }, expectedVariable: 'AUTH_SECRET' },
  { overrides: { PORT: 'eighty' }, expectedVariable: 'PORT' },
  { overrides: { SMTP_URL: 'mail.example.test' }, expectedVariable: 'SMTP_URL' },
  { overrides: { S3_BUCKET: 'media' }, expectedVariable: 'S3_ENDPOINT' },
  {
    overrides: { NODE_ENV: 'production', PUBLIC_URL: 'http://chairwell.test' },
    expectedVariable: 'PUBLIC_URL',
  },
]) {
  test(`readConfig reports ${expectedVariable} for ${JSON.stringify(overrides)}`, () => {
    assert.throws(
      () => readConfig({ ...VALID_ENVIRONMENT, ...overrides }),
      new RegExp(`${expectedVariable}: `),
    );
  });
}

test('readConfig removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(readConfig(VALID_ENVIRONMENT).publicUrl, 'https://chairwell.test');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '../support/testBackend.js';

for (const { description, statement, expectedStatus } of [
  { description: 'is migrated', statement: 'SELECT', expectedStatus: 200 },
  {
    description: 'lacks the latest migration',
    statement: 'DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations)',
    expectedStatus: 503,
  },
  { description: 'was never migrated', statement: 'DROP TABLE migrations', expectedStatus: 503 },
]) {
  test(`GET /ready is ${expectedStatus} when the database ${description}`, async (context) => {
    const backend = await startTestBackend({ environment: { LOG_LEVEL: 'silent' } });
    context.after(() => backend.stop());
    await backend.pool.query(statement);

    const response = await backend.api.get('/ready');

    assert.equal(response.status, expectedStatus);
  });
}

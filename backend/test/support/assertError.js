import assert from 'node:assert/strict';

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.status, response.body.error?.code], [expectedStatus, expectedCode]);
}

import { after } from 'node:test';
import { startTestBackend } from './testBackend.js';

/** Starts a test backend that stops after the calling test file. */
export async function setUpBackend(options) {
  const backend = await startTestBackend(options);
  after(() => backend.stop());
  return backend;
}

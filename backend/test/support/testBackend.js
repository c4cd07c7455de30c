import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { readConfig } from '../../src/config/environment.js';
import { JOBS } from '../../src/jobs/index.js';
import { startBackend } from '../../src/startBackend.js';
import { createTestDatabase } from './testDatabase.js';
import { startTestInbox } from './testInbox.js';

export const TEST_ENVIRONMENT = {
  MAIL_FROM: 'Chairwell <no-reply@chairwell.test>',
  SUPPORT_EMAIL: 'support@chairwell.test',
  AUTH_SECRET: 'test-secret-of-at-least-32-characters',
  PUBLIC_URL: 'https://chairwell.test',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
  // Tests call `runJob`, so that no schedule changes their data.
  JOB_CONCURRENCY: '0',
};

/** Starts the real backend with its own database, SMTP inbox and media directory. */
export async function startTestBackend({ environment, template } = {}) {
  const database = await createTestDatabase(template);
  const inbox = await startTestInbox();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'chairwell-media-'));
  const { port, dependencies, stop } = await startBackend(
    readConfig({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    }),
  );
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    dependencies,
    inbox,
    mediaDirectory,
    pool: dependencies.pool,
    api: supertest(url),
    runJob: (jobName) => JOBS.find((job) => job.name === jobName).run(dependencies),
    async stop() {
      await stop();
      await Promise.all([inbox.stop(), database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}

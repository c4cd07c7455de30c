import os from 'node:os';
import path from 'node:path';
import { readDatabaseUrl } from '@chairwell/backend/src/config/environment.js';
import { getLocalDatabaseUrl } from '@chairwell/backend/test/support/localServerUrl.js';

export const PORTS = { api: 4000, smtp: 1025, inbox: 1080, metro: 8081, preview: 8082 };

export const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../.data/media');

export function getDatabaseUrl() {
  return readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL ?? getLocalDatabaseUrl('chairwell_dev') });
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

export function buildBackendEnvironment() {
  return {
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}?ignoreTLS=true`,
    MAIL_FROM: 'Chairwell <no-reply@chairwell.test>',
    SUPPORT_EMAIL: 'support@chairwell.test',
    AUTH_SECRET: 'development-secret-of-at-least-32-characters',
    PUBLIC_URL: `http://${getLanAddress()}:${PORTS.api}`,
    CORS_ORIGINS: `http://localhost:${PORTS.preview} http://127.0.0.1:${PORTS.preview}`,
    PORT: String(PORTS.api),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    MEDIA_DIRECTORY,
  };
}

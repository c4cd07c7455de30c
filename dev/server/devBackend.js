import { readConfig } from '@chairwell/backend/src/config/environment.js';
import { startBackend } from '@chairwell/backend/src/startBackend.js';
import { MailDev } from 'maildev';
import { seedMarketplace } from '../seed/seedMarketplace.js';
import { prepareDatabase } from './database.js';
import { buildBackendEnvironment, PORTS } from './settings.js';

/** Prepares the database, starts the inbox and the backend, and seeds an empty database. Returns `{ stop }`. */
export async function startDevBackend() {
  const config = readConfig(buildBackendEnvironment());
  await prepareDatabase(config.databaseUrl);

  const inbox = new MailDev({
    smtp: PORTS.smtp,
    ip: '127.0.0.1',
    web: PORTS.inbox,
    webIp: '127.0.0.1',
    silent: true,
  });
  await inbox.start();
  const backend = await startBackend(config);

  const { pool } = backend.dependencies;
  const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
  if (rowCount === 0) {
    console.log('Seeding the database (if interrupted, run "npm run dev:reset")...');
    await seedMarketplace({ url: `http://127.0.0.1:${backend.port}`, pool });
  }

  return {
    async stop() {
      await backend.stop();
      await inbox.stop();
    },
  };
}

import pg from 'pg';
import { createLogger } from '../../src/config/logger.js';
import { createPool } from '../../src/config/pool.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { TEST_ENVIRONMENT } from '../support/testBackend.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestInbox } from '../support/testInbox.js';
import { createMediaVolume } from './mediaVolume.js';

async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}

/** Starts two server processes that reach one disposable database and one SMTP server through TCP proxies. */
export async function startCluster() {
  const database = await createTestDatabase();
  const inbox = await startTestInbox();
  const databaseProxy = await startDatabaseProxy(database.url);
  const smtpProxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(inbox.url).port) });
  const mediaVolume = await createMediaVolume();

  const environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
    MEDIA_DIRECTORY: mediaVolume.directory,
    JOB_CONCURRENCY: '3',
  };
  const servers = [];

  async function addServer() {
    const server = await startServerProcess({ environment });
    servers.push(server);
    return server;
  }

  await Promise.all([addServer(), addServer()]);
  const pool = createPool({ databaseUrl: database.url }, createLogger({ logLevel: 'silent' }));

  return {
    url: servers[1].url,
    pool,
    inbox,
    servers,
    addServer,
    databaseProxy,
    smtpProxy,
    mediaVolume,
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([pool.end(), databaseProxy.stop(), smtpProxy.stop()]);
      await Promise.all([inbox.stop(), database.drop(), mediaVolume.remove()]);
    },
  };
}

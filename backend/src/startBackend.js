import { once } from 'node:events';
import { buildExpressApp } from './app.js';
import { createHttpServer } from './config/httpServer.js';
import { createLogger } from './config/logger.js';
import { createMailer } from './config/mailer.js';
import { createMediaStorage } from './config/mediaStorage.js';
import { createPool } from './config/pool.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createEventPublisher } from './realtime/eventPublisher.js';
import { createSocketServer, registerSocketHandlers } from './realtime/socketServer.js';

const DRAIN_TIMEOUT_MS = 15_000;
const QUERY_TIMEOUT_MS = 30_000;

/** Starts the HTTP server, the socket server and the job runner. Returns `{ port, dependencies, stop }`. */
export async function startBackend(config) {
  const logger = createLogger(config);
  const pool = createPool({ ...config, queryTimeoutMs: QUERY_TIMEOUT_MS }, logger);
  const socketServer = createSocketServer({ pool, logger });
  const dependencies = {
    config,
    logger,
    pool,
    mailer: createMailer(config),
    mediaStorage: await createMediaStorage(config),
    eventPublisher: createEventPublisher(socketServer),
  };

  const jobRunner = config.jobConcurrency > 0 ? await startJobRunner(dependencies) : null;

  const httpServer = createHttpServer(buildExpressApp(dependencies));
  registerSocketHandlers(dependencies, socketServer);
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');
  const { port } = httpServer.address();
  logger.info({ host: config.host, port }, 'server listening');

  async function stopBackend() {
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    // This also closes `httpServer`, and resolves once the requests in progress have finished.
    await socketServer.close();
    clearTimeout(drainTimer);
    await jobRunner?.stop();
    await pool.end();
  }

  return { port, dependencies, stop: stopBackend };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { handleError, handleUnknownRoute } from '@chairwell/backend/src/middleware/errorMiddleware.js';
import express from 'express';
import { createFailureScript } from './failureScript.js';
import { createMemoryStore } from './memoryStore.js';
import { addApplicationRoutes } from './routes/applicationRoutes.js';
import { addAuthRoutes } from './routes/authRoutes.js';
import { addBusinessRoutes } from './routes/businessRoutes.js';
import { addListingRoutes } from './routes/listingRoutes.js';
import { addModerationRoutes } from './routes/moderationRoutes.js';
import { addSearchRoutes } from './routes/searchRoutes.js';
import { addUserRoutes } from './routes/userRoutes.js';

// addAuthRoutes is first, because it makes every later route require a session.
const ROUTE_GROUPS = [
  addAuthRoutes,
  addUserRoutes,
  addBusinessRoutes,
  addSearchRoutes,
  addListingRoutes,
  addApplicationRoutes,
  addModerationRoutes,
];

function assignRequestId(request, response, next) {
  request.id = randomUUID();
  next();
}

/** Starts an in-memory fake of the REST API on loopback. docs/fake-api.md lists what it omits. */
export async function startFakeApi() {
  const store = createMemoryStore();
  const { failNextRequest, applyScriptedFailure } = createFailureScript();
  const app = express().use(assignRequestId, express.json(), applyScriptedFailure);
  ROUTE_GROUPS.forEach((addRoutes) => addRoutes(app, store));
  const server = app.use(handleUnknownRoute, handleError).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    inbox: { getLatestCode: (email) => store.signInCodesByEmail.get(email).code },
    failNextRequest,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

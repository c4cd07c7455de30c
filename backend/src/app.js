import { MAX_JSON_BYTES } from '@chairwell/common/limits.js';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './middleware/errorMiddleware.js';
import { createRequestLogger } from './middleware/loggingMiddleware.js';
import { ROUTERS } from './routes/index.js';

export function buildExpressApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  Object.assign(app.locals, dependencies);
  app.set('trust proxy', config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Retry-After'] }));
  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(ROUTERS);
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}

/** Keeps account data out of the phone's HTTP cache. A cacheable response overrides the header. */
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

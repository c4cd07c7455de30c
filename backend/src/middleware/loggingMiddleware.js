import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    // Headers and query strings are omitted, because they carry tokens and coordinates.
    serializers: {
      req: ({ id, method, url }) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
    },
  });
}

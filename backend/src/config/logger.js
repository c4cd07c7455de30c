import pino from 'pino';

export function createLogger(config) {
  return pino({
    level: config.logLevel,
    // PostgreSQL and SMTP errors carry row values and recipients in these properties.
    redact: ['err.detail', 'err.where', 'err.rejected', 'err.rejectedErrors'],
  });
}

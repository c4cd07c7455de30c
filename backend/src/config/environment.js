import * as z from 'zod';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  SUPPORT_EMAIL: z.email(),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z.string().default(''),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(12),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(3),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const DISK_VARIABLES = { MEDIA_DIRECTORY: z.string().min(1) };

const S3_VARIABLES = {
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
};

const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$/;

// The deletion page at PUBLIC_URL receives sign-in codes.
const PRODUCTION_VARIABLES = {
  PUBLIC_URL: z
    .url()
    .refine(
      (url) => url.startsWith('https://') || LOOPBACK_URL_PATTERN.test(url),
      'must be an https:// URL in production',
    ),
};

function getS3Config(variables) {
  return {
    bucket: variables.S3_BUCKET,
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  };
}

function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path: [name], message }) => `  ${name}: ${environment[name] === undefined ? 'is not set' : message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Returns the server configuration, or throws one error that lists every invalid variable. */
export function readConfig(environment) {
  const schema = serverEnvironmentSchema.extend({
    ...(environment.S3_BUCKET ? S3_VARIABLES : DISK_VARIABLES),
    ...(environment.NODE_ENV === 'production' && PRODUCTION_VARIABLES),
  });
  const variables = parseEnvironment(schema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    authSecret: variables.AUTH_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    mediaDirectory: variables.MEDIA_DIRECTORY,
    s3: variables.S3_BUCKET ? getS3Config(variables) : null,
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    corsOrigins: variables.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    jobConcurrency: variables.JOB_CONCURRENCY,
    logLevel: variables.LOG_LEVEL,
  };
}

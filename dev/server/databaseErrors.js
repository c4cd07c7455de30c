const UNREACHABLE_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'ETIMEDOUT',
];
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/chairwell_dev';

/** Returns one sentence with the fix for a failed connection or CREATE DATABASE. */
export function describeDatabaseError(error, { user, host, port }) {
  if (UNREACHABLE_ERROR_CODES.includes(error.code) || error.message.includes('timeout')) {
    return `PostgreSQL is not reachable at ${host}:${port}; start it, or name another server with ${EXAMPLE}`;
  }
  // Without a password, pg fails on the client side, with no `code`.
  if (error.code === '28P01' || error.message.startsWith('SASL')) {
    return `PostgreSQL rejected the password of role "${user}"; pass the correct one with ${EXAMPLE}`;
  }
  if (error.code === '28000') {
    return `PostgreSQL does not accept role "${user}"; create it with "sudo -u postgres createuser --createdb ${user}", or name another with ${EXAMPLE}`;
  }
  if (error.code === '42501') {
    return `Role "${user}" may not create databases; run "ALTER ROLE ${user} CREATEDB" as a superuser, or name another with ${EXAMPLE}`;
  }
  return error.message;
}

import { existsSync } from 'node:fs';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns the URL of the local PostgreSQL. Like psql it prefers the Unix socket, which needs no password. */
export function getLocalDatabaseUrl(databaseName) {
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  return `postgres://localhost/${databaseName}${socketDirectory ? `?host=${socketDirectory}` : ''}`;
}

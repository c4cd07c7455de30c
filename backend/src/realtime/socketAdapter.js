import { createAdapter } from '@socket.io/postgres-adapter';

/** Returns the Socket.IO adapter that relays events between server processes through LISTEN and NOTIFY. */
export function createSocketAdapter({ pool, logger }) {
  // Version 0.5 never releases a lost LISTEN connection, so each outage would take one pool slot permanently.
  // Pass `pool` itself once the adapter does.
  async function connectListener() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    return client;
  }

  return createAdapter(
    { connect: connectListener, query: pool.query.bind(pool) },
    { errorHandler: (error) => logger.warn(error, 'socket adapter error') },
  );
}

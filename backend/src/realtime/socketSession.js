import { authenticateToken } from '../services/sessionService.js';
import { convertToApiError } from '../utils/convertToApiError.js';

const SESSION_CHECK_INTERVAL_MS = 60_000;

export function authenticateSocket(dependencies, socket) {
  return authenticateToken(dependencies, socket.handshake.auth.token);
}

export async function authenticateHandshake(dependencies, socket, next) {
  try {
    socket.data.user = await authenticateSocket(dependencies, socket);
    next();
  } catch (error) {
    const { code, message } = convertToApiError(error);
    // Socket.IO sends a handshake error's `message` and `data` to the client.
    next(Object.assign(new Error(message), { data: { code } }));
  }
}

/** Bounds how long a revoked session keeps receiving events when its disconnect event was lost. */
export function startSessionCheck(dependencies, socket) {
  async function checkSession() {
    try {
      await authenticateSocket(dependencies, socket);
    } catch (error) {
      // Any other error is a database outage, which must not disconnect anyone.
      if (error.code === 'invalid_session') {
        socket.disconnect(true);
      }
    }
  }

  const checkTimer = setInterval(checkSession, SESSION_CHECK_INTERVAL_MS);
  socket.on('disconnect', () => clearInterval(checkTimer));
}

import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { emitMessage } from '../support/chatSocket.js';
import { connectSocket } from '../support/testSocket.js';

const RETRY_DELAY_MS = 200;
const MAX_ATTEMPT_COUNT = 100;

/**
 * Returns a client for `account` that, like the app behind a load balancer, repeats a write on the next server
 * after a connection error or a 503. Any other error status fails the test. `onRetry` observes each failure.
 */
export function createRetryingClient({ servers, account, serverIndex, onRetry }) {
  let socket = null;

  async function retryOperation(operation) {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await operation(servers[serverIndex % servers.length].url);
      } catch (error) {
        const isTransient = error.status === undefined || error.status === 503;
        if (!isTransient || error.data?.code === 'invalid_session' || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
        onRetry();
        serverIndex++;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  /** Returns the response body of `buildRequest(api)`. */
  function sendRequest(buildRequest) {
    return retryOperation(async (url) => {
      const response = await buildRequest(supertest.agent(url).auth(account.token, { type: 'bearer' }));
      if (!response.ok) {
        throw response.error;
      }
      return response.body;
    });
  }

  function sendMessage(payload) {
    return retryOperation(async (url) => {
      if (!socket?.connected) {
        socket = await connectSocket({ backend: { url }, token: account.token });
      }
      return emitMessage(socket, payload);
    });
  }

  return { account, sendRequest, sendMessage, close: () => socket?.disconnect() };
}

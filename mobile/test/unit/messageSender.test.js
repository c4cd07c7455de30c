import { createMessageSender } from '../../src/services/messageSender';
import { createMessageQueueStore } from '../../src/stores/chatStores';

/** Queues `clientIds` on a socket that never replies, and returns its client after one timeout and backoff. */
async function sendWithoutAcknowledgement(clientIds) {
  jest.useFakeTimers();
  const socketClient = {
    isConnected: () => true,
    addListener: () => () => {},
    emitEvent: jest.fn(),
    replaceConnection: jest.fn(),
  };
  const queueStore = createMessageQueueStore();
  queueStore.setState({ messages: clientIds.map((clientId) => ({ clientId })) });
  createMessageSender({ socketClient, queueStore }).resumeSending();
  await jest.advanceTimersByTimeAsync(10_000);
  return socketClient;
}

test('an unacknowledged message is repeated before the next is sent', async () => {
  const { emitEvent } = await sendWithoutAcknowledgement(['first', 'second']);

  expect(emitEvent.mock.calls.map(([, payload]) => payload.clientId)).toEqual(['first', 'first']);
});

test('an acknowledgement timeout replaces the connection', async () => {
  const { replaceConnection } = await sendWithoutAcknowledgement(['first']);

  expect(replaceConnection).toHaveBeenCalledTimes(1);
});

import { emitMessage } from '../../src/services/messageTransport';

jest.useFakeTimers();

test('an acknowledgement timeout replaces the connection', async () => {
  const socketClient = { addListener: () => jest.fn(), emitEvent: jest.fn(), replaceConnection: jest.fn() };
  const acknowledgement = emitMessage(socketClient, { clientId: 'message-1' }, new AbortController().signal);

  jest.runOnlyPendingTimers();

  await expect(acknowledgement).rejects.toMatchObject({ code: 'unreachable' });
  expect(socketClient.replaceConnection).toHaveBeenCalledTimes(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { backend, factories, setUpBackend } from '../support/backend';
import { composeMessage, listStoredBodies, openConversation } from '../support/chat';
import { startFakeSocketServer } from '../support/fakeSocketServer';
import { fillField, pressButton } from '../support/interactions';
import { startNetworkProxy } from '../support/networkProxy';
import { restartApp } from '../support/renderApp';

setUpBackend();

let professional;
let owner;
let conversation;
let services;

beforeEach(async () => {
  ({ professional, owner, conversation } = await factories.createInquiry(backend));
});

/** Resolves after the catch-up that follows connecting, so that a later change needs a new trigger. */
async function openSettledConversation(apiUrl) {
  services = await openConversation(professional, conversation, { apiUrl });
  await waitFor(() => expect(services.socketClient.isConnected()).toBe(true));
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
}

describe('over a connection that drops', () => {
  let network;

  beforeEach(async () => {
    network = await startNetworkProxy(backend.url);
    await openSettledConversation(network.url);
  });
  afterEach(() => network.stop());

  describe('acceptance check 9: a message sent offline', () => {
    beforeEach(async () => {
      network.disconnect();
      await composeMessage('Can I visit on Friday?');
    });

    test('shows as pending', async () => {
      expect(await screen.findByText('Pending')).toBeOnTheScreen();
    });

    test('shows as sent after reconnecting, with exactly one copy', async () => {
      network.reconnect();

      await screen.findByText('Sent');
      expect(screen.getAllByText('Can I visit on Friday?')).toHaveLength(1);
      expect(await listStoredBodies(owner, conversation)).toEqual(['Can I visit on Friday?']);
    });
  });

  test('messages that are queued before a restart are sent in order', async () => {
    network.disconnect();
    await composeMessage('First');
    await composeMessage('Second');
    await restartApp();

    network.reconnect();

    await waitFor(async () =>
      expect(await listStoredBodies(owner, conversation)).toEqual(['First', 'Second']),
    );
  });

  test('messages that arrived while disconnected appear after reconnecting', async () => {
    network.disconnect();
    await factories.sendNumberedMessages(owner, conversation, 2);

    network.reconnect();

    expect(await screen.findAllByText(/^Message \d$/)).toHaveLength(2);
  });

  test('a conversation is readable after a cold start without a network', async () => {
    await factories.sendMessage(owner, conversation, 'The door code is 1234');
    await waitFor(async () => expect(await AsyncStorage.getItem('chairwell.queries')).toContain('door code'));
    network.disconnect();

    await restartApp({ path: `/conversations/${conversation.id}` });

    expect(await screen.findByText('The door code is 1234')).toBeOnTheScreen();
  });

  test('a conversation shows the Offline banner after a cold start without a network', async () => {
    network.disconnect();

    await restartApp({ path: `/conversations/${conversation.id}` });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('a block fails a queued message', async () => {
    network.disconnect();
    await composeMessage('Hello?');
    await factories.createBlock(owner, professional);

    network.reconnect();

    await screen.findByText('No longer available');
    expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  });

  test('a failed message does not block the rest of the queue', async () => {
    const otherOwner = await factories.createOwner(backend);
    const otherConversation = await factories.createConversation(
      professional,
      await factories.createJobListing(otherOwner),
    );
    network.disconnect();
    await composeMessage('Hello?');
    services.chatService.enqueueMessage({ conversationId: otherConversation.id, body: 'Still hiring?' });
    await factories.createBlock(owner, professional);

    network.reconnect();

    await waitFor(async () =>
      expect(await listStoredBodies(otherOwner, otherConversation)).toEqual(['Still hiring?']),
    );
  });

  describe('a second account on the phone', () => {
    beforeEach(async () => {
      network.disconnect();
      await composeMessage('Queued by the first account');
      await fillField('Message', 'Draft of the first account');
      await services.sessionService.endSession();
      await screen.findByRole('button', { name: 'Sign in' });
      network.reconnect();
      await services.sessionService.startSession({
        token: owner.token,
        user: (await owner.api.get('/me')).body,
      });
      await screen.findByLabelText('Messages');
      router.push(`/conversations/${conversation.id}`);
    });

    test('does not see the draft of the first', async () => {
      expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
    });

    test('does not send the queued message of the first', async () => {
      await composeMessage('Sent by the second account');

      await screen.findByText('Sent');
      expect(await listStoredBodies(owner, conversation)).toEqual(['Sent by the second account']);
    });
  });
});

describe('against scripted socket events', () => {
  let socketServer;
  let intervalSpy;

  beforeEach(async () => {
    socketServer = await startFakeSocketServer(backend.url);
    intervalSpy = jest.spyOn(globalThis, 'setInterval');
    AppState.addEventListener.mockClear();
    await openSettledConversation(socketServer.url);
  });
  afterEach(() => {
    intervalSpy.mockRestore();
    return socketServer.stop();
  });

  /** Stores the app's next message on the real backend, and returns the acknowledgement without emitting it. */
  async function storeNextMessage() {
    const { body, clientId } = await socketServer.receiveMessage();
    return factories.sendMessage(professional, conversation, body, { clientId });
  }

  test('a message that is resent after a lost acknowledgement exists once', async () => {
    await composeMessage('Can I visit on Friday?');
    await storeNextMessage();

    socketServer.dropConnections();

    socketServer.replayEvents(['message.ack', await storeNextMessage()]);
    await waitFor(() => expect(services.chatService.queueStore.getState().messages).toEqual([]));
    expect(await screen.findAllByText('Can I visit on Friday?')).toHaveLength(1);
    expect(await listStoredBodies(owner, conversation)).toEqual(['Can I visit on Friday?']);
  });

  test('a failed message is sent after Try again', async () => {
    await composeMessage('Hello');
    const { clientId } = await socketServer.receiveMessage();
    socketServer.replayEvents(['error', { code: 'blocked', clientId }]);
    await screen.findByText(/^Not sent/);

    await pressButton('You: Hello');
    await pressButton('Try again');

    socketServer.replayEvents(['message.ack', await storeNextMessage()]);
    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  function rejectReconnection(code) {
    socketServer.rejectNextHandshake(code);
    socketServer.dropConnections();
  }

  test('a handshake that fails during a server outage is retried', async () => {
    const handleConnect = jest.fn();
    services.socketClient.addListener('connect', handleConnect);

    rejectReconnection('service_unavailable');

    await waitFor(() => expect(handleConnect).toHaveBeenCalled());
  });

  test('a handshake that fails with invalid_session signs out', async () => {
    rejectReconnection('invalid_session');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  async function replayLaterMessage() {
    await factories.sendMessage(owner, conversation, 'Later message');
    const messages = await factories.listMessages(owner, conversation);
    socketServer.replayEvents(['message.new', messages.at(-1)]);
  }

  function returnToForeground() {
    for (const appState of ['background', 'active']) {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
    }
  }

  function runMinuteTimers() {
    intervalSpy.mock.calls.filter(([, delayMs]) => delayMs === 60_000).forEach(([callback]) => callback());
  }

  test.each([
    ['a reconnect', () => socketServer.dropConnections()],
    ['a sequence gap', replayLaterMessage],
    ['a return to the foreground', returnToForeground],
    ['the catch-up timer', runMinuteTimers],
  ])('a message whose event was lost appears after %s', async (description, triggerCatchUp) => {
    await factories.sendMessage(owner, conversation, 'Missed message');

    await triggerCatchUp();

    expect(await screen.findByText('Missed message')).toBeOnTheScreen();
  });
});

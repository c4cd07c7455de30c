import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHttpClient } from '../../src/services/httpClient';
import { createSessionService } from '../../src/services/sessionService';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createSecureStorage } from '../support/adapters/secureStorage';

const SESSION = { token: 'maya-token', user: { id: 'maya' } };

function createSession(secureStorage = createSecureStorage()) {
  const sessionStore = createSessionStore();
  return { sessionStore, sessionService: createSessionService({ secureStorage, sessionStore }) };
}

describe('sessionService', () => {
  test.each(['startSession', 'endSession'])('%s clears the account data', async (methodName) => {
    const { sessionService } = createSession();
    const clear = jest.fn();
    sessionService.registerAccountData({ clear });

    await sessionService[methodName](SESSION);

    expect(clear).toHaveBeenCalledTimes(1);
  });

  test('a token that outlived an uninstall is not restored', async () => {
    const secureStorage = createSecureStorage();
    await createSession(secureStorage).sessionService.startSession(SESSION);
    await AsyncStorage.clear();
    const { sessionService, sessionStore } = createSession(secureStorage);

    await sessionService.restoreSession();

    expect(sessionStore.getState()).toEqual({ isRestored: true, token: null, user: null });
  });

  test("updateUser ignores the previous account's user", async () => {
    const { sessionService, sessionStore } = createSession();
    await sessionService.startSession(SESSION);

    await sessionService.updateUser({ id: 'previous' });

    expect(sessionStore.getState().user).toEqual({ id: 'maya' });
  });
});

test.each([
  { requestToken: 'current', currentToken: 'current', expectedCallCount: 1 },
  { requestToken: 'previous', currentToken: 'current', expectedCallCount: 0 },
  { requestToken: null, currentToken: null, expectedCallCount: 0 },
])(
  'a 401 for the token $requestToken calls onUnauthorized $expectedCallCount times',
  async ({ requestToken, currentToken, expectedCallCount }) => {
    const getToken = jest.fn(() => requestToken);
    const onUnauthorized = jest.fn();
    const api = createHttpClient({ getToken, onUnauthorized });
    api.defaults.adapter = (config) => {
      getToken.mockReturnValue(currentToken);
      return Promise.reject({ config, response: { status: 401, headers: {} } });
    };

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  },
);

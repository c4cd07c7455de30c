import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '../../src/context/ServicesContext';
import { createServices } from '../../src/services/createServices';
import { backend } from './backend';
import { createTestAdapters } from './testAdapters';

let runningServices = null;

async function storeSession({ api, sessionService }, token) {
  const user = await api.get('/me', { headers: { Authorization: `Bearer ${token}` } });
  await sessionService.startSession({ token, user });
}

/** Launches the whole app at `path`, signed in as `account` if given. Returns its services. */
export async function renderApp({
  account,
  path = '/',
  apiUrl = backend.url,
  adapters = createTestAdapters(),
} = {}) {
  await cleanupAsync();
  const services = createServices({ adapters, apiUrl });
  if (account) {
    await storeSession(services, account.token);
  }

  function ServicesWrapper({ children }) {
    // renderRouter installs fake timers, under which real sockets never connect.
    jest.useRealTimers();
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  renderRouter(`${__dirname}/../../src/app`, { initialUrl: path, wrapper: ServicesWrapper });
  runningServices = services;
  await waitFor(() => expect(services.sessionStore.getState().isRestored).toBe(true));
  return services;
}

/** Closes the app and launches it again with only what it stored on the phone. */
export function restartApp({ path } = {}) {
  const { adapters, apiUrl } = runningServices;
  return renderApp({ adapters, apiUrl, path });
}

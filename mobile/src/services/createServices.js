import { createI18n } from '../i18n/createI18n';
import { createEarningsStore } from '../stores/earningsStore';
import { createSearchStore } from '../stores/searchStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createChatService } from './chatService';
import { startConnectivityMonitor } from './connectivity';
import { createHttpClient } from './httpClient';
import { startLiveUpdates } from './liveUpdates';
import { createMediaService } from './mediaService';
import { createNotificationService } from './notificationService';
import { createQueryCache } from './queryCache';
import { createSessionService } from './sessionService';
import { createSocketClient } from './socketClient';

/** Builds everything that lives outside React. `adapters` holds the modules that run only on a phone. */
export function createServices({ adapters, apiUrl }) {
  const settingsStore = createSettingsStore();
  const i18n = createI18n(settingsStore.getState().locale);
  settingsStore.subscribe(({ locale }) => i18n.changeLanguage(locale));

  const sessionStore = createSessionStore();
  const sessionService = createSessionService({ secureStorage: adapters.secureStorage, sessionStore });
  const onUnauthorized = sessionService.endSession;
  const api = createHttpClient({ apiUrl, getToken: () => sessionStore.getState().token, onUnauthorized });
  const socketClient = createSocketClient({ apiUrl, sessionStore, onUnauthorized });
  const { queryClient, startPersistence } = createQueryCache(sessionService);

  const coreServices = {
    adapters,
    api,
    apiUrl,
    i18n,
    queryClient,
    sessionService,
    sessionStore,
    settingsStore,
    socketClient,
  };
  const mediaService = createMediaService(coreServices);
  const chatService = createChatService({ ...coreServices, mediaService });
  const notificationService = createNotificationService(coreServices);

  /** Loads the stored settings, session and account data. */
  async function restoreState() {
    if (!sessionStore.getState().isRestored) {
      await settingsStore.persist.rehydrate();
      await sessionService.restoreSession();
    }
  }

  /** Starts the listeners and timers that run while views are mounted. Returns a function that stops them. */
  function startServices() {
    const stopFunctions = [
      startPersistence(),
      startConnectivityMonitor(coreServices),
      startLiveUpdates(coreServices),
      chatService.startService(),
      notificationService.startService(),
      socketClient.startConnection(),
    ];
    return () => stopFunctions.forEach((stopService) => stopService());
  }

  return {
    ...coreServices,
    chatService,
    notificationService,
    mediaService,
    earningsStore: sessionService.registerAccountStore(createEarningsStore()),
    searchStore: sessionService.registerAccountStore(createSearchStore()),
    restoreState,
    startServices,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'chairwell.token';
const USER_KEY = 'chairwell.user';

/** Stores the session, and clears everything that belongs to an account when the account changes. */
export function createSessionService({ secureStorage, sessionStore }) {
  const accountDataHandlers = [];

  /** `restore()` is awaited at launch, before the first screen. `clear()` runs when a session starts or ends. */
  function registerAccountData({ restore, clear }) {
    accountDataHandlers.push({ restore, clear });
  }

  /** Registers a store from `createPersistedStore` as account data, and returns it. */
  function registerAccountStore(store) {
    registerAccountData({
      restore: () => store.persist.rehydrate(),
      clear: () => store.setState(store.getInitialState(), true),
    });
    return store;
  }

  function clearAccountData() {
    return Promise.all(accountDataHandlers.map((handler) => handler.clear()));
  }

  async function restoreSession() {
    const [token, userJson] = await Promise.all([
      secureStorage.getItem(TOKEN_KEY),
      AsyncStorage.getItem(USER_KEY),
      ...accountDataHandlers.map((handler) => handler.restore?.()),
    ]);
    // The iOS keychain outlives an uninstall, so a token without a cached user is ignored.
    const session = token && userJson ? { token, user: JSON.parse(userJson) } : {};
    sessionStore.setState({ isRestored: true, ...session });
  }

  /** Continues signed out. What is stored is kept, so that the next launch can try to restore it again. */
  function skipRestore() {
    sessionStore.setState({ isRestored: true });
  }

  async function startSession({ token, user }) {
    // The app may have been killed before the previous sign-out finished clearing.
    await clearAccountData();
    await secureStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    sessionStore.setState({ token, user });
  }

  /** Ignores a `user` from a request that outlived its session. */
  async function updateUser(user) {
    if (user.id === sessionStore.getState().user?.id) {
      sessionStore.setState({ user });
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    }
  }

  async function endSession() {
    sessionStore.setState({ token: null, user: null });
    await Promise.all([AsyncStorage.removeItem(USER_KEY), secureStorage.removeItem(TOKEN_KEY)]);
    await clearAccountData();
  }

  return {
    registerAccountData,
    registerAccountStore,
    restoreSession,
    skipRestore,
    startSession,
    updateUser,
    endSession,
  };
}

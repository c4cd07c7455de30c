const listeners = new Set();
let networkState;

/** Changes what NetInfo reports. It does not interrupt connections. */
export function setNetworkConnected(isConnected) {
  networkState = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(networkState));
}

export const fakeNetInfo = {
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(networkState);
    return () => listeners.delete(listener);
  },
};

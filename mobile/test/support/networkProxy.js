import { startTcpProxy } from '@chairwell/backend/test/support/tcpProxy.js';
import { setNetworkConnected } from './fakeNetInfo';

/** Starts a proxy to `apiUrl`. `disconnect` cuts the app's connections and makes NetInfo report no network. */
export async function startNetworkProxy(apiUrl) {
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(apiUrl).port) });

  function setConnected(isConnected) {
    proxy.setAvailable(isConnected);
    setNetworkConnected(isConnected);
  }

  return {
    url: `http://127.0.0.1:${proxy.port}`,
    disconnect: () => setConnected(false),
    reconnect: () => setConnected(true),
    /** Cuts or restores the connections while NetInfo still reports a network. */
    setAvailable: proxy.setAvailable,
    stop: proxy.stop,
  };
}

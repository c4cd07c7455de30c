import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports network and foreground changes to the query cache and the socket. Returns a function that stops. */
export function startConnectivityMonitor({ apiUrl, socketClient }) {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null until they are known.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline && !onlineManager.isOnline()) {
      socketClient.reconnectNow();
    }
    onlineManager.setOnline(isOnline);
  });

  // On Android, JavaScript outlives the activity, so the state can change while nothing is subscribed.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      // iOS does not report a network change that happened in the background.
      NetInfo.refresh();
      socketClient.reconnectNow();
    }
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

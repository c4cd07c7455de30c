import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakeNetInfo').fakeNetInfo);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn();
  return { getLocales, useLocales: getLocales, getCalendars: () => [{ timeZone: 'America/Chicago' }] };
});

// Loading these libraries takes longer than running a unit test file.
if (/[\\/]test[\\/]screens[\\/]/.test(expect.getState().testPath)) {
  // The router's testing library mocks Reanimated, and that mock breaks react-native-sortables.
  require('expo-router/testing-library');
  jest.dontMock('react-native-reanimated');
  require('react-native-reanimated').setUpTests();
  // The mocked ScrollView has no native tag, without which Reanimated's useScrollOffset warns.
  require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
}

// With an empty cache, Babel transforms a route's modules while a query waits for its screen.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Responses from the real backend arrive at any time, so state updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('expo-localization').getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'US' }]);
  require('./fakeNetInfo').setNetworkConnected(true);
  await AsyncStorage.clear();
});

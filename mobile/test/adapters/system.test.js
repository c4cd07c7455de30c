import * as SecureStore from 'expo-secure-store';
import { Appearance, BackHandler, Platform, Share } from 'react-native';
import { secureStorage } from '../../src/adapters/secureStorage';
import { system } from '../../src/adapters/system';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('secureStorage keeps a value readable while the phone is locked', () => {
  secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme "%s" sets the native colour scheme to "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  system.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('shareLink passes the link in the property that the platform reads', () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue();
  const expectedContent = {
    ios: { message: 'Barber', url: 'https://chairwell.test' },
    android: { message: 'Barber\nhttps://chairwell.test' },
  };

  system.shareLink({ message: 'Barber', url: 'https://chairwell.test' });

  expect(shareSpy).toHaveBeenCalledWith(expectedContent[Platform.OS]);
});

test('a back listener consumes the press, so that the screen below stays open', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  system.addBackListener(listener);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isConsumed = handleBackPress();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

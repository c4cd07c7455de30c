import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localNotifications } from '../../src/adapters/localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const TARGET = { userId: 'user-1', path: '/conversations/1' };
const TAP_RESPONSE = { notification: { request: { content: { data: TARGET } } } };
const NOTIFICATION = {
  identifier: '/conversations/1',
  channelId: 'messages',
  title: 'Maya',
  body: 'Hi',
  target: TARGET,
};

beforeEach(() => jest.clearAllMocks());

test('a notification shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('channels are registered only on Android', async () => {
  await localNotifications.registerChannels([{ id: 'messages', name: 'Messages' }]);

  const expectedCalls = Platform.select({
    android: [['messages', { name: 'Messages', importance: 6 }]],
    ios: [],
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('a notification is scheduled immediately on its channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });

  await localNotifications.presentNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '/conversations/1',
    content: { title: 'Maya', body: 'Hi', data: TARGET, sound: true },
    trigger: { channelId: 'messages' },
  });
});

test('nothing is scheduled without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await localNotifications.presentNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap passes its target to the listener', () => {
  const listener = jest.fn();
  localNotifications.addTapListener(listener);
  const [[handleResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

  handleResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the tap that launched the app is delivered', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();

  localNotifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the tap that launched the app is cleared after its delivery', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  localNotifications.addTapListener(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

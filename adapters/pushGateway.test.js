import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { target_type: 'claim', target_id: 'claim-1' };
const NOTIFICATION = { request: { content: { data: DATA } } };
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is "%s"', async (reply, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);

  expect(await pushGateway.getPermission()).toBe(expected);
});

test('register returns the native device token', async () => {
  expect(await pushGateway.register()).toBe('device-token');
});

test('register returns null when permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await pushGateway.register()).toBeNull();
});

test('register does not request a permission that is already granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  expect(await pushGateway.register()).toBe('device-token');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('register creates the channel on Android only', async () => {
  await pushGateway.register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['default'] }));
});

test('a notification that arrives in the foreground is not a tap', () => {
  const listener = jest.fn();
  pushGateway.onMessage(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(listener.mock.calls).toEqual([[{ data: DATA, isTapped: false }]]);
});

test('the tap that launched the app is delivered, then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });

  pushGateway.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ data: DATA, isTapped: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a foreground notification shows a banner, with the sound that Android needs for one', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: Platform.select({ ios: false, android: true }),
  });
});

test('dismissAll also discards a tap that no listener has received', async () => {
  await pushGateway.dismissAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import '../../../i18n';
import { createPushService } from '../pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => {
  Object.values(Notifications).forEach((value) => value.mockReset?.());
});

test.each([
  ['iOS before the prompt', ['undetermined', false, true], 'undetermined'],
  ['Android 13 before the prompt', ['denied', false, true], 'undetermined'],
  ['a final refusal', ['denied', false, false], 'denied'],
  ['Android with notifications switched off', ['denied', true, true], 'denied'],
  ['a granted permission', ['granted', true, true], 'granted'],
])('the status of %s', async (_name, [status, granted, canAskAgain], expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  expect(await createPushService().getPermissionStatus()).toBe(expectedStatus);
});

describe('register', () => {
  beforeEach(() => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  });

  test('returns the token', async () => {
    expect(await createPushService().register()).toBe('device-token');
  });

  test('creates the Android channel before it prompts', async () => {
    await createPushService().register();
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('returns null after a refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await createPushService().register()).toBeNull();
  });

  test('returns null when the token request fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No network.'));
    expect(await createPushService().register()).toBeNull();
  });
});

test('schedule sets a date trigger on the reminder channel', async () => {
  const content = { title: 'Title', body: 'Body', data: { childId: 'hana' } };
  await createPushService().schedule({ id: 'reminder', at: 1_750_000_000_000, ...content });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { ...content, sound: true },
    trigger: { type: 'date', date: 1_750_000_000_000, channelId: 'reminders' },
  });
});

test('cancelAll cancels the scheduled notifications', async () => {
  await createPushService().cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('dismissAll removes the delivered notifications', async () => {
  await createPushService().dismissAll();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('openSettings opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await createPushService().openSettings();
  expect(openSettings).toHaveBeenCalled();
});

describe('subscribeToOpens', () => {
  test('reports and clears the notification that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ childId: 'hana' }));
    const onOpen = jest.fn();
    createPushService().subscribeToOpens(onOpen);
    expect(onOpen.mock.calls).toEqual([[{ childId: 'hana' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a later tap', () => {
    const onOpen = jest.fn();
    createPushService().subscribeToOpens(onOpen);
    const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    listener(createResponse({ childId: 'sora' }));
    expect(onOpen.mock.calls).toEqual([[{ childId: 'sora' }]]);
  });

  test('returns a function that removes the listener', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    createPushService().subscribeToOpens(jest.fn())();
    expect(remove).toHaveBeenCalled();
  });
});

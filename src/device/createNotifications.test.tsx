import { Linking, Platform } from 'react-native';

import { flushPromises, testOn } from '@/test/device/platformTests';
import { createNotifications } from './createNotifications';

const mockScheduled = new Map();
const mockChannelIds = new Set();
let mockPermission;

// Only the native modules are mocked, so the library's own validation and conversions run.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(identifier, content, trigger) {
    await Promise.resolve();
    mockScheduled.set(identifier, { content, trigger });
  },
  cancelScheduledNotificationAsync: async (identifier) => mockScheduled.delete(identifier),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async (channelId) => mockChannelIds.add(channelId),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: async () => mockPermission,
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const FUTURE_MS = Date.UTC(2100, 0, 1);

async function setNotifications(...deliveryTimesMs) {
  const notifications = createNotifications();
  for (const deliverAtMs of deliveryTimesMs) {
    notifications.setRestNotification(deliverAtMs && { deliverAtMs, title: 'Rest', body: 'Next' });
  }
  await flushPromises();
  return [...mockScheduled.values()];
}

beforeEach(() => mockScheduled.clear());
afterEach(() => jest.restoreAllMocks());

test('a later notification replaces the scheduled one', async () => {
  expect(await setNotifications(FUTURE_MS, FUTURE_MS + 15_000)).toMatchObject([
    { content: { title: 'Rest', sound: true }, trigger: { timestamp: FUTURE_MS + 15_000 } },
  ]);
});

test('null cancels a notification that is still being scheduled', async () => {
  expect(await setNotifications(FUTURE_MS, null)).toEqual([]);
});

test('the delivery time is rounded up to a whole second', async () => {
  const [{ trigger }] = await setNotifications(FUTURE_MS + 1);
  expect(trigger.timestamp).toBe(FUTURE_MS + 1000);
});

test('a delivery time in the past schedules nothing', async () => {
  expect(await setNotifications(1000)).toEqual([]);
});

testOn('android', 'the notification uses a channel that exists', async () => {
  const [{ trigger }] = await setNotifications(FUTURE_MS);
  expect([...mockChannelIds]).toEqual([trigger.channelId]);
});

test('hasPermission is false when notifications are switched off in the system', async () => {
  mockPermission = { status: 'denied', granted: true };
  expect(await createNotifications().hasPermission()).toBe(false);
});

test('requestPermission resolves to true when the lifter allows it', async () => {
  mockPermission = { status: 'granted', granted: true };
  expect(await createNotifications().requestPermission()).toBe(true);
});

testOn('android', 'Android 14 can open the exact alarm settings', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await createNotifications().openExactAlarmSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

testOn('android', 'Android 13 needs no exact alarm settings', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  expect(createNotifications().openExactAlarmSettings).toBeNull();
});

import {
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from '@/concurrency/createTaskQueue';
import { createErrorHandler } from '@/services/logger';
import type { Notifications, RestNotification } from '@/services/notifications';
import { deviceLogger } from './deviceLogger';

const NOTIFICATION_ID = 'rest-end';
const CHANNEL_ID = 'rest';
/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the lifter grants it in Settings. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rest timer',
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    showBadge: false,
  });
}

async function replaceNotification(notification: RestNotification | null): Promise<void> {
  await cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await dismissAllNotificationsAsync();
  if (!notification) return;
  await createChannel();
  const { deliverAtMs, title, body } = notification;
  // iOS truncates the date to a whole second, and rejects one that is not in the future.
  const date = Math.ceil(deliverAtMs / 1000) * 1000;
  if (date <= Date.now()) return;
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export function createNotifications(): Notifications {
  // A cancellation must not complete before the scheduling call that preceded it.
  const enqueueTask = createTaskQueue();
  // The handler runs only in the foreground, where a haptic ends the rest.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const isExactAlarmOptIn =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    // On Android, granted stays true when the lifter has switched the app's notifications off.
    hasPermission: async () => (await getPermissionsAsync()).status === 'granted',
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return response.status === 'granted';
    },
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: isExactAlarmOptIn
      ? () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)
      : null,
    setRestNotification(notification) {
      enqueueTask(() => replaceNotification(notification)).catch(
        createErrorHandler(deviceLogger, 'setRestNotification'),
      );
    },
  };
}

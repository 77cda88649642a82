import type { Notifications, RestNotification } from '@/services/notifications';

/** Records the rest notification and shows nothing. */
export class FakeNotifications implements Notifications {
  isGranted = false;
  /** The lifter's answer to the next prompt. */
  willGrant = true;
  requestCount = 0;
  systemSettingsOpenCount = 0;
  restNotification: RestNotification | null = null;
  openExactAlarmSettings: Notifications['openExactAlarmSettings'] = null;

  async hasPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.requestCount++;
    this.isGranted ||= this.willGrant;
    return this.isGranted;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount++;
  }

  setRestNotification(notification: RestNotification | null): void {
    this.restNotification = notification;
  }
}

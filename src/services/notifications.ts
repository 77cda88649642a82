export interface RestNotification {
  deliverAtMs: number;
  title: string;
  body: string;
}

/** One local notification, which the system shows only while the app is not in the foreground. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still may, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Is null unless the system delays notifications until the lifter allows exact alarms. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Replaces the scheduled or delivered notification. Null only removes it. Never throws. */
  setRestNotification(notification: RestNotification | null): void;
}

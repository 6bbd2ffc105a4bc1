export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationSettings {
  /** Android 13 and later also reports a refusal as 'undetermined'. */
  permission: NotificationPermission;
  /** False when the system may deliver a notification up to an hour late. */
  isExact: boolean;
  /** True on Android 12 and later, which restricts exact alarms and hibernates unused apps. */
  hasDeliveryRestrictions: boolean;
}

export interface LocalNotification {
  id: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
}

export interface Notifications {
  getSettings(): Promise<NotificationSettings>;
  /** Resolves when the system prompt closes, or at once when it does not appear. */
  requestPermission(): Promise<void>;
  /** Android also lists notifications whose alarms it has dropped. */
  getPendingIds(): Promise<string[]>;
  /**
   * Replaces a pending notification with the same id. Rejects when `timestamp`
   * is not in the future. `isExact` must equal the value from getSettings:
   * Android silently drops an exact alarm that it does not permit.
   */
  schedule(notification: LocalNotification, isExact: boolean): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  /** Removes delivered notifications from the notification tray. */
  dismissDelivered(): Promise<void>;
  /** Opens Android's "Alarms & reminders" page. Never rejects. */
  openExactAlarmSettings(): Promise<void>;
  /**
   * Reports each press once, including the latest one made before subscribing.
   * Supports one listener. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: (id: string) => void): () => void;
}

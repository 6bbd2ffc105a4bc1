import {
  buildAlertSchedule,
  type ScheduledAlert,
} from '@/domain/alertSchedule';
import type { Item } from '@/domain/model';
import type {
  Notifications,
  NotificationSettings,
} from '@/services/notifications';

const MAX_INEXACT_DELAY_MS = 3_600_000;

export interface AlertReconcilerOptions {
  notifications: Notifications;
  /** Returns null while the stored items are not loaded. */
  getItems: () => readonly Item[] | null;
  onSettingsRead: (settings: NotificationSettings) => void;
}

/**
 * Returns the function that makes the pending notifications equal to the alert
 * schedule. That function never rejects: the next call retries what failed.
 */
export function createAlertReconciler({
  notifications,
  getItems,
  onSettingsRead,
}: AlertReconcilerOptions): () => Promise<void> {
  // Empty on a cold start, so every alert is registered again: Android lists
  // alarms as pending after a force-stop or hibernation has dropped them.
  const fingerprintsById = new Map<string, string>();
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function registerAlert(
    alert: ScheduledAlert,
    isExact: boolean,
    isPending: boolean,
  ): Promise<void> {
    const { id, timestamp, title, body } = alert;
    const fingerprint = JSON.stringify([timestamp, title, body, isExact]);
    if (isPending && fingerprintsById.get(id) === fingerprint) {
      return;
    }
    fingerprintsById.delete(id);
    await notifications.schedule({ id, timestamp, title, body }, isExact);
    fingerprintsById.set(id, fingerprint);
  }

  async function applySchedule(): Promise<void> {
    const settings = await notifications.getSettings();
    onSettingsRead(settings);
    const items = getItems();
    if (items === null) {
      return;
    }

    const pendingIds = await notifications.getPendingIds();
    const now = Date.now();
    // An inexact alarm that is overdue can still fire, so it is not stale yet.
    const scheduleStart = settings.isExact ? now : now - MAX_INEXACT_DELAY_MS;
    const alerts =
      settings.permission === 'granted'
        ? buildAlertSchedule(items, new Date(scheduleStart))
        : [];

    // Cancelling first keeps the pending count within the platform limit.
    const staleIds = pendingIds.filter(
      id => !alerts.some(alert => alert.id === id),
    );
    if (staleIds.length > 0) {
      await notifications.cancelPending(staleIds);
    }
    for (const alert of alerts.filter(({ timestamp }) => timestamp > now)) {
      const isPending = pendingIds.includes(alert.id);
      await registerAlert(alert, settings.isExact, isPending).catch(
        console.warn,
      );
    }
    // Delivered alerts name items, so they must not outlive an erase.
    if (items.length === 0) {
      await notifications.dismissDelivered();
    }
  }

  // Runs are serial. Calls made before a queued run starts share that run.
  return function reconcileAlerts() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return applySchedule().catch(console.warn);
      });
    }
    return lastRun;
  };
}

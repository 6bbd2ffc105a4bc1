import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LocalNotification,
  Notifications,
  NotificationSettings,
} from '@/services/notifications';
import { createPressRelay } from '@/services/pressRelay';

/** Android's limit, the lower of the two platforms'. */
const PLATFORM_LIMIT = 50;

export interface PendingNotification extends LocalNotification {
  isExact: boolean;
}

export interface FakeNotificationsState extends NotificationSettings {
  /** The user's answer to the next permission prompt. */
  promptAnswer: NotificationSettings['permission'];
  isScheduleFailing: boolean;
  /** Oldest registration first. */
  pending: PendingNotification[];
  delivered: LocalNotification[];
  requestCount: number;
  scheduleCount: number;
  openExactAlarmSettingsCount: number;
}

export interface FakeNotifications extends Notifications {
  state: StoreApi<FakeNotificationsState>;
  /** Moves the pending notification `id` to the notification tray. */
  fire(id: string): void;
  /** Presses the notification `id`. Before the app mounts, this is a cold start. */
  press(id: string): void;
}

function excludeIds<Entry extends LocalNotification>(
  entries: Entry[],
  ids: string[],
): Entry[] {
  return entries.filter(entry => !ids.includes(entry.id));
}

/** Starts as an iPhone that allows notifications. */
export function createFakeNotifications(): FakeNotifications {
  const pressRelay = createPressRelay();
  const state = createStore<FakeNotificationsState>(() => ({
    permission: 'granted',
    isExact: true,
    hasDeliveryRestrictions: false,
    promptAnswer: 'granted',
    isScheduleFailing: false,
    pending: [],
    delivered: [],
    requestCount: 0,
    scheduleCount: 0,
    openExactAlarmSettingsCount: 0,
  }));

  return {
    state,
    async getSettings() {
      const { permission, isExact, hasDeliveryRestrictions } = state.getState();
      return { permission, isExact, hasDeliveryRestrictions };
    },
    async requestPermission() {
      state.setState(({ permission, promptAnswer, requestCount }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
        requestCount: requestCount + 1,
      }));
    },
    async getPendingIds() {
      return state.getState().pending.map(({ id }) => id);
    },
    async schedule({ id, timestamp, title, body }, isExact) {
      const current = state.getState();
      if (current.isScheduleFailing) {
        throw new Error(`Scheduling failed for notification ${id}`);
      }
      if (timestamp <= Date.now()) {
        throw new Error(`timestamp ${timestamp} must be in the future`);
      }
      const isDropped = isExact && !current.isExact;
      const added = isDropped ? [] : [{ id, timestamp, title, body, isExact }];
      state.setState({
        // Past the limit, a phone keeps the last added, not the soonest.
        pending: [...excludeIds(current.pending, [id]), ...added].slice(
          -PLATFORM_LIMIT,
        ),
        scheduleCount: current.scheduleCount + 1,
      });
    },
    async cancelPending(ids) {
      state.setState(({ pending }) => ({ pending: excludeIds(pending, ids) }));
    },
    async dismissDelivered() {
      state.setState({ delivered: [] });
    },
    async openExactAlarmSettings() {
      state.setState(({ openExactAlarmSettingsCount }) => ({
        openExactAlarmSettingsCount: openExactAlarmSettingsCount + 1,
      }));
    },
    subscribeToPress: pressRelay.subscribe,
    fire(id) {
      state.setState(({ pending, delivered }) => ({
        pending: excludeIds(pending, [id]),
        delivered: [
          ...excludeIds(delivered, [id]),
          ...pending.filter(entry => entry.id === id),
        ],
      }));
    },
    press(id) {
      state.setState(({ delivered }) => ({
        delivered: excludeIds(delivered, [id]),
      }));
      pressRelay.publish(id);
    },
  };
}

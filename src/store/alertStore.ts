import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasAlerts } from '@/domain/alertSchedule';
import type { NotificationSettings } from '@/services/notifications';

import { createAlertReconciler } from './alertReconciler';
import type { AppStore } from './appStore';
import { updateDeviceState } from './settingsActions';

export interface AlertState {
  /** Null until the first read. */
  settings: NotificationSettings | null;
  /** Stands in for the stored `hasRequestedNotifications` when its write fails. */
  hasRequestedPermission: boolean;
}

export interface AlertStore {
  state: StoreApi<AlertState>;
  /** Reconciles now, on foreground and on item changes, until the result is called. */
  start(): () => void;
}

export function createAlertStore(appStore: AppStore): AlertStore {
  const { notifications, lifecycle } = appStore.services;
  const state = createStore<AlertState>(() => ({
    settings: null,
    hasRequestedPermission: false,
  }));
  const reconcileAlerts = createAlertReconciler({
    notifications,
    getItems() {
      const { status, items } = appStore.getState();
      return status === 'ready' ? items : null;
    },
    onSettingsRead: settings => state.setState({ settings }),
  });
  // Android's prompt causes a foreground event, which must not prompt again.
  let hasStartedRequest = false;

  function shouldRequestPermission(): boolean {
    const { deviceState, items } = appStore.getState();
    return (
      state.getState().settings?.permission === 'undetermined' &&
      !hasStartedRequest &&
      !deviceState.hasRequestedNotifications &&
      lifecycle.isActive() &&
      items.some(hasAlerts)
    );
  }

  async function requestPermission(): Promise<void> {
    hasStartedRequest = true;
    await notifications.requestPermission();
    await reconcileAlerts();
    // Recorded after the answer, so that an interrupted prompt appears again.
    state.setState({ hasRequestedPermission: true });
    await updateDeviceState(appStore, { hasRequestedNotifications: true });
  }

  async function refreshAlerts(): Promise<void> {
    await reconcileAlerts();
    if (shouldRequestPermission()) {
      await requestPermission().catch(console.warn);
    }
  }

  function start(): () => void {
    const unsubscribeFromItems = appStore.subscribe((current, previous) => {
      if (
        current.items !== previous.items ||
        current.status !== previous.status
      ) {
        void refreshAlerts();
      }
    });
    const unsubscribeFromActive = lifecycle.subscribeToActive(isActive => {
      if (isActive) {
        void refreshAlerts();
      }
    });
    void refreshAlerts();
    return () => {
      unsubscribeFromItems();
      unsubscribeFromActive();
    };
  }

  return { state, start };
}

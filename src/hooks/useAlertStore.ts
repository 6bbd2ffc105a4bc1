import { useStore } from 'zustand';

import { type AlertStore, createAlertStore } from '@/store/alertStore';
import type { AppStore } from '@/store/appStore';

import { useAppState, useAppStore } from './useAppStore';

const alertStores = new WeakMap<AppStore, AlertStore>();

/** Returns the one AlertStore of the current AppStore. */
export function useAlertStore(): AlertStore {
  const appStore = useAppStore();
  const alertStore = alertStores.get(appStore) ?? createAlertStore(appStore);
  alertStores.set(appStore, alertStore);
  return alertStore;
}

export interface AlertStatus {
  isGranted: boolean;
  /** False before the first prompt, when permission is neither granted nor denied. */
  isDenied: boolean;
  isExact: boolean;
  hasDeliveryRestrictions: boolean;
}

export function useAlertStatus(): AlertStatus {
  const { settings, hasRequestedPermission } = useStore(useAlertStore().state);
  const hasStoredRequest = useAppState(
    state => state.deviceState.hasRequestedNotifications,
  );
  const isRefused =
    settings?.permission === 'undetermined' &&
    (hasRequestedPermission || hasStoredRequest);
  return {
    isGranted: settings?.permission === 'granted',
    isDenied: settings?.permission === 'denied' || isRefused,
    isExact: settings?.isExact ?? true,
    hasDeliveryRestrictions: settings?.hasDeliveryRestrictions ?? false,
  };
}

import { useEffect, useRef } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { hasAlerts } from '@/domain/alertSchedule';
import { useAlertStatus } from '@/hooks/useAlertStore';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { updateDeviceState } from '@/store/settingsActions';

import { DeliveryOfferSheet } from '../components/DeliveryOfferSheet';
import { useTopRouteName } from './useNavigationContainer';

/**
 * Offers Android's delivery settings once, after alerts are allowed. It waits
 * for a tab screen, so that it never interrupts a scan, an editor or SOS.
 */
export function useDeliveryOffer(): void {
  const store = useAppStore();
  const overlays = useOverlays();
  const { isGranted, hasDeliveryRestrictions } = useAlertStatus();
  const isRelevant = isGranted && hasDeliveryRestrictions;
  const isDue = useAppState(
    ({ deviceState, items }) =>
      isRelevant &&
      !deviceState.hasOfferedAlertSettings &&
      items.some(hasAlerts),
  );
  const isOnTabScreen = useTopRouteName() === 'Tabs';
  // Prevents a repeat when hasOfferedAlertSettings cannot be written.
  const hasOffered = useRef(false);

  useEffect(() => {
    if (!isDue || !isOnTabScreen || hasOffered.current) {
      return;
    }
    hasOffered.current = true;
    void overlays.open(close => (
      <DeliveryOfferSheet onClose={() => close(null)} />
    ));
    updateDeviceState(store, { hasOfferedAlertSettings: true }).catch(
      console.warn,
    );
  }, [isDue, isOnTabScreen, overlays, store]);
}

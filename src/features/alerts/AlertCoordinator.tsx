import { useEffect } from 'react';

import { useAlertStore } from '@/hooks/useAlertStore';

import { useAlertPressRouting } from './hooks/useAlertPressRouting';
import { useDeliveryOffer } from './hooks/useDeliveryOffer';

/** Runs the expiry alerts. Mount it once, inside the NavigationContainer. */
export function AlertCoordinator() {
  const alertStore = useAlertStore();
  useEffect(() => alertStore.start(), [alertStore]);
  useAlertPressRouting();
  useDeliveryOffer();
  return null;
}

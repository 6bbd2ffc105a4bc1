import { useEffect } from 'react';

import { PositionCard } from '@/components/position/PositionCard';
import { useServices } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useHasRequestedLocation } from '@/hooks/usePosition';

/** Unlike the same card on SOS, it asks again when a one-time grant has expired. */
export function StatusCard() {
  const { location } = useServices();
  const hasRequestedLocation = useHasRequestedLocation();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (hasRequestedLocation && isVisible) {
      location.renewPermission();
    }
  }, [hasRequestedLocation, isVisible, location]);

  return <PositionCard />;
}

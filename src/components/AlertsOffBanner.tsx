import { useAlertStatus } from '@/hooks/useAlertStore';
import { useServices } from '@/hooks/useAppStore';

import { Banner } from './Banner';

/** Renders nothing unless notification permission is denied. */
export function AlertsOffBanner() {
  const { linking } = useServices();
  const { isDenied } = useAlertStatus();
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      message="Expiry alerts are off. Badges still work."
      action={{ label: 'Turn on', onPress: linking.openSettings }}
    />
  );
}

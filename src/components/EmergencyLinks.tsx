import { useRootNavigation } from '@/hooks/useRootNavigation';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

/** Keeps SOS and Guides reachable from an error screen. */
export function EmergencyLinks() {
  const navigation = useRootNavigation();
  return (
    <ListSection title="These still work">
      <ListRow
        icon="flashlight-outline"
        title="SOS"
        subtitle="Signal with light and vibration"
        onPress={() => navigation.navigate('Sos')}
      />
      <ListRow
        icon="book-outline"
        title="Guides"
        subtitle="First aid and survival"
        onPress={() => navigation.navigate('GuideList')}
      />
    </ListSection>
  );
}

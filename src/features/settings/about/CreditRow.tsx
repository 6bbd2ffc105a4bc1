import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { useOverlays } from '@/components/overlay/useOverlays';

import type { Credit } from './credits';

function CreditSheet({ credit, onClose }: { credit: Credit; onClose(): void }) {
  return (
    <Sheet title={credit.title} onDismiss={onClose}>
      {credit.works.map(({ name, notice }) => (
        <View key={name} accessible>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {notice}
          </AppText>
        </View>
      ))}
      {credit.terms.map((paragraph, index) => (
        <AppText key={index} variant="caption">
          {paragraph}
        </AppText>
      ))}
      <Button variant="secondary" label="Close" onPress={onClose} />
    </Sheet>
  );
}

export function CreditRow({ credit }: { credit: Credit }) {
  const overlays = useOverlays();

  function openSheet(): void {
    void overlays.open(close => (
      <CreditSheet credit={credit} onClose={() => close(null)} />
    ));
  }

  return (
    <ListRow
      title={credit.title}
      subtitle={credit.summary}
      onPress={openSheet}
    />
  );
}

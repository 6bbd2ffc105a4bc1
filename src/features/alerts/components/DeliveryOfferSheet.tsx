import { AlertSettingsRows } from '@/components/AlertSettingsRows';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Sheet } from '@/components/overlay/Sheet';

export function DeliveryOfferSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Don’t miss an alert" onDismiss={onClose}>
      <AppText>
        Android can delay alerts, and stops them if you don’t open an app for a
        few months. Two settings prevent that.
      </AppText>
      <ListCard>
        <AlertSettingsRows />
      </ListCard>
      <AppText variant="caption" color="textMuted">
        You can find these later in Settings, under Alerts.
      </AppText>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

import { Button } from '@/components/Button';
import { EmergencyLinks } from '@/components/EmergencyLinks';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';

export function RenderErrorScreen({ onRetry }: { onRetry(): void }) {
  return (
    <ScrollScreen>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title="Something went wrong"
        message="Stockdays could not show that screen. Everything you saved is still here."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
      <EmergencyLinks />
    </ScrollScreen>
  );
}

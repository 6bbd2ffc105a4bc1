import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/overlay/Sheet';
import { FixAge } from '@/components/position/FixAge';
import { FixDetails } from '@/components/position/FixDetails';
import type { LocationFix } from '@/domain/model';
import { spacing } from '@/theme';

interface NoMapAppSheetProps {
  fix: LocationFix;
  isLive: boolean;
  coordinates: string;
  onClose(shouldCopy: boolean): void;
}

export function NoMapAppSheet({
  fix,
  isLive,
  coordinates,
  onClose,
}: NoMapAppSheetProps) {
  return (
    <Sheet title="No map app found" onDismiss={() => onClose(false)}>
      <AppText>
        Copy your coordinates into a message, or find them on a paper map.
      </AppText>
      <Card style={styles.card}>
        {!isLive && <FixAge fix={fix} now={Date.now()} />}
        <AppText
          selectable
          variant="monoLarge"
          color={isLive ? 'primary' : 'textMuted'}
        >
          {coordinates}
        </AppText>
        <FixDetails fix={fix} />
      </Card>
      <Button icon="copy-outline" label="Copy" onPress={() => onClose(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/AppText';
import { Dialog, type DialogContent } from '@/components/overlay/Dialog';
import { ProgressBar } from '@/components/ProgressBar';
import { useServices } from '@/hooks/useAppStore';
import type { TransferStep } from '@/store/progress';
import { colors, spacing } from '@/theme';

export interface Progress {
  step: TransferStep;
  percentage: number | undefined;
}

interface ProgressDialogProps extends DialogContent {
  progress: StoreApi<Progress>;
}

const STEP_LABELS: Record<TransferStep, string> = {
  opening: 'Opening the file',
  checking: 'Checking the data',
  unpacking: 'Unpacking photos',
  copyingPhotos: 'Copying photos',
  packing: 'Packing the zip',
  saving: 'Saving',
};

export function ProgressDialog({ progress, ...content }: ProgressDialogProps) {
  const { keepAwake } = useServices();
  const label = useStore(progress, state => STEP_LABELS[state.step]);
  const percentage = useStore(progress, state => state.percentage);

  // A locked phone suspends the app in the middle of the work.
  useEffect(() => keepAwake.acquire(), [keepAwake]);

  return (
    <Dialog {...content} message="Keep Stockdays open until this finishes.">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <View style={styles.status}>
          <AppText variant="label" style={styles.label}>
            {label}…
          </AppText>
          {percentage === undefined ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <AppText variant="label" color="primary">
              {percentage}%
            </AppText>
          )}
        </View>
        <ProgressBar fraction={(percentage ?? 0) / 100} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
  label: { flex: 1 },
});

import { createStore } from 'zustand';

import type { DialogContent } from '@/components/overlay/Dialog';
import type { Overlays } from '@/components/overlay/useOverlays';
import type { TransferListener } from '@/store/progress';

import { ProgressDialog, type Progress } from './ProgressDialog';

export interface ProgressOverlay {
  /** Opens the dialog if it is closed. The user cannot dismiss it. */
  report: TransferListener;
  close(): void;
}

export function createProgressOverlay(
  overlays: Overlays,
  content: DialogContent,
): ProgressOverlay {
  const progress = createStore<Progress>(() => ({
    step: 'opening',
    percentage: undefined,
  }));
  let closeDialog: ((result: null) => void) | null = null;

  return {
    report(step, fraction) {
      // Whole percentages limit the dialog to 100 renders a step.
      const percentage =
        fraction === undefined ? undefined : Math.floor(fraction * 100);
      progress.setState({ step, percentage });
      if (closeDialog === null) {
        void overlays.open(
          close => {
            closeDialog = close;
            return <ProgressDialog {...content} progress={progress} />;
          },
          { isDismissible: false },
        );
      }
    },
    close() {
      closeDialog?.(null);
      closeDialog = null;
    },
  };
}

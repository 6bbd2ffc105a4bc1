import { useRef, useState } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { useServices } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { ManualCodeDialog } from '../components/ManualCodeDialog';
import { createScanFilter } from '../scanFilter';
import { useBarcodeRouting } from './useBarcodeRouting';

export interface ScanHandlers {
  /** Takes the code of every camera frame. */
  handleFrame(barcode: string): void;
  handleTypedCode(barcode: string): void;
  openManualEntry(): void;
}

/** Handles one code at a time, whether it was scanned or typed. */
export function useScanHandlers(returnsToEditor: boolean): ScanHandlers {
  const { haptics } = useServices();
  const navigation = useRootNavigation();
  const overlays = useOverlays();
  const routeBarcode = useBarcodeRouting(returnsToEditor);
  const [scanFilter] = useState(createScanFilter);
  // A ref, because the next frame can arrive before the next render.
  const isBusy = useRef(false);

  async function runIfIdle(task: () => Promise<void>): Promise<void> {
    if (isBusy.current || !navigation.isFocused()) {
      return;
    }
    isBusy.current = true;
    try {
      await task();
    } finally {
      isBusy.current = false;
    }
  }

  async function acceptScan(barcode: string): Promise<void> {
    scanFilter.markHandled(barcode);
    haptics.playTap();
    await routeBarcode(barcode);
  }

  async function promptForCode(): Promise<void> {
    const barcode = await overlays.open<string>(close => (
      <ManualCodeDialog onClose={close} />
    ));
    if (barcode !== null) {
      await routeBarcode(barcode);
    }
  }

  return {
    handleFrame(barcode) {
      if (!scanFilter.trackRepeat(barcode)) {
        void runIfIdle(() => acceptScan(barcode));
      }
    },
    handleTypedCode: barcode => runIfIdle(() => routeBarcode(barcode)),
    openManualEntry: () => runIfIdle(promptForCode),
  };
}

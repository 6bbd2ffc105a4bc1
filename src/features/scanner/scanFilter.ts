/** Detection flickers, so a code counts as out of view only after this gap. */
const OUT_OF_VIEW_MS = 1500;

export interface ScanFilter {
  /** Starts ignoring `barcode`. */
  markHandled(barcode: string): void;
  /** Records a frame. Returns true while a handled `barcode` has stayed in view. */
  trackRepeat(barcode: string): boolean;
}

/** The camera reports a code in every frame; this turns those into one scan. */
export function createScanFilter(): ScanFilter {
  const lastSeenTimes = new Map<string, number>();
  return {
    markHandled(barcode) {
      lastSeenTimes.set(barcode, Date.now());
    },
    trackRepeat(barcode) {
      const lastSeenTime = lastSeenTimes.get(barcode) ?? -Infinity;
      const isRepeat = Date.now() - lastSeenTime < OUT_OF_VIEW_MS;
      if (isRepeat) {
        lastSeenTimes.set(barcode, Date.now());
      }
      return isRepeat;
    },
  };
}

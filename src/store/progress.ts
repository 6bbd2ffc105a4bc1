import type { ProgressListener } from '@/domain/batches';

export type TransferStep =
  'opening' | 'checking' | 'unpacking' | 'copyingPhotos' | 'packing' | 'saving';

/**
 * Follows an import or an export. `fraction` runs from 0 to 1 within `step`,
 * and is omitted when it is unknown.
 */
export type TransferListener = (step: TransferStep, fraction?: number) => void;

/** A timer costs a frame on a phone, so yielding after every batch would be slow. */
const TIME_SLICE_MS = 40;

/** Lets the screen render and handle touches. */
export function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Reports progress and yields once per time slice. */
export function createYieldingListener(
  onProgress: (fraction: number) => void,
): ProgressListener {
  let sliceStart = Date.now();
  return async fraction => {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress(fraction);
      await yieldToUi();
      sliceStart = Date.now();
    }
  };
}

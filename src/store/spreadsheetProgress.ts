import type { ProgressListener } from '@/domain/csv/types';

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

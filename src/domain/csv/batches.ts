import type { ProgressListener } from './types';

const BATCH_SIZE = 100;

/** Calls `visit` for each of `values`, and awaits `onProgress` before each batch. */
export async function visitInBatches<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let index = 0; index < values.length; index += BATCH_SIZE) {
    await onProgress?.(index / values.length);
    values.slice(index, index + BATCH_SIZE).forEach(visit);
  }
}

/** Returns a listener for one step that spans `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

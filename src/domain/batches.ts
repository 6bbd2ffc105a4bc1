/** Awaited between batches, so that the caller can yield to the UI. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 100;

/** Calls `visit` for each of `values`, and awaits `onProgress` before each batch. */
export async function visitInBatches<Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < values.length; start += BATCH_SIZE) {
    await onProgress?.(start / values.length);
    values
      .slice(start, start + BATCH_SIZE)
      .forEach((value, offset) => visit(value, start + offset));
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

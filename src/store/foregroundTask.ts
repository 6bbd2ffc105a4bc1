import type { Lifecycle } from '@/services/lifecycle';

/** Starts some work and returns the function that stops it. */
export type StartTask = () => () => void;

/**
 * Runs the task while the app is in the foreground. It stops inside the
 * lifecycle event, because Android runs no timer after that event.
 */
export function runInForeground(
  lifecycle: Lifecycle,
  startTask: StartTask,
): () => void {
  let stopTask: (() => void) | null = null;

  function setRunning(isRunning: boolean): void {
    if (isRunning) {
      stopTask ??= startTask();
    } else {
      stopTask?.();
      stopTask = null;
    }
  }

  const unsubscribe = lifecycle.subscribeToActive(setRunning);
  setRunning(lifecycle.isActive());
  return () => {
    unsubscribe();
    setRunning(false);
  };
}

/** Runs one instance of the task from the first start until the last stop. */
export function shareTask(startTask: StartTask): StartTask {
  let consumerCount = 0;
  let stopTask: (() => void) | null = null;

  return () => {
    consumerCount += 1;
    stopTask ??= startTask();
    return () => {
      consumerCount -= 1;
      if (consumerCount === 0) {
        stopTask?.();
        stopTask = null;
      }
    };
  };
}

export const CPR_BEATS_PER_MINUTE = 110;
const BEAT_INTERVAL_MS = 60_000 / CPR_BEATS_PER_MINUTE;

/**
 * Returns the delay from a beat played `elapsedMs` after the start to the next.
 * Beats lie on a fixed grid, so timer latency does not accumulate. Rounding to
 * the nearest beat keeps two beats at least half an interval apart, whether
 * the timer fired early or the thread stalled.
 */
export function getNextBeatDelayMs(elapsedMs: number): number {
  const nextBeatIndex = Math.round(elapsedMs / BEAT_INTERVAL_MS) + 1;
  return nextBeatIndex * BEAT_INTERVAL_MS - elapsedMs;
}

import type { LocationFix } from './model';

/** Three missed refreshes. An older fix is shown as the last known one. */
export const MAX_LIVE_AGE_MS = 15_000;
export const SEARCH_TIMEOUT_MS = 60_000;

/** Android reports 'notGranted' both before the first request and after a refusal. */
export type LocationPermission =
  'precise' | 'approximate' | 'notGranted' | 'denied';

export type PositionStatus =
  'notAsked' | 'denied' | 'switchedOff' | 'acquiring' | 'live' | 'searching';

/** Times are in epoch milliseconds. */
export interface PositionState {
  /** Null until the phone reports it. */
  permission: LocationPermission | null;
  isSwitchedOff: boolean;
  /** The newest fix, of any age. */
  fix: LocationFix | null;
  /** Null while location is stopped. */
  searchStartedAt: number | null;
  refreshedAt: number;
}

/** Negative when the clock was set back after the fix. */
export function getFixAgeMs(fix: LocationFix, now: number): number {
  return now - Date.parse(fix.timestamp);
}

export function isFixRecent(fix: LocationFix | null, now: number): boolean {
  return fix !== null && Math.abs(getFixAgeMs(fix, now)) <= MAX_LIVE_AGE_MS;
}

export function getPositionStatus(
  state: PositionState,
  hasRequestedPermission: boolean,
): PositionStatus {
  const { permission, fix, searchStartedAt, refreshedAt } = state;
  if (permission === 'denied') {
    return 'denied';
  }
  if (permission === 'notGranted') {
    return hasRequestedPermission ? 'denied' : 'notAsked';
  }
  if (permission === null && !hasRequestedPermission) {
    return 'notAsked';
  }
  if (state.isSwitchedOff) {
    return 'switchedOff';
  }
  if (searchStartedAt === null) {
    return 'acquiring';
  }
  if (isFixRecent(fix, refreshedAt)) {
    return 'live';
  }
  const fixAgeMs = fix ? Math.abs(getFixAgeMs(fix, refreshedAt)) : Infinity;
  const waitMs = Math.min(fixAgeMs, refreshedAt - searchStartedAt);
  return waitMs >= SEARCH_TIMEOUT_MS ? 'searching' : 'acquiring';
}

function isNumberWithin(value: unknown, limit: number): value is number {
  return typeof value === 'number' && Math.abs(value) <= limit;
}

/** Returns null unless `text` is the JSON of a complete, plausible fix. */
export function parseStoredFix(text: string): LocationFix | null {
  try {
    const { latitude, longitude, altitudeM, accuracyM, timestamp } = JSON.parse(
      text,
    ) as Record<string, unknown>;
    const isValid =
      isNumberWithin(latitude, 90) &&
      isNumberWithin(longitude, 180) &&
      (altitudeM === null || typeof altitudeM === 'number') &&
      typeof accuracyM === 'number' &&
      typeof timestamp === 'string' &&
      !Number.isNaN(Date.parse(timestamp));
    return isValid
      ? { latitude, longitude, altitudeM, accuracyM, timestamp }
      : null;
  } catch {
    return null;
  }
}

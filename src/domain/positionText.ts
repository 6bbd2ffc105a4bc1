import { formatCoordinates } from './coordinates';
import { formatCount, formatNumber } from './formatting';
import type { CoordinateFormat, LocationFix } from './model';
import { getFixAgeMs, MAX_LIVE_AGE_MS } from './position';

/** Beyond this radius, bare coordinates would send a rescuer to the wrong spot. */
const MAX_UNSTATED_ACCURACY_M = 100;

const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

export function formatFixTime(fix: LocationFix): string {
  return timeFormat.format(Date.parse(fix.timestamp));
}

/** `40 s ago`, `2 min ago`, `3 h 5 min ago`, `2 days ago`. */
export function formatFixAge(fix: LocationFix, now: number): string {
  const ageMs = getFixAgeMs(fix, now);
  if (ageMs < -MAX_LIVE_AGE_MS) {
    return 'at an unknown time';
  }
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) {
    return `${seconds} s ago`;
  }
  if (hours === 0) {
    return `${minutes} min ago`;
  }
  if (hours < 24) {
    return minutes % 60 === 0
      ? `${hours} h ago`
      : `${hours} h ${minutes % 60} min ago`;
  }
  return `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

export function formatAltitude({ altitudeM }: LocationFix): string {
  // Adding 0 turns the -0 that Math.round returns for -0.4 into 0.
  return altitudeM === null
    ? 'n/a'
    : `${formatNumber(Math.round(altitudeM) + 0)} m`;
}

function roundAccuracy({ accuracyM }: LocationFix): number {
  return Math.max(1, Math.round(accuracyM));
}

export function formatAccuracy(fix: LocationFix): string {
  return `± ${formatNumber(roundAccuracy(fix))} m`;
}

/** Uses UTC and no digit grouping, since the reader's locale is unknown. */
export function buildClipboardText(
  fix: LocationFix,
  format: CoordinateFormat,
  isLive: boolean,
): string {
  const coordinates = formatCoordinates(fix, format);
  const accuracy = `± ${roundAccuracy(fix)} m`;
  if (!isLive) {
    const time = fix.timestamp.slice(0, 16).replace('T', ' ');
    return `${coordinates} (last known ${time} UTC, ${accuracy})`;
  }
  return fix.accuracyM > MAX_UNSTATED_ACCURACY_M
    ? `${coordinates} (${accuracy})`
    : coordinates;
}

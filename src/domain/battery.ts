const LOW_BATTERY_PERCENT = 20;

export type ChargingState = 'charging' | 'full' | 'unplugged' | 'unknown';

export interface BatteryReading {
  /** A whole number from 0 to 100. */
  percent: number;
  chargingState: ChargingState;
}

export const CHARGING_STATE_LABELS: Record<ChargingState, string | null> = {
  charging: 'Charging',
  full: 'Fully charged',
  unplugged: 'Not charging',
  unknown: null,
};

/** `level` runs from 0 to 1. Phones report -1 when they do not know it. */
export function createBatteryReading(
  level: number | undefined,
  chargingState: ChargingState = 'unknown',
): BatteryReading | null {
  const isKnown = level !== undefined && level >= 0 && level <= 1;
  return isKnown ? { percent: Math.round(level * 100), chargingState } : null;
}

export function isBatteryLow(reading: BatteryReading | null): boolean {
  return reading !== null && reading.percent < LOW_BATTERY_PERCENT;
}

import { FORECAST_MONTH_COUNT } from '@/domain/forecastOutlook';
import { addMonthsToDate } from '@/domain/isoDate';
import type { IsoDate } from '@/domain/model';

const MONTHS_PER_TICK = 3;
const MAX_INTERVAL_COUNT = 4;
/** Keeps the target line below the top grid line. */
const TARGET_HEADROOM = 1.2;
/** The larger supply is clipped beyond this multiple of the target and the smaller supply. */
const MAX_RANGE_RATIO = 5;

export interface ValueAxis {
  maxDays: number;
  /** From `maxDays` down to 0. */
  ticks: number[];
  /** True when a supply exceeds `maxDays`, and is drawn at that value. */
  isClipped: boolean;
}

export function listTickDates(today: IsoDate): IsoDate[] {
  const tickCount = FORECAST_MONTH_COUNT / MONTHS_PER_TICK + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    addMonthsToDate(today, index * MONTHS_PER_TICK),
  );
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that is at least `minimum`. */
function roundUpToStep(minimum: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minimum)));
  const factor =
    [1, 2, 5].find(candidate => candidate * magnitude >= minimum) ?? 10;
  return factor * magnitude;
}

/** `foodDays` and `waterDays` are today's values, which no later value exceeds. */
export function buildValueAxis(
  foodDays: number,
  waterDays: number,
  targetDays: number,
): ValueAxis {
  const largerDays = Math.max(foodDays, waterDays);
  const clipDays =
    MAX_RANGE_RATIO * Math.max(Math.min(foodDays, waterDays), targetDays);
  const rangeDays = Math.max(
    Math.min(largerDays, clipDays),
    targetDays * TARGET_HEADROOM,
  );

  const step = roundUpToStep(rangeDays / MAX_INTERVAL_COUNT);
  const intervalCount = Math.ceil(rangeDays / step);
  const maxDays = intervalCount * step;
  const ticks = Array.from(
    { length: intervalCount + 1 },
    (_, index) => maxDays - index * step,
  );
  return { maxDays, ticks, isClipped: largerDays > maxDays };
}

import type { UnusedItem } from '@/domain/forecast';
import {
  FORECAST_MONTH_COUNT,
  findFirstDayBelowTarget,
  type Outlook,
  type SupplyOutlook,
} from '@/domain/forecastOutlook';
import type { Supply } from '@/domain/forecastStock';
import {
  formatCount,
  formatDate,
  formatDays,
  formatNumber,
} from '@/domain/formatting';
import { addDaysToDate, countDaysBetween } from '@/domain/isoDate';
import { CATEGORY_LABELS } from '@/domain/labels';
import type { IsoDate } from '@/domain/model';
import { ceilToTenth } from '@/domain/rounding';
import type { EntryText } from '@/domain/shoppingListText';
import { formatQuantity } from '@/domain/units';

import { listTickDates } from './chart/chartGeometry';

/** A sentence without its full stop. `date` follows `text`, in bold. */
export interface CrossingText {
  text: string;
  date?: string;
}

export function describeUsableDays(
  supply: Supply,
  { usableAmount, usableDays, unusedItems }: SupplyOutlook,
): EntryText {
  const title = `${CATEGORY_LABELS[supply]} lasts ${formatDays(usableDays)}`;
  if (usableAmount === 0) {
    return { title, subtitle: `No usable ${supply} in stock` };
  }
  return {
    title,
    subtitle:
      unusedItems.length === 0
        ? 'Nothing expires unused'
        : `${formatCount(unusedItems.length, 'item')} would expire unused`,
  };
}

export function describeUnusedItem({
  item,
  expiryDate,
  unusedQuantity,
}: UnusedItem): EntryText {
  const leftQuantity = Math.min(item.quantity, ceilToTenth(unusedQuantity));
  return {
    title: item.name,
    subtitle: `${formatNumber(leftQuantity, 6)} of ${formatQuantity(item.quantity, item.unit)} left on ${formatDate(expiryDate)}`,
  };
}

export function describeCrossing(
  supply: Supply,
  timeline: readonly number[],
  targetDays: number,
  today: IsoDate,
): CrossingText {
  const label = CATEGORY_LABELS[supply];
  const target = formatCount(targetDays, 'day');
  const dayIndex = findFirstDayBelowTarget(timeline, targetDays);
  if (dayIndex === null) {
    return {
      text: `${label} stays on target for the next ${FORECAST_MONTH_COUNT} months`,
    };
  }
  if (dayIndex === 0) {
    return { text: `${label} is already below ${target}` };
  }
  return {
    text: `${label} falls below ${target} on `,
    date: formatDate(addDaysToDate(today, dayIndex)),
  };
}

/** The chart's text equivalent: both values at each tick of the date axis. */
export function describeChart(
  outlook: Outlook,
  targetDays: number,
  today: IsoDate,
): string {
  const samples = listTickDates(today).map(date => {
    const dayIndex = countDaysBetween(today, date);
    const food = formatDays(outlook.food.timeline[dayIndex] ?? 0);
    const water = formatDays(outlook.water.timeline[dayIndex] ?? 0);
    return `${dayIndex === 0 ? 'Today' : formatDate(date)}: food ${food}, water ${water}.`;
  });
  return [
    `Chart of usable days, with a target of ${formatCount(targetDays, 'day')}.`,
    ...samples,
  ].join(' ');
}

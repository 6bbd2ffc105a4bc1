import { formatDaysUntil, formatNumber } from './formatting';
import type { DatedItem, IsoDate } from './model';

const MAX_LISTED_ITEM_COUNT = 4;

/** The items of one alert, sorted by `expiryDate`. */
export type AlertGroup = [DatedItem, ...DatedItem[]];

interface AlertText {
  title: string;
  body: string;
}

function formatTitle(items: AlertGroup, alertDate: IsoDate): string {
  const { name, expiryDate } = items[0];
  if (items.length === 1) {
    return `${name} expires ${formatDaysUntil(expiryDate, alertDate)}`;
  }
  const allExpireToday = items.every(item => item.expiryDate === alertDate);
  const otherCount = formatNumber(items.length - 1);
  return `${name} and ${otherCount} more expire ${allExpireToday ? 'today' : 'soon'}`;
}

function formatBody(items: AlertGroup, alertDate: IsoDate): string {
  if (items.length === 1) {
    const { storageLocation } = items[0];
    const advice = 'Use it or replace it.';
    return storageLocation === null
      ? advice
      : `${advice} Stored in: ${storageLocation}`;
  }
  const lines = items
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .map(
      item => `${item.name}: ${formatDaysUntil(item.expiryDate, alertDate)}`,
    );
  const unlistedCount = items.length - lines.length;
  if (unlistedCount > 0) {
    lines.push(`and ${formatNumber(unlistedCount)} more`);
  }
  return lines.join('\n');
}

export function describeAlert(
  items: AlertGroup,
  alertDate: IsoDate,
): AlertText {
  return {
    title: formatTitle(items, alertDate),
    body: formatBody(items, alertDate),
  };
}

/** The text of the last registered alert when later ones did not fit. */
export function describeRenewalAlert(
  items: AlertGroup,
  alertDate: IsoDate,
): AlertText {
  return {
    title: 'Open Stockdays to keep alerts coming',
    body: `${formatTitle(items, alertDate)}. This is the last alert until you open the app.`,
  };
}

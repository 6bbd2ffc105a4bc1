import {
  type AlertGroup,
  describeAlert,
  describeRenewalAlert,
} from './alertText';
import { fromDayNumber, toDayNumber, toIsoDate, toLocalDate } from './isoDate';
import type { DatedItem, IsoDate, Item } from './model';

/** iOS keeps 64 pending notifications and Android 50. */
const MAX_PENDING_ALERT_COUNT = 50;

const ALERT_HOUR = 9;
const ALERT_ID_PREFIX = 'expiry-';

export interface ScheduledAlert {
  id: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
  /** The announced items, earliest `expiryDate` first. */
  itemIds: string[];
}

type AlertFields = Pick<Item, 'expiryDate' | 'reminderDays' | 'quantity'>;

/** Returns true when `item` has an `expiryDate` and is not used up. */
export function hasAlerts<Fields extends AlertFields>(
  item: Fields,
): item is Fields & { expiryDate: IsoDate } {
  return item.expiryDate !== null && item.quantity > 0;
}

/** Returns the reminder day and the expiry day of `item` as day numbers. */
function getAlertDayNumbers(item: AlertFields): number[] {
  if (!hasAlerts(item)) {
    return [];
  }
  const expiryDayNumber = toDayNumber(item.expiryDate);
  return item.reminderDays === 0
    ? [expiryDayNumber]
    : [expiryDayNumber - item.reminderDays, expiryDayNumber];
}

function getAlertId(dayNumber: number): string {
  return ALERT_ID_PREFIX + fromDayNumber(dayNumber);
}

/** Sets the hour on local calendar fields, so daylight saving cannot shift it. */
function getAlertTimestamp(alertDate: IsoDate): number {
  return toLocalDate(alertDate).setHours(ALERT_HOUR);
}

/** Returns the ids of the alerts that announce `item`, past ones included. */
export function getNotificationIds(item: AlertFields): string[] {
  return getAlertDayNumbers(item).map(getAlertId);
}

function getFirstFutureDayNumber(now: Date): number {
  const today = toIsoDate(now);
  return (
    toDayNumber(today) + (getAlertTimestamp(today) > now.getTime() ? 0 : 1)
  );
}

function groupItemsByAlertDay(
  items: readonly Item[],
  firstDayNumber: number,
): Map<number, AlertGroup> {
  const itemsByDayNumber = new Map<number, AlertGroup>();
  for (const item of items.filter(hasAlerts)) {
    for (const dayNumber of getAlertDayNumbers(item)) {
      if (dayNumber < firstDayNumber) {
        continue;
      }
      const group = itemsByDayNumber.get(dayNumber);
      if (group === undefined) {
        itemsByDayNumber.set(dayNumber, [item]);
      } else {
        group.push(item);
      }
    }
  }
  return itemsByDayNumber;
}

function compareByExpiryDate(first: DatedItem, second: DatedItem): number {
  return toDayNumber(first.expiryDate) - toDayNumber(second.expiryDate);
}

/**
 * Returns one alert for each day after `now` that is the reminder day or the
 * expiry day of an item, soonest first. When the days exceed
 * MAX_PENDING_ALERT_COUNT, the last alert asks the user to open the app, which
 * registers the following ones.
 */
export function buildAlertSchedule(
  items: readonly Item[],
  now: Date,
): ScheduledAlert[] {
  const groups = groupItemsByAlertDay(items, getFirstFutureDayNumber(now));
  const isTruncated = groups.size > MAX_PENDING_ALERT_COUNT;

  return [...groups]
    .sort((first, second) => first[0] - second[0])
    .slice(0, MAX_PENDING_ALERT_COUNT)
    .map(([dayNumber, group], index) => {
      const alertDate = fromDayNumber(dayNumber);
      const isRenewal = isTruncated && index === MAX_PENDING_ALERT_COUNT - 1;
      const describe = isRenewal ? describeRenewalAlert : describeAlert;
      group.sort(compareByExpiryDate);
      return {
        id: getAlertId(dayNumber),
        timestamp: getAlertTimestamp(alertDate),
        ...describe(group, alertDate),
        itemIds: group.map(item => item.id),
      };
    });
}

/** Returns the items that the alert `alertId` announces. */
export function findItemsByAlertId(
  items: readonly Item[],
  alertId: string,
): Item[] {
  const dayNumber = toDayNumber(alertId.slice(ALERT_ID_PREFIX.length));
  return items.filter(item => getAlertDayNumbers(item).includes(dayNumber));
}

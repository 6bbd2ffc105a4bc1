import { countDaysBetween, toIsoDate } from './isoDate';
import type { DeviceState, IsoDate, IsoTimestamp } from './model';

const MIN_ITEM_COUNT = 10;
const REMINDER_INTERVAL_DAYS = 30;

function hasIntervalPassed(since: IsoTimestamp, today: IsoDate): boolean {
  const dayCount = countDaysBetween(toIsoDate(new Date(since)), today);
  return dayCount >= REMINDER_INTERVAL_DAYS;
}

/** A dismissal hides the reminder for one more interval. */
export function isBackupReminderDue(
  itemCount: number,
  device: Pick<
    DeviceState,
    'firstChangeSinceBackupAt' | 'backupReminderDismissedAt'
  >,
  today: IsoDate,
): boolean {
  const { firstChangeSinceBackupAt, backupReminderDismissedAt } = device;
  return (
    itemCount >= MIN_ITEM_COUNT &&
    firstChangeSinceBackupAt !== null &&
    hasIntervalPassed(firstChangeSinceBackupAt, today) &&
    (backupReminderDismissedAt === null ||
      hasIntervalPassed(backupReminderDismissedAt, today))
  );
}

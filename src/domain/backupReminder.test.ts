import { isBackupReminderDue } from './backupReminder';

const TODAY = '2027-03-31';

function toLocalNoon(isoDate: string | null): string | null {
  return isoDate && new Date(`${isoDate}T12:00:00`).toISOString();
}

it.each([
  ['after 30 days with 10 items', 10, '2027-03-01', null, true],
  ['not after 29 days', 10, '2027-03-02', null, false],
  ['not with 9 items', 9, '2027-03-01', null, false],
  ['not without a change', 10, null, null, false],
  ['not 29 days after a dismissal', 10, '2027-01-01', '2027-03-02', false],
  ['again 30 days after a dismissal', 10, '2027-01-01', '2027-03-01', true],
])('is due %s', (_title, itemCount, changeDate, dismissalDate, expected) => {
  const device = {
    firstChangeSinceBackupAt: toLocalNoon(changeDate),
    backupReminderDismissedAt: toLocalNoon(dismissalDate),
  };

  expect(isBackupReminderDue(itemCount, device, TODAY)).toBe(expected);
});

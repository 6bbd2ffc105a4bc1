import { createItem } from '../../test/factories';
import { installTimeZone, TIME_ZONES } from '../../test/timeZone';
import { getExpiryStatus, getStockStatus } from './expiry';
import { toIsoDate } from './isoDate';

describe.each(TIME_ZONES)('getExpiryStatus in %s', timeZone => {
  installTimeZone(timeZone);

  it.each([
    ['2027-02-07T23:59', 'ok'],
    ['2027-02-08T00:00', 'soon'],
    ['2027-03-10T06:00', 'soon'],
    ['2027-03-10T23:59', 'soon'],
    ['2027-03-11T00:00', 'expired'],
  ])(
    'at local time %s rates expiryDate 2027-03-10 as %s',
    (localTime, expected) => {
      const item = createItem({ expiryDate: '2027-03-10', reminderDays: 30 });

      expect(getExpiryStatus(item, toIsoDate(new Date(localTime)))).toBe(
        expected,
      );
    },
  );
});

it('rates an item without expiryDate as ok', () => {
  expect(getExpiryStatus(createItem(), '2027-03-10')).toBe('ok');
});

it('rates an expired item with quantity 0 as usedUp', () => {
  expect(
    getStockStatus(
      createItem({ quantity: 0, expiryDate: '2020-01-01' }),
      '2027-03-10',
    ),
  ).toBe('usedUp');
});

import fc from 'fast-check';

import { createItem } from '../../test/factories';
import { installTimeZone, TIME_ZONES } from '../../test/timeZone';
import {
  buildAlertSchedule,
  findItemsByAlertId,
  getNotificationIds,
} from './alertSchedule';
import { addDaysToDate } from './isoDate';
import type { Item } from './model';

const NOON = new Date(2027, 2, 10, 12);

function getAlertIds(items: Item[], now: Date = NOON): string[] {
  return buildAlertSchedule(items, now).map(alert => alert.id);
}

/** One item for each day from 2027-04-01, with no reminder. */
function createDailyItems(count: number): Item[] {
  return Array.from({ length: count }, (_, index) =>
    createItem({
      expiryDate: addDaysToDate('2027-04-01', index),
      reminderDays: 0,
    }),
  );
}

describe('getNotificationIds', () => {
  it('derives one id from the reminder day and one from expiryDate', () => {
    const item = createItem({ expiryDate: '2028-03-10', reminderDays: 30 });

    expect(getNotificationIds(item)).toEqual([
      'expiry-2028-02-09',
      'expiry-2028-03-10',
    ]);
  });

  it('returns one id when reminderDays is 0', () => {
    const item = createItem({ expiryDate: '2027-04-10', reminderDays: 0 });

    expect(getNotificationIds(item)).toEqual(['expiry-2027-04-10']);
  });

  it('returns no id without an expiryDate', () => {
    expect(getNotificationIds(createItem({ expiryDate: null }))).toEqual([]);
  });

  it('returns no id for a used-up item', () => {
    const item = createItem({ expiryDate: '2027-04-10', quantity: 0 });

    expect(getNotificationIds(item)).toEqual([]);
  });
});

describe('buildAlertSchedule', () => {
  it('announces an item at 09:00 on its reminder day and its expiry day', () => {
    const item = createItem({ expiryDate: '2027-04-10', reminderDays: 30 });

    expect(
      buildAlertSchedule([item], NOON).map(alert => alert.timestamp),
    ).toEqual([
      new Date(2027, 2, 11, 9).getTime(),
      new Date(2027, 3, 10, 9).getTime(),
    ]);
  });

  it('skips a reminder day in the past', () => {
    const item = createItem({ expiryDate: '2027-03-20', reminderDays: 30 });

    expect(getAlertIds([item])).toEqual(['expiry-2027-03-20']);
  });

  it('skips an expired item', () => {
    expect(getAlertIds([createItem({ expiryDate: '2027-03-09' })])).toEqual([]);
  });

  it('skips a used-up item', () => {
    expect(
      getAlertIds([createItem({ expiryDate: '2027-06-01', quantity: 0 })]),
    ).toEqual([]);
  });

  it("includes today's alert at 08:59", () => {
    const item = createItem({ expiryDate: '2027-03-10' });

    expect(getAlertIds([item], new Date(2027, 2, 10, 8, 59))).toEqual([
      'expiry-2027-03-10',
    ]);
  });

  it("skips today's alert at 09:00", () => {
    const item = createItem({ expiryDate: '2027-03-10' });

    expect(getAlertIds([item], new Date(2027, 2, 10, 9))).toEqual([]);
  });

  it('combines the items of one day, earliest expiryDate first', () => {
    const items = [
      createItem({ id: 'rice', expiryDate: '2027-04-30', reminderDays: 29 }),
      createItem({ id: 'tuna', expiryDate: '2027-04-01', reminderDays: 0 }),
    ];

    expect(buildAlertSchedule(items, NOON)).toMatchObject([
      { id: 'expiry-2027-04-01', itemIds: ['tuna', 'rice'] },
      { id: 'expiry-2027-04-30', itemIds: ['rice'] },
    ]);
  });

  it('returns 50 alerts for 200 alert days', () => {
    expect(buildAlertSchedule(createDailyItems(200), NOON)).toHaveLength(50);
  });

  it('asks to open the app in the last alert of 51 alert days', () => {
    expect(
      buildAlertSchedule(createDailyItems(51), NOON).slice(48),
    ).toMatchObject([
      { id: 'expiry-2027-05-19', title: 'Bandages expires today' },
      {
        id: 'expiry-2027-05-20',
        title: 'Open Stockdays to keep alerts coming',
      },
    ]);
  });

  it('does not ask to open the app for exactly 50 alert days', () => {
    expect(buildAlertSchedule(createDailyItems(50), NOON)[49]?.title).toBe(
      'Bandages expires today',
    );
  });

  it('lists the soonest future notificationIds of any inventory', () => {
    const itemArbitrary = fc
      .record({
        dayOffset: fc.integer({ min: -30, max: 200 }),
        reminderDays: fc.integer({ min: 0, max: 90 }),
        quantity: fc.integer({ min: 0, max: 3 }),
      })
      .map(({ dayOffset, ...fields }) =>
        createItem({
          ...fields,
          expiryDate: addDaysToDate('2027-03-10', dayOffset),
        }),
      );

    fc.assert(
      fc.property(
        fc.array(itemArbitrary, { maxLength: 120, size: 'max' }),
        items => {
          const expectedIds = [...new Set(items.flatMap(getNotificationIds))]
            .filter(id => id > 'expiry-2027-03-10')
            .sort()
            .slice(0, 50);

          expect(getAlertIds(items)).toEqual(expectedIds);
        },
      ),
      { seed: 1 },
    );
  });
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  installTimeZone(timeZone);

  it.each([
    ['00:30', ['expiry-2027-03-10']],
    ['23:30', []],
  ])('at %s, takes today from the local calendar', (time, expectedIds) => {
    const item = createItem({ expiryDate: '2027-03-10' });

    expect(getAlertIds([item], new Date(`2027-03-10T${time}`))).toEqual(
      expectedIds,
    );
  });
});

describe.each([
  [
    'America/Los_Angeles',
    '2027-03-14',
    '2027-03-13T17:00:00.000Z',
    '2027-03-14T16:00:00.000Z',
  ],
  [
    'America/Los_Angeles',
    '2027-11-07',
    '2027-11-06T16:00:00.000Z',
    '2027-11-07T17:00:00.000Z',
  ],
  [
    'Pacific/Auckland',
    '2027-04-04',
    '2027-04-02T20:00:00.000Z',
    '2027-04-03T21:00:00.000Z',
  ],
  // Here the change removes midnight itself.
  [
    'America/Santiago',
    '2027-09-05',
    '2027-09-04T13:00:00.000Z',
    '2027-09-05T12:00:00.000Z',
  ],
])(
  'across the daylight-saving change in %s on %s',
  (timeZone, expiryDate, ...expectedInstants) => {
    installTimeZone(timeZone);

    it('keeps both alerts at 09:00 local time', () => {
      const item = createItem({ expiryDate, reminderDays: 1 });

      const alerts = buildAlertSchedule([item], NOON);

      expect(
        alerts.map(alert => new Date(alert.timestamp).toISOString()),
      ).toEqual(expectedInstants);
    });
  },
);

describe('findItemsByAlertId', () => {
  const items = [
    createItem({ id: 'tuna', expiryDate: '2027-04-01' }),
    createItem({ id: 'rice', expiryDate: '2027-05-01', reminderDays: 30 }),
    createItem({ id: 'oats', expiryDate: '2027-04-02' }),
  ];

  it('finds the items whose reminder or expiry is on the day of the alert', () => {
    expect(findItemsByAlertId(items, 'expiry-2027-04-01')).toMatchObject([
      { id: 'tuna' },
      { id: 'rice' },
    ]);
  });

  it('finds nothing for an unknown id', () => {
    expect(findItemsByAlertId(items, 'unknown')).toEqual([]);
  });
});

import { addDaysToDate } from '@/domain/isoDate';
import type { Item } from '@/domain/model';

import {
  createFakeNotifications,
  type FakeNotifications,
} from '../../dev/fakes/notifications';
import { createItem } from '../../test/factories';
import { createAlertReconciler } from './alertReconciler';

const tuna = createItem({ name: 'Tuna', expiryDate: '2027-06-30' });

let notifications: FakeNotifications;
let items: Item[] | null;
let reconcileAlerts: () => Promise<void>;

function startReconciler(): void {
  reconcileAlerts = createAlertReconciler({
    notifications,
    getItems: () => items,
    onSettingsRead: () => {},
  });
}

function getPendingIds(): string[] {
  return notifications.state
    .getState()
    .pending.map(({ id }) => id)
    .sort();
}

function createDailyItems(count: number, firstDate: string): Item[] {
  return Array.from({ length: count }, (_, index) =>
    createItem({
      expiryDate: addDaysToDate(firstDate, index),
      reminderDays: 0,
    }),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  notifications = createFakeNotifications();
  items = [tuna];
  startReconciler();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('registers the reminder and the expiry alert of an item', async () => {
  await reconcileAlerts();

  expect(getPendingIds()).toEqual(['expiry-2027-05-31', 'expiry-2027-06-30']);
});

it('registers nothing again when nothing changed', async () => {
  await reconcileAlerts();
  await reconcileAlerts();

  expect(notifications.state.getState().scheduleCount).toBe(2);
});

it('registers every alert again after a cold start', async () => {
  await reconcileAlerts();

  startReconciler();
  await reconcileAlerts();

  expect(notifications.state.getState().scheduleCount).toBe(4);
});

it('registers an alert again when the system no longer lists it', async () => {
  await reconcileAlerts();
  notifications.state.setState({ pending: [] });

  await reconcileAlerts();

  expect(getPendingIds()).toEqual(['expiry-2027-05-31', 'expiry-2027-06-30']);
});

it('moves the alerts when expiryDate changes', async () => {
  await reconcileAlerts();

  items = [{ ...tuna, expiryDate: '2027-07-31' }];
  await reconcileAlerts();

  expect(getPendingIds()).toEqual(['expiry-2027-07-01', 'expiry-2027-07-31']);
});

it('updates the text when an item is renamed', async () => {
  await reconcileAlerts();

  items = [{ ...tuna, name: 'Salmon' }];
  await reconcileAlerts();

  expect(
    notifications.state.getState().pending.map(({ title }) => title),
  ).toEqual(['Salmon expires in 30 days', 'Salmon expires today']);
});

it('cancels the alerts of a deleted item', async () => {
  await reconcileAlerts();

  items = [];
  await reconcileAlerts();

  expect(getPendingIds()).toEqual([]);
});

it('dismisses delivered alerts when no item remains', async () => {
  await reconcileAlerts();
  notifications.fire('expiry-2027-05-31');

  items = [];
  await reconcileAlerts();

  expect(notifications.state.getState().delivered).toEqual([]);
});

it('keeps the pending alerts while the items are not loaded', async () => {
  await reconcileAlerts();

  items = null;
  await reconcileAlerts();

  expect(getPendingIds()).toEqual(['expiry-2027-05-31', 'expiry-2027-06-30']);
});

it.each(['denied', 'undetermined'] as const)(
  'registers nothing while permission is %s',
  async permission => {
    notifications.state.setState({ permission });

    await reconcileAlerts();

    expect(getPendingIds()).toEqual([]);
  },
);

it('uses inexact alarms while exact ones are not permitted', async () => {
  notifications.state.setState({ isExact: false });

  await reconcileAlerts();

  expect(notifications.state.getState().pending).toMatchObject([
    { isExact: false },
    { isExact: false },
  ]);
});

it.each([
  ['09:30', ['expiry-2027-05-31', 'expiry-2027-06-30']],
  ['10:01', ['expiry-2027-06-30']],
])(
  'keeps an overdue inexact alarm for one hour (at %s)',
  async (time, expectedIds) => {
    notifications.state.setState({ isExact: false });
    await reconcileAlerts();

    jest.setSystemTime(new Date(`2027-05-31T${time}`));
    await reconcileAlerts();

    expect(getPendingIds()).toEqual(expectedIds);
  },
);

it('upgrades to exact alarms once they are permitted', async () => {
  notifications.state.setState({ isExact: false });
  await reconcileAlerts();

  notifications.state.setState({ isExact: true });
  await reconcileAlerts();

  expect(notifications.state.getState().pending).toMatchObject([
    { isExact: true },
    { isExact: true },
  ]);
});

it('registers the soonest 50 alert days of 200 dated items', async () => {
  items = createDailyItems(200, '2027-04-01').reverse();

  await reconcileAlerts();

  const pendingIds = getPendingIds();
  expect([pendingIds.length, pendingIds[0], pendingIds[49]]).toEqual([
    50,
    'expiry-2027-04-01',
    'expiry-2027-05-20',
  ]);
});

it('replaces the latest alert with a sooner one at the limit', async () => {
  items = createDailyItems(200, '2027-04-01');
  await reconcileAlerts();

  items = [...items, ...createDailyItems(1, '2027-03-31')];
  await reconcileAlerts();

  const pendingIds = getPendingIds();
  expect([pendingIds.length, pendingIds[0], pendingIds[49]]).toEqual([
    50,
    'expiry-2027-03-31',
    'expiry-2027-05-19',
  ]);
});

it('applies a change made while an earlier call is registering', async () => {
  const schedule = notifications.schedule;
  let overlappingCall = Promise.resolve();
  jest
    .spyOn(notifications, 'schedule')
    .mockImplementationOnce((...parameters) => {
      items = [];
      overlappingCall = reconcileAlerts();
      return schedule(...parameters);
    });

  await reconcileAlerts();
  await overlappingCall;

  expect(getPendingIds()).toEqual([]);
});

it('shares one run between simultaneous calls', async () => {
  const getSettings = jest.spyOn(notifications, 'getSettings');

  await Promise.all([reconcileAlerts(), reconcileAlerts(), reconcileAlerts()]);

  expect(getSettings).toHaveBeenCalledTimes(1);
});

describe('after a failure', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  it('registers the remaining alerts', async () => {
    jest
      .spyOn(notifications, 'schedule')
      .mockRejectedValueOnce(new Error('Rejected'));

    await reconcileAlerts();

    expect(getPendingIds()).toEqual(['expiry-2027-06-30']);
  });

  it('retries the failed alert on the next call', async () => {
    jest
      .spyOn(notifications, 'schedule')
      .mockRejectedValueOnce(new Error('Rejected'));
    await reconcileAlerts();

    await reconcileAlerts();

    expect(getPendingIds()).toEqual(['expiry-2027-05-31', 'expiry-2027-06-30']);
  });

  it('recovers from a rejected settings read', async () => {
    jest
      .spyOn(notifications, 'getSettings')
      .mockRejectedValueOnce(new Error('Rejected'));
    await reconcileAlerts();

    await reconcileAlerts();

    expect(getPendingIds()).toEqual(['expiry-2027-05-31', 'expiry-2027-06-30']);
  });
});

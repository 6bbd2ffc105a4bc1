import { createItem } from '../../test/factories';
import {
  type DatedItem,
  describeAlert,
  describeRenewalAlert,
} from './alertText';

const ALERT_DATE = '2027-04-01';

function createDatedItem(name: string, expiryDate: string): DatedItem {
  return { ...createItem({ name }), expiryDate };
}

const tuna = createDatedItem('Canned tuna', '2027-04-01');
const milk = createDatedItem('Milk', '2027-04-02');
const rice = createDatedItem('Rice', '2027-05-01');

it.each([
  [tuna, 'Canned tuna expires today'],
  [milk, 'Milk expires tomorrow'],
  [rice, 'Rice expires in 30 days'],
])('names a single item and its remaining days (%#)', (item, expectedTitle) => {
  expect(describeAlert([item], ALERT_DATE).title).toBe(expectedTitle);
});

it('gives the storageLocation of a single item', () => {
  const item = { ...tuna, storageLocation: 'Pantry' };

  expect(describeAlert([item], ALERT_DATE).body).toBe(
    'Use it or replace it. Stored in: Pantry',
  );
});

it('names the first of several items and counts the others', () => {
  expect(describeAlert([tuna, milk, rice, rice], ALERT_DATE).title).toBe(
    'Canned tuna and 3 more expire soon',
  );
});

it('says today when every item expires on the day of the alert', () => {
  expect(describeAlert([tuna, tuna], ALERT_DATE).title).toBe(
    'Canned tuna and 1 more expire today',
  );
});

it('lists four items in the body and counts the others', () => {
  const { body } = describeAlert(
    [tuna, milk, rice, rice, rice, rice],
    ALERT_DATE,
  );

  expect(body.split('\n')).toEqual([
    'Canned tuna: today',
    'Milk: tomorrow',
    'Rice: in 30 days',
    'Rice: in 30 days',
    'and 2 more',
  ]);
});

it('names the items of its day in the renewal alert', () => {
  expect(describeRenewalAlert([tuna], ALERT_DATE).body).toBe(
    'Canned tuna expires today. This is the last alert until you open the app.',
  );
});

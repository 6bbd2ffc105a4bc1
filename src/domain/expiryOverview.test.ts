import { createItem } from '../../test/factories';
import { getExpiryOverview } from './expiryOverview';

const TODAY = '2027-03-10';

it('lists the three soonest non-expired items in stock', () => {
  const items = [
    createItem({ name: 'Fourth', expiryDate: '2028-01-01' }),
    createItem({ name: 'Second', expiryDate: '2027-04-01' }),
    createItem({ name: 'Undated' }),
    createItem({ name: 'Third', expiryDate: '2027-05-01' }),
    createItem({ name: 'Used up', expiryDate: '2027-03-11', quantity: 0 }),
    createItem({ name: 'Expired', expiryDate: '2027-03-09' }),
    createItem({ name: 'First', expiryDate: TODAY }),
  ];

  expect(
    getExpiryOverview(items, TODAY).soonestItems.map(item => item.name),
  ).toEqual(['First', 'Second', 'Third']);
});

it('counts only the expired items that are in stock', () => {
  const items = [
    createItem({ expiryDate: '2027-03-09' }),
    createItem({ expiryDate: '2027-03-09', quantity: 0 }),
  ];

  expect(getExpiryOverview(items, TODAY).expiredCount).toBe(1);
});

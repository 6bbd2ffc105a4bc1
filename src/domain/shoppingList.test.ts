import { STAPLES } from '@/assets/staples';

import { createItem } from '../../test/factories';
import type { Item } from './model';
import { listPurchases, listRestocks, RICE_KCAL_PER_KG } from './shoppingList';

const TODAY = '2027-03-10';

function listReasons(items: Item[]): string[] {
  return listRestocks(items, TODAY).map(
    ({ item, reason }) => `${item.name}: ${reason}`,
  );
}

describe('listPurchases', () => {
  it.each([
    [23.4, 16],
    [24, 16],
    [0.1, 1],
  ])('rounds %d L up to %d bottles', (litres, quantity) => {
    expect(listPurchases({ kcal: 0, litres })).toMatchObject([
      { draft: { quantity, unit: 'bottles', litresPerUnit: 1.5 } },
    ]);
  });

  it.each([
    [7800, 2.2],
    [36_500, 10],
    [1, 0.1],
  ])('rounds %d kcal up to %d kg of rice', (kcal, quantity) => {
    expect(listPurchases({ kcal, litres: 0 })).toMatchObject([
      { draft: { quantity, unit: 'kg', kcalPerUnit: 3650 } },
    ]);
  });

  it('lists water before food', () => {
    expect(listPurchases({ kcal: 1, litres: 1 })).toMatchObject([
      { supply: 'water' },
      { supply: 'food' },
    ]);
  });

  it('is empty without a shortfall', () => {
    expect(listPurchases({ kcal: 0, litres: 0 })).toEqual([]);
  });

  it('uses the energy value of the White rice staple', () => {
    const rice = STAPLES.find(staple => staple.name === 'White rice');

    expect(rice?.kcalPer100g).toBe(RICE_KCAL_PER_KG / 10);
  });
});

describe('listRestocks', () => {
  it('orders dated items by expiry, then used-up items by name', () => {
    const items = [
      createItem({ name: 'Plasters', quantity: 0 }),
      createItem({ name: 'gauze', quantity: 0 }),
      createItem({ name: 'Ibuprofen', expiryDate: '2027-03-30' }),
      createItem({ name: 'Saline', expiryDate: TODAY }),
      createItem({ name: 'Aspirin', expiryDate: '2027-01-04' }),
    ];

    expect(listReasons(items)).toEqual([
      'Aspirin: expired',
      'Saline: soon',
      'Ibuprofen: soon',
      'gauze: usedUp',
      'Plasters: usedUp',
    ]);
  });

  it('orders items of one expiry date by name', () => {
    const items = [
      createItem({ name: 'Saline', expiryDate: TODAY }),
      createItem({ name: 'Éosine', expiryDate: TODAY }),
    ];

    expect(listReasons(items)).toEqual(['Éosine: soon', 'Saline: soon']);
  });

  it('omits items in stock that are undated or outside their reminder period', () => {
    const items = [
      createItem(),
      createItem({ expiryDate: '2027-03-18', reminderDays: 7 }),
    ];

    expect(listReasons(items)).toEqual([]);
  });

  it('lists an item that is both expired and used up once, as used up', () => {
    const items = [
      createItem({ name: 'Aspirin', quantity: 0, expiryDate: '2027-01-04' }),
    ];

    expect(listReasons(items)).toEqual(['Aspirin: usedUp']);
  });
});

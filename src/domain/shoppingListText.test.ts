import { createItem } from '../../test/factories';
import { listPurchases, listRestocks } from './shoppingList';
import { describeRestock, formatShoppingList } from './shoppingListText';

const TODAY = '2027-01-11';

describe('describeRestock', () => {
  it('counts the days to a coming expiry', () => {
    const item = createItem({
      name: 'Canned tuna',
      quantity: 12,
      unit: 'cans',
    });

    expect(
      describeRestock(
        { reason: 'soon', item, expiryDate: '2027-01-20' },
        TODAY,
      ),
    ).toEqual({
      title: 'Canned tuna, 12 cans',
      subtitle: 'Expires in 9 days',
    });
  });
});

describe('formatShoppingList', () => {
  it('writes one line an entry, with absolute dates', () => {
    const items = [
      createItem({
        name: 'Crackers',
        quantity: 3,
        unit: 'boxes',
        expiryDate: '2027-01-04',
      }),
      createItem({
        name: 'Canned tuna',
        quantity: 1,
        unit: 'cans',
        expiryDate: '2027-01-20',
      }),
      createItem({ name: 'Plasters', quantity: 0 }),
    ];
    const list = {
      targetDays: 14,
      purchases: listPurchases({ kcal: 7800, litres: 23.4 }),
      restocks: listRestocks(items, TODAY),
    };

    expect(formatShoppingList(list, TODAY).split('\n')).toEqual([
      'Stockdays shopping list, Jan 11, 2027',
      '',
      '- 23.4 L of water (To reach 14 days · 16 bottles of 1.5 L)',
      '- 7,800 kcal of food (To reach 14 days · 2.2 kg of dry rice)',
      '- Crackers, 3 boxes (Expired Jan 4, 2027)',
      '- Canned tuna, 1 can (Expires Jan 20, 2027)',
      '- Plasters (Used up)',
    ]);
  });

  it('counts the items after the first 500 in the last line', () => {
    const items = Array.from({ length: 503 }, () =>
      createItem({ quantity: 0 }),
    );
    const list = {
      targetDays: 14,
      purchases: [],
      restocks: listRestocks(items, TODAY),
    };

    expect(formatShoppingList(list, TODAY).split('\n').slice(501)).toEqual([
      '- Bandages (Used up)',
      '…and 3 more in the app',
    ]);
  });
});

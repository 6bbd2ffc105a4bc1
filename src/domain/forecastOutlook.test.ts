import {
  createFamilyOfFour,
  createFoodItem,
  createSquad,
  createWaterItem,
} from '../../test/factories';
import {
  buildOutlook,
  findFirstDayBelowTarget,
  listItemsMissingData,
} from './forecastOutlook';
import type { Item } from './model';

const TODAY = '2027-01-11';
/** Needs 2,000 kcal a day, so one default food unit lasts one day. */
const ONE_PERSON = createSquad('adultFemale');

function listUnusedFood(items: Item[]): [string, number][] | undefined {
  return buildOutlook(ONE_PERSON, items, TODAY)?.food.unusedItems.map(
    ({ item, unusedQuantity }) => [item.name, unusedQuantity],
  );
}

describe('buildOutlook', () => {
  it('returns null without members', () => {
    expect(buildOutlook([], [createFoodItem()], TODAY)).toBeNull();
  });

  describe('unusedItems', () => {
    it('names an item with the quantity left at its expiry', () => {
      const items = [
        createFoodItem({
          name: 'Bread',
          quantity: 30,
          expiryDate: '2027-01-15',
        }),
        createFoodItem({ name: 'Rice', quantity: 30 }),
      ];

      expect(listUnusedFood(items)).toEqual([['Bread', 25]]);
    });

    it('omits an item that is finished on its expiry date', () => {
      const items = [createFoodItem({ quantity: 5, expiryDate: '2027-01-15' })];

      expect(listUnusedFood(items)).toEqual([]);
    });

    it('omits an excess that is only floating-point error', () => {
      // 3 x 9.1 is 27.299999999999997 in binary floating point.
      const items = [
        createWaterItem({ quantity: 27.3, expiryDate: '2027-01-13' }),
      ];

      const outlook = buildOutlook(createFamilyOfFour(), items, TODAY);

      expect(outlook?.water.unusedItems).toEqual([]);
    });

    it('splits the unused amount in proportion between items of one date', () => {
      const items = [
        createFoodItem({
          name: 'Bread',
          quantity: 8,
          expiryDate: '2027-01-15',
        }),
        createFoodItem({
          name: 'Cheese',
          quantity: 2,
          expiryDate: '2027-01-15',
        }),
      ];

      expect(listUnusedFood(items)).toEqual([
        ['Bread', 4],
        ['Cheese', 1],
      ]);
    });

    it('omits an item without calories', () => {
      const items = [
        createFoodItem({
          name: 'Bread',
          quantity: 10,
          expiryDate: '2027-01-15',
        }),
        createFoodItem({
          name: 'Salt',
          kcalPerUnit: 0,
          expiryDate: '2027-01-15',
        }),
      ];

      expect(listUnusedFood(items)).toEqual([['Bread', 5]]);
    });
  });

  describe('timeline', () => {
    it.each([
      ['2027-01-11', 366],
      ['2027-03-10', 367],
    ])('covers 12 months from %s with %d dates', (today, dateCount) => {
      expect(buildOutlook(ONE_PERSON, [], today)?.food.timeline).toHaveLength(
        dateCount,
      );
    });

    it('falls as an item nears its expiry date', () => {
      const items = [
        createFoodItem({ quantity: 3, expiryDate: '2027-01-15' }),
        createFoodItem({ quantity: 10 }),
      ];

      const timeline = buildOutlook(ONE_PERSON, items, TODAY)?.food.timeline;

      expect(timeline?.slice(0, 7)).toEqual([13, 13, 13, 12, 11, 10, 10]);
    });

    it('accounts for an expiry date after the last day', () => {
      const items = [
        createFoodItem({ quantity: 30, expiryDate: '2028-01-20' }),
      ];

      const timeline = buildOutlook(ONE_PERSON, items, TODAY)?.food.timeline;

      expect(timeline?.at(-1)).toBe(10);
    });
  });
});

describe('findFirstDayBelowTarget', () => {
  it('treats a value equal to the target as not below it', () => {
    expect(findFirstDayBelowTarget([15, 14, 13.9, 2], 14)).toBe(2);
  });

  it('returns 0 when today is below the target', () => {
    expect(findFirstDayBelowTarget([5, 4], 14)).toBe(0);
  });

  it('returns null when no day is below the target', () => {
    expect(findFirstDayBelowTarget([20, 14], 14)).toBeNull();
  });
});

describe('listItemsMissingData', () => {
  it('lists food without calories and water without volume', () => {
    const stew = createFoodItem({ kcalPerUnit: null });
    const barrel = createWaterItem({ litresPerUnit: null });

    expect(
      listItemsMissingData([stew, createFoodItem(), barrel], TODAY),
    ).toEqual([stew, barrel]);
  });

  it('omits expired and used-up items', () => {
    const items = [
      createFoodItem({ kcalPerUnit: null, expiryDate: '2027-01-10' }),
      createFoodItem({ kcalPerUnit: null, quantity: 0 }),
    ];

    expect(listItemsMissingData(items, TODAY)).toEqual([]);
  });
});

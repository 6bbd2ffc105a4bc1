import { createFoodItem } from '../../../test/factories';
import {
  describeCrossing,
  describeUnusedItem,
  describeUsableDays,
} from './planText';

const TODAY = '2027-03-10';

describe('describeCrossing', () => {
  it('gives the first date below the target', () => {
    expect(describeCrossing('food', [15, 14, 13], 14, TODAY)).toEqual({
      text: 'Food falls below 14 days on ',
      date: 'Mar 12, 2027',
    });
  });

  it('gives no date for a supply that starts below the target', () => {
    expect(describeCrossing('water', [0.5], 1, TODAY)).toEqual({
      text: 'Water is already below 1 day',
    });
  });

  it('gives no date for a supply that never falls below the target', () => {
    expect(describeCrossing('food', [15, 14], 14, TODAY)).toEqual({
      text: 'Food stays on target for the next 12 months',
    });
  });
});

describe('describeUnusedItem', () => {
  it.each([
    [10, 8.31, '8.4 of 10 kg left on Mar 14, 2027'],
    [0.25, 0.24, '0.25 of 0.25 kg left on Mar 14, 2027'],
  ])(
    'for %d kg with %d unused is "%s"',
    (quantity, unusedQuantity, expected) => {
      const item = createFoodItem({ quantity, unit: 'kg' });

      expect(
        describeUnusedItem({ item, unusedQuantity, expiryDate: '2027-03-14' })
          .subtitle,
      ).toBe(expected);
    },
  );
});

describe('describeUsableDays', () => {
  it('says when a supply has no usable stock', () => {
    const outlook = {
      usableAmount: 0,
      usableDays: 0,
      unusedItems: [],
      timeline: [0],
    };

    expect(describeUsableDays('water', outlook)).toEqual({
      title: 'Water lasts 0.0 days',
      subtitle: 'No usable water in stock',
    });
  });
});

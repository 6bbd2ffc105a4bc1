import {
  createFamilyOfFour,
  createFoodItem,
  createWaterItem,
} from '../../../test/factories';
import { describeTotal } from './totalLine';
import { toFormValues } from './values';

const TODAY = '2027-03-10';

it.each([
  [
    createFoodItem({ quantity: 12, kcalPerUnit: 190 }),
    '2,280 kcal in total · 0.2 days for your squad',
  ],
  [
    createWaterItem({ quantity: 16, litresPerUnit: 1.5 }),
    '24 L in total · 2.6 days for your squad',
  ],
  [
    createFoodItem({ expiryDate: '2027-03-09' }),
    '2,000 kcal in total · expired, so not counted',
  ],
  [
    createFoodItem({ kcalPerUnit: null }),
    'Needed to count this item towards your days',
  ],
])('describes the total (case %#)', (item, expected) => {
  expect(describeTotal(toFormValues(item), createFamilyOfFour(), TODAY)).toBe(
    expected,
  );
});

it('describes nothing while the quantity is not a number', () => {
  expect(
    describeTotal(
      { ...toFormValues(createFoodItem()), quantity: 'abc' },
      [],
      TODAY,
    ),
  ).toBeUndefined();
});

import { createFoodItem } from '../../test/factories';
import { itemDraftSchema } from './validation';

function isValid(overrides) {
  return itemDraftSchema.isValidSync(createFoodItem(overrides), {
    strict: true,
  });
}

it.each([
  ['name', 'x'.repeat(60), 'x'.repeat(61)],
  ['name', 'x', '   '],
  ['quantity', 0, -0.1],
  ['quantity', 1_000_000, 1_000_001],
  ['quantity', 1, NaN],
  ['kcalPerUnit', 10_000, 10_001],
  ['litresPerUnit', 100, 100.1],
  ['expiryDate', '2000-01-01', '1999-12-31'],
  ['expiryDate', '2028-02-29', '2027-02-29'],
  ['reminderDays', 90, 91],
  ['reminderDays', 0, 1.5],
  ['storageLocation', 'x'.repeat(40), 'x'.repeat(41)],
  ['notes', 'x'.repeat(500), 'x'.repeat(501)],
  ['category', 'fuel', 'tools'],
])(
  'enforces the boundary of %s (case %#)',
  (field, validValue, invalidValue) => {
    expect([
      isValid({ [field]: validValue }),
      isValid({ [field]: invalidValue }),
    ]).toEqual([true, false]);
  },
);

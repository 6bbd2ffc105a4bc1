import { createFoodItem } from '../../../test/factories';
import type { Item } from '../model';
import { matchExistingItems } from './matching';

/** Returns `[lineNumber, item id]` pairs. The first row is on line 2. */
function findMatches(
  rows: Partial<Item>[],
  items: Partial<Item>[],
): [number, string][] {
  const matches = matchExistingItems(
    rows.map((overrides, index) => ({
      lineNumber: index + 2,
      draft: createFoodItem(overrides),
      hasAnsweredCategory: false,
      notices: [],
    })),
    items.map(overrides => createFoodItem({ id: 'stored', ...overrides })),
  );
  return [...matches].map(([lineNumber, item]) => [lineNumber, item.id]);
}

it('matches a name regardless of case, accents and spacing', () => {
  expect(
    findMatches(
      [{ name: 'CREME\u00a0fraiche', quantity: 5 }],
      [{ name: 'Crème fraîche' }],
    ),
  ).toEqual([[2, 'stored']]);
});

it('matches the UPC-A and EAN-13 forms of a barcode', () => {
  expect(
    findMatches(
      [{ name: 'Beans', barcode: '036000291452' }],
      [{ barcode: '0036000291452' }],
    ),
  ).toEqual([[2, 'stored']]);
});

it('treats another expiry date as a new batch', () => {
  expect(
    findMatches([{ expiryDate: '2030-01-01' }], [{ expiryDate: '2029-01-01' }]),
  ).toEqual([]);
});

it('does not match two items for lacking a barcode', () => {
  expect(findMatches([{ name: 'Oats' }], [{ name: 'Rice' }])).toEqual([]);
});

it('matches an item only to the closest of two rows', () => {
  expect(
    findMatches(
      [{ storageLocation: 'Shed' }, { storageLocation: 'Pantry' }],
      [{ storageLocation: 'Pantry' }],
    ),
  ).toEqual([[3, 'stored']]);
});

import { assignColumn, getColumnLetter, suggestMapping } from './columns';

describe('suggestMapping', () => {
  it.each([
    ['  ITEM_NAME ', 'name'],
    ['Qty.', 'quantity'],
    ['Quantity (kg)', 'quantity'],
    ['kcal/unit', 'kcalPerUnit'],
    ['Calories (per unit)', 'kcalPerUnit'],
    ['Best-Before', 'expiryDate'],
    ['Catégorie', 'category'],
    ['Bar code', 'barcode'],
  ])('maps "%s" to %s', (heading, field) => {
    expect(suggestMapping([heading])).toEqual([field]);
  });

  it.each([
    'Total calories',
    'Calories per serving',
    'Calories (per 100 g)',
    'Litres (total)',
    'Date',
    'Purchase date',
    'how many',
    '',
  ])('leaves "%s" to the user', heading => {
    expect(suggestMapping([heading])).toEqual([null]);
  });

  it('prefers the more specific of two synonyms', () => {
    expect(suggestMapping(['Type', 'Category'])).toEqual([null, 'category']);
  });

  it('maps Description to notes when there is a Name', () => {
    expect(suggestMapping(['Description', 'Name'])).toEqual(['notes', 'name']);
  });
});

describe('assignColumn', () => {
  it('takes the field from its previous column', () => {
    expect(assignColumn(['name', null], 1, 'name')).toEqual([null, 'name']);
  });

  it('allows several notes columns', () => {
    expect(assignColumn(['notes', null], 1, 'notes')).toEqual([
      'notes',
      'notes',
    ]);
  });
});

it('names columns as a spreadsheet does', () => {
  expect([0, 25, 26, 53].map(getColumnLetter)).toEqual(['A', 'Z', 'AA', 'BB']);
});

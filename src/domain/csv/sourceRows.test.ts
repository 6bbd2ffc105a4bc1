import { parseInventoryCsv } from '../csvImport';

const parseRows = (...rows: string[]) =>
  parseInventoryCsv(['Name,Category,Qty,Unit,Notes', ...rows].join('\n'));

it.each([
  'Total,,36,,',
  'GRAND TOTAL:,,36,,',
  'Food total,,36,,',
  ',Subtotal,36,,',
])('skips the total row %s', async row => {
  expect((await parseRows(row)).skippedRows).toMatchObject([
    { lineNumber: 2, reason: 'A total, not an item' },
  ]);
});

it('imports an item named Total that has a category', async () => {
  expect((await parseRows('Total,Food,2,boxes,')).drafts).toMatchObject([
    { name: 'Total' },
  ]);
});

it('imports names that only contain the word Total', async () => {
  const { drafts } = await parseInventoryCsv(
    'Name,Qty\nTotal cereal,2\nColgate Total,3',
    { categories: { none: 'food' } },
  );

  expect(drafts).toHaveLength(2);
});

it('skips the total of a section', async () => {
  const { skippedRows } = await parseInventoryCsv(
    'Name,Qty\nPantry,\nRice,2\nPantry total,2',
  );

  expect(skippedRows).toMatchObject([{ lineNumber: 4 }]);
});

it('warns when two stray quotes join several rows into one cell', async () => {
  const { acceptedRows } = await parseRows(
    'Diesel,Fuel,1,L,"old',
    'Gauze,Medicine,3,rolls,4"',
  );

  expect(acceptedRows[0]?.notices).toMatchObject([{ kind: 'absorbedRows' }]);
});

it('skips a repeated header', async () => {
  const { skippedRows } = await parseRows(
    'Rice,Food,1,kg,',
    'Name,Category,Qty,Unit,Notes',
  );

  expect(skippedRows).toMatchObject([
    { lineNumber: 3, reason: 'Repeats the column headings' },
  ]);
});

it('lists a title as skipped', async () => {
  const { skippedRows } = await parseInventoryCsv(
    'Our stock\nName,Qty\nRice,1',
  );

  expect(skippedRows).toEqual([
    { lineNumber: 1, label: 'Our stock', reason: 'Above the column headings' },
  ]);
});

it('rejects a row that an unquoted decimal comma has shifted', async () => {
  const { rejectedRows } = await parseRows(
    'Rice,Food,12,5,kg,',
    'Oats,Food,1,kg,',
  );

  expect(rejectedRows).toMatchObject([
    {
      lineNumber: 2,
      reason: expect.stringContaining('More cells than headings'),
    },
  ]);
});

it.each([
  ['a trailing delimiter on every row', 'Rice,Food,1,kg,,'],
  ['omitted trailing cells', 'Rice,Food,1'],
])('accepts %s', async (_name, row) => {
  expect((await parseRows(row)).drafts).toMatchObject([
    { name: 'Rice', quantity: 1 },
  ]);
});

it('rejects a row with an unclosed quote', async () => {
  expect((await parseRows('"Rice,Food,1,kg,')).rejectedRows).toEqual([
    {
      lineNumber: 2,
      label: '"Rice,Food,1,kg,',
      reason: 'A quotation mark (") is not closed, or text follows it',
    },
  ]);
});

it('labels the values of several notes columns', async () => {
  const { drafts } = await parseInventoryCsv(
    'Name,Category,Qty,Brand,Price\nRice,Food,1,Acme,$4',
    {
      mapping: ['name', 'category', 'quantity', 'notes', 'notes'],
    },
  );

  expect(drafts[0]?.notes).toBe('Brand: Acme\nPrice: $4');
});

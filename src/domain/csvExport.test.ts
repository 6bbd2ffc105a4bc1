import fc from 'fast-check';
import Papa from 'papaparse';

import { createItem } from '../../test/factories';
import { SIX_DRAFTS } from '../../test/spreadsheetFixtures';
import { decodeCsvFile } from './csv/csvFile';
import { formatInventoryCsv } from './csvExport';
import { parseInventoryCsv } from './csvImport';
import type { DecimalSeparator } from './decimal';
import { fromDayNumber } from './isoDate';
import { CATEGORIES, type ItemDraft } from './model';

/** Returns the exported cells of one item, keyed by heading. */
async function exportCells(
  overrides: Partial<ItemDraft>,
): Promise<Record<string, string> | undefined> {
  const text = await formatInventoryCsv([createItem(overrides)], '.');
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

describe('formatInventoryCsv', () => {
  it('writes a byte order mark, headings and CRLF line endings', async () => {
    expect(await formatInventoryCsv(SIX_DRAFTS.slice(0, 1), '.')).toBe(
      '\ufeffName,Category,Quantity,Unit,Calories per unit,Litres per unit,Expiry date,Reminder days,Location,Barcode,Notes\r\n' +
        'White rice,Food,12.5,kg,3650,,2031-06-14,30,Basement,,Sealed bucket\r\n',
    );
  });

  it('uses semicolons with a decimal comma', async () => {
    expect(await formatInventoryCsv(SIX_DRAFTS, ',')).toContain(
      'White rice;Food;12,5;kg;3650;',
    );
  });

  it.each(['=1+1', '+44 20', '-5 °C', '@home', '=A1\nsecond line', '\t=1'])(
    'keeps the note %j as text',
    async notes => {
      expect((await exportCells({ notes }))?.Notes).toBe(`'${notes}`);
    },
  );

  it('keeps the leading zeros of a barcode', async () => {
    expect((await exportCells({ barcode: '0036000291452' }))?.Barcode).toBe(
      '="0036000291452"',
    );
  });

  it('keeps a name that looks like a date as text', async () => {
    expect((await exportCells({ name: '30-06' }))?.Name).toBe('="30-06"');
  });

  it('never puts a barcode with a quote inside a formula', async () => {
    expect((await exportCells({ barcode: '="&A1&"' }))?.Barcode).toBe(
      '\'="&A1&"',
    );
  });
});

describe('export then import', () => {
  const specialTexts = [
    'Total',
    'Name',
    'n/a',
    '-',
    'L',
    'gal',
    'sep=;',
    '007',
    '5.00011E+12',
    '36000291452',
    '="1"',
    "'=1",
    "'12",
  ];
  const createText = (maxLength: number): fc.Arbitrary<string> =>
    fc.oneof(
      fc.constantFrom(...specialTexts),
      fc.string({ maxLength }),
      fc.string({
        unit: fc.constantFrom(...'=+-@\'",;|\t\n 01.aé水🔥'),
        maxLength: maxLength / 2,
      }),
    );
  const createAmount = (maximum: number): fc.Arbitrary<number> =>
    fc.oneof(
      fc.nat(maximum),
      fc.nat(99_999).map(thousandths => thousandths / 1000),
      fc.double({ min: 0.000001, max: maximum, noNaN: true }),
    );
  const draftArbitrary: fc.Arbitrary<ItemDraft> = fc.record({
    name: createText(60).filter(name => name.trim() !== ''),
    category: fc.constantFrom(...CATEGORIES),
    quantity: createAmount(1_000_000),
    unit: createText(20),
    kcalPerUnit: fc.option(createAmount(10_000)),
    litresPerUnit: fc.option(createAmount(100)),
    barcode: fc.option(createText(80).filter(Boolean)),
    expiryDate: fc.option(
      fc.integer({ min: 10_957, max: 60_000 }).map(fromDayNumber),
    ),
    reminderDays: fc.nat(90),
    storageLocation: fc.option(createText(40).filter(Boolean)),
    notes: createText(500),
  });

  it.each<DecimalSeparator>(['.', ','])(
    'restores any valid items written with the separator "%s"',
    async separator => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(draftArbitrary, { minLength: 1 }),
          async drafts => {
            const bytes = Buffer.from(
              await formatInventoryCsv(drafts, separator),
            );

            const result = await parseInventoryCsv(decodeCsvFile(bytes));

            expect(result).toMatchObject({
              drafts,
              questions: [],
              rejectedRows: [],
              skippedRows: [],
            });
          },
        ),
        { seed: 20270111, numRuns: 300 },
      );
    },
  );
});

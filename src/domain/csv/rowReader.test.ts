import Papa from 'papaparse';

import { parseInventoryCsv } from '../csvImport';

/** Parses one row. `cells` is keyed by heading. */
async function parseRow(cells: Record<string, string>) {
  const row = { Name: 'Propane', Category: 'Fuel', Quantity: '1', ...cells };
  const { acceptedRows, rejectedRows } = await parseInventoryCsv(
    Papa.unparse([row]),
  );
  return {
    ...acceptedRows[0]?.draft,
    noticeKinds: acceptedRows[0]?.notices.map(notice => notice.kind),
    reason: rejectedRows[0]?.reason,
  };
}

describe('quantity', () => {
  it.each([
    ['12 cans', 12, 'cans'],
    ['2.5kg', 2.5, 'kg'],
  ])(
    'splits "%s" into a number and a unit',
    async (Quantity, quantity, unit) => {
      expect(await parseRow({ Quantity })).toMatchObject({
        quantity,
        unit,
        noticeKinds: ['unitInQuantity'],
      });
    },
  );

  it('accepts a unit that repeats the Unit cell', async () => {
    expect(await parseRow({ Quantity: '1 can', Unit: 'Cans' })).toMatchObject({
      quantity: 1,
      unit: 'Cans',
    });
  });

  it('rejects a unit that contradicts the Unit cell', async () => {
    expect((await parseRow({ Quantity: '500 g', Unit: 'kg' })).reason).toBe(
      'Quantity “500 g” names another unit than the Unit cell',
    );
  });

  it('takes the unit from its heading', async () => {
    const { drafts } = await parseInventoryCsv(
      'Name,Category,Quantity (kg)\nRice,Food,4',
    );

    expect(drafts[0]?.unit).toBe('kg');
  });

  it.each(['12abc', '1e9', '-1', '1.2.3', '1/2', '2 x 500 g', '3-4', '#REF!'])(
    'rejects "%s"',
    async Quantity => {
      expect((await parseRow({ Quantity })).reason).toBe(
        `Quantity “${Quantity}” must be a number, 0 or more`,
      );
    },
  );

  it.each([
    ['1,250', 1250, 'thousandsSeparator'],
    ['1.250', 1.25, 'threeDecimals'],
  ])('states how it read "%s"', async (Quantity, quantity, kind) => {
    expect(await parseRow({ Quantity })).toMatchObject({
      quantity,
      noticeKinds: [kind],
    });
  });
});

describe('barcode', () => {
  it.each(['5.00011E+12', '5,00011E+12', '5E+12'])(
    'drops the rounded number %s with a notice',
    async Barcode => {
      expect(await parseRow({ Barcode })).toMatchObject({
        barcode: null,
        noticeKinds: ['damagedBarcode'],
      });
    },
  );

  it('restores the leading zero of a valid UPC-A', async () => {
    expect(await parseRow({ Barcode: '36000291452' })).toMatchObject({
      barcode: '036000291452',
      noticeKinds: ['restoredBarcodeZero'],
    });
  });

  it.each([
    ['36000291453', '36000291453'],
    ["'036000291452", '036000291452'],
    ['="036000291452"', '036000291452'],
    ['5000112637922.0', '5000112637922'],
    ['LOT-12E4', 'LOT-12E4'],
    ['n/a', null],
  ])('reads %s as %s', async (Barcode, barcode) => {
    expect(await parseRow({ Barcode })).toMatchObject({
      barcode,
      noticeKinds: [],
    });
  });
});

describe('calories and litres', () => {
  it.each([
    ['L', 1],
    ['gallons', 3.785411784],
  ])(
    'derives the litres of water measured in %s',
    async (Unit, litresPerUnit) => {
      expect(await parseRow({ Category: 'Water', Unit })).toMatchObject({
        litresPerUnit,
        noticeKinds: ['litresFromUnit'],
      });
    },
  );

  it('converts a volume in the litres cell', async () => {
    expect(
      (await parseRow({ Category: 'Water', Litres: '500 ml' })).litresPerUnit,
    ).toBe(0.5);
  });

  it('does not read kilojoules as calories', async () => {
    expect(
      (await parseRow({ Category: 'Food', Calories: '900 kJ' })).reason,
    ).toBe('Calories per unit “900 kJ” must be a number, 0 or more');
  });

  it.each([
    ['missingSupplyData', { Category: 'Water', Unit: 'bottles' }],
    ['missingSupplyData', { Category: 'Food' }],
    ['volumeConflict', { Category: 'Water', Unit: 'L', Litres: '20' }],
    ['unusedSupplyData', { Category: 'Fuel', Litres: '20' }],
  ])('gives the notice %s for %j', async (kind, cells) => {
    expect((await parseRow(cells)).noticeKinds).toEqual([kind]);
  });
});

describe('text', () => {
  it.each(['Cr\ufffdme', 'CrÃ¨me', 'Bakerâ€™s yeast'])(
    'rejects the garbled name %s',
    async Name => {
      expect((await parseRow({ Name })).reason).toBe(
        'Some letters are unreadable. Save the file as CSV UTF-8',
      );
    },
  );

  it('asks the user to check non-ASCII text', async () => {
    expect((await parseRow({ Notes: 'PÂTÉ' })).noticeKinds).toEqual([
      'nonAsciiText',
    ]);
  });
});

describe('validation', () => {
  it.each([
    [{ Name: '' }, 'Name is required'],
    [{ Name: 'x'.repeat(61) }, 'Name can have up to 60 characters'],
    [{ Quantity: '' }, 'Quantity is required'],
    [{ Expiry: '1999-12-31' }, 'Expiry date cannot be before 1 January 2000'],
    [
      { Expiry: 'soon' },
      'Expiry date “soon” is not a valid date. Write it like 2031-06-14',
    ],
    [
      { Reminder: '91' },
      'Reminder must be a whole number of days from 0 to 90',
    ],
  ])('rejects %j', async (cells, reason) => {
    expect((await parseRow(cells)).reason).toBe(reason);
  });

  it('gives every reason of a row', async () => {
    expect(
      (await parseRow({ Name: '', Quantity: '', Unit: 'kg' })).reason,
    ).toBe('Quantity is required\nName is required');
  });
});

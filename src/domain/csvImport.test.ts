import {
  AMBIGUOUS_CSV,
  EUROPEAN_EXCEL_CSV,
  PLAIN_CSV,
  SIX_DRAFTS,
  US_EXCEL_CSV,
} from '../../test/spreadsheetFixtures';
import { decodeCsvFile } from './csv/csvFile';
import type { ColumnMapping } from './csv/types';
import { parseInventoryCsv } from './csvImport';

describe.each(['.', ','])(
  'on a phone whose decimal separator is "%s"',
  separator => {
    it.each([
      ['UTF-8 with commas', Buffer.from(PLAIN_CSV)],
      ['European Excel', Buffer.from(EUROPEAN_EXCEL_CSV)],
      ['US Excel in Windows-1252', Buffer.from(US_EXCEL_CSV, 'latin1')],
      [
        'UTF-16 with tabs',
        Buffer.from(EUROPEAN_EXCEL_CSV.replace(/;/g, '\t'), 'utf16le'),
      ],
    ])('imports the six items of %s with no question', async (_name, bytes) => {
      let parse = parseInventoryCsv;
      jest.isolateModules(() => {
        jest.doMock('./formatting', () => ({
          ...jest.requireActual('./formatting'),
          DEVICE_DECIMAL_SEPARATOR: separator,
        }));
        parse = require('./csvImport').parseInventoryCsv;
      });

      const result = await parse(decodeCsvFile(Uint8Array.from(bytes)));

      expect(result).toMatchObject({
        drafts: SIX_DRAFTS,
        questions: [],
        rejectedRows: [],
      });
    });
  },
);

describe('a file that settles nothing', () => {
  const mapping: ColumnMapping = ['name', 'quantity', 'expiryDate', null];

  it('asks for the required columns first', async () => {
    const result = await parseInventoryCsv(AMBIGUOUS_CSV);

    expect(result.questions).toEqual([
      { kind: 'columns', missingFields: ['name', 'quantity'], answer: null },
    ]);
  });

  it('then asks for the date order and a category', async () => {
    const result = await parseInventoryCsv(AMBIGUOUS_CSV, { mapping });

    expect(result.questions).toMatchObject([
      { kind: 'dateOrder', example: '04/05/2029', answer: null },
      { kind: 'category', source: 'none', rowCount: 2, answer: null },
    ]);
  });

  it('produces no draft while a question is open', async () => {
    const result = await parseInventoryCsv(AMBIGUOUS_CSV, {
      mapping,
      categories: { none: 'food' },
    });

    expect(result).toMatchObject({ drafts: [], pendingRowCount: 2 });
  });

  it('rejects the row whose quantity is "some"', async () => {
    const result = await parseInventoryCsv(AMBIGUOUS_CSV, { mapping });

    expect(result.rejectedRows).toEqual([
      {
        lineNumber: 4,
        label: 'Honey',
        reason: 'Quantity “some” must be a number, 0 or more',
      },
    ]);
  });

  it.each([
    ['dayFirst', '2029-05-04', '2030-02-01'],
    ['monthFirst', '2029-04-05', '2030-01-02'],
  ] as const)(
    'applies the answer %s',
    async (dateOrder, oatsDate, lentilsDate) => {
      const result = await parseInventoryCsv(AMBIGUOUS_CSV, {
        mapping,
        dateOrder,
        categories: { none: 'food' },
      });

      expect(result.drafts).toMatchObject([
        { name: 'Oats', category: 'food', quantity: 3, expiryDate: oatsDate },
        {
          name: 'Lentils',
          category: 'food',
          quantity: 2,
          expiryDate: lentilsDate,
        },
      ]);
    },
  );
});

describe('categories', () => {
  const text =
    'Name,Category,Qty\nSoap,Hygiene,2\nRice,Food,1\nWipes,hygiene,3';

  it('asks once for each unknown category', async () => {
    const { questions } = await parseInventoryCsv(text);

    expect(questions).toMatchObject([
      { kind: 'category', label: 'Hygiene', sampleNames: ['Soap', 'Wipes'] },
    ]);
  });

  it('lists the rows of an excluded category as rejected', async () => {
    const { rejectedRows } = await parseInventoryCsv(text, {
      categories: { 'cell:hygiene': 'exclude' },
    });

    expect(rejectedRows.map(row => row.lineNumber)).toEqual([2, 4]);
  });

  it('lets one row differ from its group', async () => {
    const { drafts } = await parseInventoryCsv(text, {
      categories: { 'cell:hygiene': 'medicine' },
      rowCategories: { 4: 'fuel' },
    });

    expect(drafts.map(draft => draft.category)).toEqual([
      'medicine',
      'food',
      'fuel',
    ]);
  });

  it('asks once for each section of a file without a category column', async () => {
    const { questions } = await parseInventoryCsv(
      'Name,Qty\nPANTRY,\nRice,1\nOats,2\nSHED,\nPropane,2',
    );

    expect(questions).toMatchObject([
      { source: 'section', label: 'PANTRY', rowCount: 2 },
      { source: 'section', label: 'SHED', rowCount: 1 },
    ]);
  });
});

describe('date order', () => {
  const parseDates = (heading: string, ...dates: string[]) =>
    parseInventoryCsv(
      [
        `Name,Category,Qty,${heading}`,
        ...dates.map(date => `Rice,Food,1,${date}`),
      ].join('\n'),
    );

  it('comes from a later unambiguous date', async () => {
    const { drafts } = await parseDates('Expiry', '04/05/2029', '25/12/2029');

    expect(drafts[0]?.expiryDate).toBe('2029-05-04');
  });

  it('comes from the heading', async () => {
    const { drafts } = await parseDates('Expiry (MM/DD/YYYY)', '04/05/2029');

    expect(drafts[0]?.expiryDate).toBe('2029-04-05');
  });

  it('is a question when the dates contradict each other', async () => {
    const { questions } = await parseDates(
      'Expiry',
      '25/12/2029',
      '12/25/2029',
      '04/05/2029',
    );

    expect(questions).toEqual([
      { kind: 'dateOrder', example: '04/05/2029', answer: null },
    ]);
  });

  it('is no question when day and month are equal', async () => {
    expect((await parseDates('Expiry', '05/05/2029')).questions).toEqual([]);
  });
});

describe('decimal separator', () => {
  const formatFile = (delimiter: string, ...quantities: string[]): string =>
    [
      ['Name', 'Category', 'Qty'],
      ...quantities.map(quantity => ['Rice', 'Food', `"${quantity}"`]),
    ]
      .map(cells => cells.join(delimiter))
      .join('\n');

  it.each([
    ['a comma delimiter', ',', ['1,250'], 1250],
    ['a semicolon delimiter', ';', ['1,250'], 1.25],
    ['another decimal before the delimiter', ';', ['1,250', '2.5'], 1250],
    ['repeated grouping', '\t', ['1.250', '1.000.000'], 1250],
  ])('comes from %s', async (_source, delimiter, quantities, expected) => {
    const { drafts } = await parseInventoryCsv(
      formatFile(delimiter, ...quantities),
    );

    expect(drafts[0]?.quantity).toBe(expected);
  });

  it.each([
    ['tabs and no other decimal', '\t', ['1,250']],
    ['contradicting decimals', ',', ['1,250', '2.5', '2,5']],
  ])(
    'is a question in a file with %s',
    async (_cause, delimiter, quantities) => {
      const { questions } = await parseInventoryCsv(
        formatFile(delimiter, ...quantities),
      );

      expect(questions).toEqual([
        { kind: 'decimalSeparator', example: '1,250', answer: null },
      ]);
    },
  );

  it('comes from the answer', async () => {
    const { drafts } = await parseInventoryCsv(formatFile('\t', '1,250'), {
      decimalSeparator: ',',
    });

    expect(drafts[0]?.quantity).toBe(1.25);
  });
});

it('uses defaultReminderDays only for rows without a reminder', async () => {
  const { drafts } = await parseInventoryCsv(
    'Name,Category,Qty,Reminder\nRice,Food,1,\nOats,Food,1,0',
    { defaultReminderDays: 14 },
  );

  expect(drafts.map(draft => draft.reminderDays)).toEqual([14, 0]);
});

it('reports increasing progress between batches of a large file', async () => {
  const fractions: number[] = [];

  await parseInventoryCsv(
    `Name,Category,Qty\n${'Rice,Food,1\n'.repeat(1000)}`,
    {
      onProgress: fraction => {
        fractions.push(fraction);
      },
    },
  );

  expect(new Set(fractions).size).toBe(31);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

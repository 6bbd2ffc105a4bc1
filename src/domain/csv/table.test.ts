import { readCsvTable } from './table';

async function readLines(
  text: string,
): Promise<[number, string | undefined][]> {
  const { records } = await readCsvTable(text);
  return records.map(record => [
    record.lineNumber,
    record.hasQuoteError ? 'quote error' : record.cells[0],
  ]);
}

describe('delimiter', () => {
  it.each([
    ['a title with commas', 'Food, water, fuel\nName;Qty\nRice;1,5', ';'],
    ['decimal commas and no header', 'Rice;1,5\nOats;2,5', ';'],
    ['unknown headings', 'thing\thow much\nBeans, black\t2', '\t'],
    ['a semicolon in a cell', 'Name,Notes\nRice,dry; sealed', ','],
    ['a sep= line', 'sep=;\na,b;c,d\n1,2;3,4', ';'],
  ])('is found in a file with %s', async (_name, text, expected) => {
    expect((await readCsvTable(text)).delimiter).toBe(expected);
  });
});

describe('header', () => {
  it.each([
    [
      'below titles',
      'Our stock\nUpdated,2027-01-05\n\nName,Qty,Unit\nRice,1,kg',
      4,
    ],
    ['with unknown headings below a title', 'Our stock,,\na,b,c\nRice,1,kg', 2],
    ['below a sep= line', 'sep=,\r\nName,Qty\r\nRice,1', 2],
  ])('is found %s', async (_name, text, lineNumber) => {
    expect((await readCsvTable(text)).header?.lineNumber).toBe(lineNumber);
  });

  it('is absent when the first row holds a number', async () => {
    expect(await readLines('Supplies,20,L\nRice,1,kg')).toEqual([
      [1, 'Supplies'],
      [2, 'Rice'],
    ]);
  });
});

describe('line numbers', () => {
  it('count empty lines and line breaks inside cells', async () => {
    expect(await readLines('Name,Notes\n\nRice,"a\nb"\nOats,c')).toEqual([
      [3, 'Rice'],
      [5, 'Oats'],
    ]);
  });

  it('count mixed line endings', async () => {
    expect(await readLines('Name,Qty\r\nRice,1\nOats,2\rSalt,3')).toEqual([
      [2, 'Rice'],
      [3, 'Oats'],
      [4, 'Salt'],
    ]);
  });

  it('stay exact when multi-line cells cross chunk boundaries', async () => {
    const lines = await readLines(
      `Name,Notes\n${'Rice,"dry\nand ""sealed"""\n'.repeat(9000)}`,
    );

    expect(lines).toEqual(
      Array.from({ length: 9000 }, (_, index) => [2 + 2 * index, 'Rice']),
    );
  });
});

describe('an unclosed quote', () => {
  it.each([
    ['the end of the file', 'Oats'],
    ['another quoted cell', '"Oats"'],
  ])('costs one row when %s follows', async (_name, nextCell) => {
    expect(await readLines(`Name,Qty\n"Rice,1\n${nextCell},2`)).toEqual([
      [2, 'quote error'],
      [3, 'Oats'],
    ]);
  });

  it('is not seen in an inch mark', async () => {
    expect(await readLines('Name,Qty\nGauze 4",1')).toEqual([[2, 'Gauze 4"']]);
  });
});

it.each([
  ['an empty file', '', 'empty'],
  ['a header without rows', 'Name,Qty\n,\n', 'empty'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'notText'],
  ['a JSON backup', '{\n  "schemaVersion": 1,\n  "items": []\n}', 'notText'],
  ['binary data', 'JFIF\0\0\0', 'notText'],
  ['11,001 rows', 'Rice,1\n'.repeat(11_001), 'tooManyRows'],
  ['101 columns', 'a,'.repeat(101), 'tooManyColumns'],
  [
    '201 quote errors',
    `Name,Qty\n${'"a" b,1\n'.repeat(201)}`,
    'tooManyQuoteErrors',
  ],
])('refuses %s', async (_name, text, code) => {
  await expect(readCsvTable(text)).rejects.toMatchObject({ code });
});

import { parseInventoryCsv } from '../csvImport';
import { buildImportPlan } from './importPlan';

const TWO_ROWS = 'Name,Category,Qty\nPropane,Fuel,2 tanks\nDiesel,Fuel,20 L';

async function buildPlan(
  text: string,
  context: Partial<Parameters<typeof buildImportPlan>[1]> = {},
) {
  return buildImportPlan(await parseInventoryCsv(text), {
    matches: new Map(),
    includesMatches: false,
    storedItemCount: 0,
    ...context,
  });
}

it.each([
  [false, [3]],
  [true, [2, 3]],
])(
  'with includesMatches %s, imports the lines %j',
  async (includesMatches, expected) => {
    const plan = await buildPlan(TWO_ROWS, {
      matches: new Map([[2, {}]]),
      includesMatches,
    });

    expect(plan.rowsToImport.map(row => row.lineNumber)).toEqual(expected);
  },
);

it('groups notices by kind, with the first cell as the example', async () => {
  expect((await buildPlan(TWO_ROWS)).noticeGroups).toMatchObject([
    {
      kind: 'unitInQuantity',
      lineNumbers: [2, 3],
      example: { text: '2 tanks' },
    },
  ]);
});

it.each([
  [{ kind: 'missingColumns' }, 'a,b\nRice,1', 0],
  [
    { kind: 'openQuestions', questionCount: 1 },
    `${TWO_ROWS}\nSoap,Hygiene,1`,
    0,
  ],
  [{ kind: 'noRows' }, 'Name,Qty\nRice,some', 0],
  [{ kind: 'itemLimit', excessCount: 1 }, TWO_ROWS, 9_999],
  [null, TWO_ROWS, 9_998],
])('reports the blocker %j', async (expected, text, storedItemCount) => {
  expect((await buildPlan(text, { storedItemCount })).blocker).toEqual(
    expected,
  );
});

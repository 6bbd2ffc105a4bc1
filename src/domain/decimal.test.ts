import fc from 'fast-check';

import { parseDecimal } from './decimal';
import { formatEditableNumber } from './formatting';

describe('parseDecimal', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 12 ', 12],
    ['.5', 0.5],
    ['5.', 5],
    ['0,250', 0.25],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,000,000', 1000000],
    ['1 234,5', 1234.5],
  ])('reads %p as %p with either device separator', (text, expected) => {
    expect([parseDecimal(text, '.'), parseDecimal(text, ',')]).toEqual([
      expected,
      expected,
    ]);
  });

  it.each([
    ['2,000', '.', 2000],
    ['2,000', ',', 2],
    ['2.000', '.', 2],
    ['2.000', ',', 2000],
  ])('resolves %p with separator %p as %p', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  it.each([
    '12abc',
    '1e9',
    '-1',
    '1.2.3',
    '',
    ' ',
    '.',
    '1,2.3',
    '1 2',
    '0x10',
    'Infinity',
  ])('rejects %p', text => {
    expect(parseDecimal(text, '.')).toBeNull();
  });

  it.each(['.', ','])(
    'restores every editable number with separator %p',
    separator => {
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e9 }), thousandths => {
          const value = thousandths / 1000;
          expect(
            parseDecimal(formatEditableNumber(value, separator), separator),
          ).toBe(value);
        }),
        { seed: 1 },
      );
    },
  );
});

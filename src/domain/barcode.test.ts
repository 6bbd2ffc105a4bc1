import fc from 'fast-check';

import { createItem } from '../../test/factories';
import { expandUpcE, findItemsByBarcode, hasWrongCheckDigit } from './barcode';

// From the test suite of zxing/zxing (Apache-2.0, ZXing authors).
const VALID_RETAIL_CODES = [
  '5201815331227',
  '4045787034318',
  '8480010092271',
  '5603667020517',
  '9780140013993',
  '4007817327098',
  '9780393058673',
  '5000213101025',
  '5449000039231',
  '9788430532674',
  '9780804816632',
  '1920081045006',
  '9780201310054',
  '9780441014989',
  '9780446579803',
  '67678983',
  '50487066',
  '027011006951',
  '434704791429',
  '606949762520',
  '070097025088',
  '890444000335',
  '752050200137',
  '075720003259',
  '023942431015',
  '057961000228',
  '067932000263',
  '807648011401',
  '625034201058',
  '01234565',
  '05096893',
  '01264904',
];
const CODE_128_VALUES = [
  '168901',
  '123456',
  'abcdef',
  'CNK8181G2C',
  '005-3354174500018',
  '30885909173823',
  '10068408',
];

// From the test suite of zint/zint (BSD-3-Clause, Robin Stuart).
const UPC_E_EXPANSIONS = [
  ['00123457', '001234000057'],
  ['01234565', '012345000065'],
  ['12345670', '123456000070'],
  ['01234558', '012345000058'],
  ['03456703', '034000005673'],
];
const WRONG_CHECK_DIGIT_CODES = [
  '12345678',
  '123456789011',
  '1234567890120',
  '1234567890126',
];

function countMatches(storedBarcode: string | null, query: string): number {
  return findItemsByBarcode([{ barcode: storedBarcode }], query).length;
}

describe('expandUpcE', () => {
  it.each(UPC_E_EXPANSIONS)('expands %s to %s', (upcE, upcA) => {
    expect(expandUpcE(upcE)).toBe(upcA);
  });

  it.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
  ])('places the zeros of %s by its sixth data digit', (upcE, upcA) => {
    expect(expandUpcE(upcE)).toBe(upcA);
  });

  it('returns null for a wrong check digit', () => {
    expect(expandUpcE('12345678')).toBeNull();
  });

  it('returns null for an EAN-8 outside number systems 0 and 1', () => {
    expect(expandUpcE('50487066')).toBeNull();
  });
});

describe('findItemsByBarcode', () => {
  it.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
    ['012345000065', '01234565'],
    ['01234565', '012345000065'],
    ['01234565', '0012345000065'],
    ['0012345000065', '01234565'],
  ])('matches stored %s with %s', (storedBarcode, query) => {
    expect(countMatches(storedBarcode, query)).toBe(1);
  });

  it.each([
    ['036000291452', '0 36000 29145 2'],
    ['978-0-14-001399-3', '9780140013993'],
    ['CNK8181G2C', ' CNK8181G2C '],
  ])('ignores the spacing of %s and %s', (storedBarcode, query) => {
    expect(countMatches(storedBarcode, query)).toBe(1);
  });

  it('matches each sample code with itself only', () => {
    const items = [...VALID_RETAIL_CODES, ...CODE_128_VALUES].map(barcode => ({
      barcode,
    }));

    const matches = items.map(item => findItemsByBarcode(items, item.barcode));

    expect(matches).toEqual(items.map(item => [item]));
  });

  it.each([
    ['abcdef', 'ABCDEF'],
    ['123456', '0123456'],
    ['005-3354174500018', '0053354174500018'],
  ])('keeps Code 128 values %s and %s apart', (storedBarcode, query) => {
    expect(countMatches(storedBarcode, query)).toBe(0);
  });

  it('finds a stored code that has a wrong check digit', () => {
    expect(countMatches('1234567890120', '1234567890120')).toBe(1);
  });

  it.each([null, '', ' '])(
    'matches no blank query with stored %p',
    storedBarcode => {
      expect(countMatches(storedBarcode, '')).toBe(0);
    },
  );

  it('returns every batch of the product', () => {
    const items = [
      createItem({ id: 'first', barcode: '01234565' }),
      createItem({ id: 'other', barcode: '036000291452' }),
      createItem({ id: 'second', barcode: '012345000065' }),
    ];

    const matches = findItemsByBarcode(items, '0012345000065');

    expect(matches.map(item => item.id)).toEqual(['first', 'second']);
  });
});

describe('hasWrongCheckDigit', () => {
  it.each(VALID_RETAIL_CODES)('accepts %s', barcode => {
    expect(hasWrongCheckDigit(barcode)).toBe(false);
  });

  it.each(WRONG_CHECK_DIGIT_CODES)('flags %s', barcode => {
    expect(hasWrongCheckDigit(barcode)).toBe(true);
  });

  it.each(['', '168901', 'CNK8181G2C', '30885909173823', '005-3354174500018'])(
    'does not check %p, which is not an EAN or UPC',
    barcode => {
      expect(hasWrongCheckDigit(barcode)).toBe(false);
    },
  );

  it('accepts exactly one check digit for any 12 data digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{12}$/), data => {
        const acceptedDigits = [...'0123456789'].filter(
          digit => !hasWrongCheckDigit(data + digit),
        );
        expect(acceptedDigits).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';
import { Dms } from 'geodesy/mgrs.js';

import {
  describeCoordinates,
  formatCoordinates,
  getNextCoordinateFormat,
} from './coordinates';
import { COORDINATE_FORMATS } from './model';

// From the test suite of geodesy (Chris Veness, MIT), with UTM rounded to 1 m.
const UTM_VECTORS: [number, number, string][] = [
  [48.8582, 2.2945, '31 N 448252 5411933'],
  [0, 0, '31 N 166021 0'],
  [1, 1, '31 N 277438 110598'],
  [-1, -1, '30 S 722562 9889402'],
  [48.8583, 2.2945, '31 N 448252 5411944'],
  [-33.857, 151.215, '56 S 334873 6252266'],
  [38.8977, -77.0365, '18 N 323394 4307396'],
  [-22.9519, -43.2106, '23 S 683466 7460687'],
  [60.39135, 5.3249, '32 N 297508 6700645'],
  [0.13, -0.2324, '30 N 808084 14386'],
  [-45.6456, 23.3545, '34 S 683474 4942631'],
  [-12.765, -33.8765, '25 S 404859 8588691'],
  [23.4578, -135.4545, '08 N 453580 2594273'],
  [77.345, 156.9876, '57 N 450794 8586116'],
];
const MGRS_VECTORS: [number, number, string][] = [
  [0, 0, '31N AA 66021 00000'],
  [0.13, -0.2324, '30N ZF 08084 14385'],
  [-45.6456, 23.3545, '34G FQ 83473 42631'],
  [-12.765, -33.8765, '25L DF 04859 88691'],
  [23.4578, -135.4545, '08Q ML 53580 94272'],
  [77.345, 156.9876, '57X VF 50793 86116'],
  [1, 1, '31N BB 77438 10597'],
  [-1, -1, '30M YD 22561 89402'],
  [48.8583, 2.2945, '31U DQ 48251 11943'],
  [-33.857, 151.215, '56H LH 34873 52266'],
  [38.8977, -77.0365, '18S UJ 23394 07395'],
  [-22.9519, -43.2106, '23K PQ 83466 60687'],
  [60.39135, 5.3249, '32V KN 97508 00645'],
];

const SEEDED = { seed: 20270310, numRuns: 2000 };
const anyPosition = fc.record({
  latitude: fc
    .integer({ min: -9_000_000, max: 9_000_000 })
    .map(value => value / 1e5),
  longitude: fc
    .integer({ min: -18_000_000, max: 18_000_000 })
    .map(value => value / 1e5),
});

describe('decimal', () => {
  it('pads to five decimals', () => {
    expect(
      formatCoordinates({ latitude: 48.1, longitude: -11.5 }, 'decimal'),
    ).toBe('48.10000, -11.50000');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(
      formatCoordinates({ latitude: -1e-7, longitude: 1e-7 }, 'decimal'),
    ).toBe('0.00000, 0.00000');
  });
});

describe('DMS', () => {
  it.each([
    [51.2, 0.33, '51°12′00″N, 000°19′48″E'],
    [51.19999999999999, 0.33, '51°12′00″N, 000°19′48″E'],
    [-33.857, -151.215, '33°51′25″S, 151°12′54″W'],
    [47.999999, 2.5, '48°00′00″N, 002°30′00″E'],
  ])('rounds %d, %d to %s', (latitude, longitude, expected) => {
    expect(formatCoordinates({ latitude, longitude }, 'dms')).toBe(expected);
  });

  it('stays within half a second of any position', () => {
    fc.assert(
      fc.property(anyPosition, position => {
        const [latitude = '', longitude = ''] = formatCoordinates(
          position,
          'dms',
        ).split(', ');
        const errorDegrees = Math.max(
          Math.abs(Dms.parse(latitude) - position.latitude),
          Math.abs(Dms.parse(longitude) - position.longitude),
        );
        expect(errorDegrees * 3600).toBeLessThan(0.501);
      }),
      SEEDED,
    );
  });
});

describe('UTM and MGRS', () => {
  it.each(UTM_VECTORS)(
    'rounds %d, %d to %s',
    (latitude, longitude, expected) => {
      expect(formatCoordinates({ latitude, longitude }, 'utm')).toBe(expected);
    },
  );

  it.each(MGRS_VECTORS)(
    'truncates %d, %d to %s',
    (latitude, longitude, expected) => {
      expect(formatCoordinates({ latitude, longitude }, 'mgrs')).toBe(expected);
    },
  );

  it('puts the 180th meridian in zone 1', () => {
    expect(formatCoordinates({ latitude: 0, longitude: 180 }, 'utm')).toBe(
      '01 N 166021 0',
    );
  });

  it.each([
    ['utm', 84.1, '84.10000, 10.00000'],
    ['mgrs', -80.1, '-80.10000, 10.00000'],
  ] as const)(
    'falls back from %s to decimal at latitude %d',
    (format, latitude, text) => {
      expect(describeCoordinates({ latitude, longitude: 10 }, format)).toEqual({
        text,
        format: 'decimal',
      });
    },
  );

  it('gives a full MGRS reference anywhere inside the grid', () => {
    const gridPosition = anyPosition.filter(
      ({ latitude }) => latitude > -79.99 && latitude < 83.9,
    );
    fc.assert(
      fc.property(gridPosition, position => {
        expect(formatCoordinates(position, 'mgrs')).toMatch(
          /^\d\d[C-X] [A-Z]{2} \d{5} \d{5}$/,
        );
      }),
      SEEDED,
    );
  });
});

it.each(COORDINATE_FORMATS)(
  'formats %s without consulting the locale',
  format => {
    const toLocaleString = jest.spyOn(Number.prototype, 'toLocaleString');

    formatCoordinates({ latitude: 48.1, longitude: -11.5 }, format);

    expect(toLocaleString).not.toHaveBeenCalled();
    toLocaleString.mockRestore();
  },
);

it('cycles through the formats and back to decimal', () => {
  expect(COORDINATE_FORMATS.map(getNextCoordinateFormat)).toEqual([
    'dms',
    'utm',
    'mgrs',
    'decimal',
  ]);
});

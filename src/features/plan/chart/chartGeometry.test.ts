import { buildValueAxis, listTickDates } from './chartGeometry';

describe('listTickDates', () => {
  it('lists every third month for a year', () => {
    expect(listTickDates('2027-01-31')).toEqual([
      '2027-01-31',
      '2027-04-30',
      '2027-07-31',
      '2027-10-31',
      '2028-01-31',
    ]);
  });
});

describe('buildValueAxis', () => {
  it('covers the larger supply in round steps', () => {
    expect(buildValueAxis(23.7, 11.4, 14)).toEqual({
      maxDays: 30,
      ticks: [30, 20, 10, 0],
      isClipped: false,
    });
  });

  it('extends above a target that exceeds both supplies', () => {
    expect(buildValueAxis(23.7, 11.4, 1095).ticks).toEqual([
      1500, 1000, 500, 0,
    ]);
  });

  it('uses whole days for the smallest target', () => {
    expect(buildValueAxis(0.2, 0, 1).ticks).toEqual([2, 1, 0]);
  });

  it('clips a supply that would flatten the other one', () => {
    expect(buildValueAxis(9999.9, 11.4, 14)).toEqual({
      maxDays: 80,
      ticks: [80, 60, 40, 20, 0],
      isClipped: true,
    });
  });
});

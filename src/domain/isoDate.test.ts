import { installTimeZone, TIME_ZONES } from '../../test/timeZone';
import { formatDate } from './formatting';
import {
  addMonthsToDate,
  countDaysBetween,
  isIsoDate,
  toIsoDate,
  toLocalDate,
} from './isoDate';

describe.each(TIME_ZONES)('in %s', timeZone => {
  installTimeZone(timeZone);

  it('runs away from UTC', () => {
    expect(new Date().getTimezoneOffset()).not.toBe(0);
  });

  it('converts a date to local time and back', () => {
    expect(toIsoDate(toLocalDate('2027-10-02'))).toBe('2027-10-02');
  });

  it('formats the same calendar day', () => {
    expect(formatDate('2027-10-02')).toBe('Oct 2, 2027');
  });

  it('counts whole days across daylight-saving changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  it('clamps added months to the end of a shorter month', () => {
    expect(addMonthsToDate('2027-08-31', 6)).toBe('2028-02-29');
  });
});

it.each(['2027-02-30', '2027-13-01', '2027-3-1', '2027-03-01T00:00', ''])(
  'rejects %p as an IsoDate',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);

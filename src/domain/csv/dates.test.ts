import { isNoExpiry, parseDateCell } from './dates';

describe('parseDateCell', () => {
  it.each([
    '2031-06-14',
    '2031/6/14',
    '2031.06.14',
    '20310614',
    '2031-06-14T23:30:00.000Z',
    '2031-06-14 00:00:00',
    '2031-06-14T00:30+13:00',
    '14/06/2031',
    '14.6.2031',
    '14-06-2031',
    '14. 06. 2031 08:00',
    '6/14/2031',
    '6/14/2031 12:00:00 AM',
    '14 June 2031',
    '14-Jun-2031',
    '14JUN2031',
    '14th of June, 2031',
    'June 14, 2031',
    'Jun. 14th 2031',
    'Saturday, June 14, 2031',
    'June 14, 2031 at 9:00\u202fPM',
    '14. Juni 2031',
    '14 juin 2031',
    '14 de junio de 2031',
  ])('reads %s as 14 June 2031', text => {
    const { dayFirst, monthFirst } = parseDateCell(text);

    expect(dayFirst ?? monthFirst).toEqual({
      date: '2031-06-14',
      noticeKinds: [],
    });
  });

  it.each([
    ['Aug 2028', '2028-08-31', ['dateWithoutDay']],
    ['August 2028', '2028-08-31', ['dateWithoutDay']],
    ['02/2028', '2028-02-29', ['dateWithoutDay']],
    ['2029-02', '2029-02-28', ['dateWithoutDay']],
    ['2030', '2030-12-31', ['dateWithoutDay']],
    ['Aug-28', '2028-08-31', ['twoDigitYear', 'dateWithoutDay']],
    ['08/28', '2028-08-31', ['twoDigitYear', 'dateWithoutDay']],
    ['14/06/31', '2031-06-14', ['twoDigitYear']],
    ['14-Jun-45', '2045-06-14', ['twoDigitYear']],
    ['48013', '2031-06-14', ['serialDate']],
    ['48013,75', '2031-06-14', ['serialDate']],
  ])('reads %s as %s with a notice', (text, date, noticeKinds) => {
    expect(parseDateCell(text).dayFirst).toEqual({ date, noticeKinds });
  });

  it.each([
    '31/02/2029',
    '2029-02-30',
    '13/13/2029',
    '13/2029',
    '14/06/99',
    '14/06/203',
    '0828',
    '28-Aug',
    'Aug 28',
    '3/4',
    '365',
    '2 years',
    '12 months',
    'soon',
    '2028-2030',
    '2031-06-14?',
    '#####',
  ])('finds no date in %s', text => {
    expect(parseDateCell(text)).toEqual({ dayFirst: null, monthFirst: null });
  });
});

describe('isNoExpiry', () => {
  it.each(['', '-', 'N/A', 'none', 'Never', 'No expiry', 'indefinite'])(
    'accepts "%s"',
    text => {
      expect(isNoExpiry(text)).toBe(true);
    },
  );

  it('does not accept "expired"', () => {
    expect(isNoExpiry('expired')).toBe(false);
  });
});

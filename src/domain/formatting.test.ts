import { formatCount, formatDaysUntil, formatShortName } from './formatting';

it.each([
  [1, '1 person'],
  [1200, '1,200 people'],
])('formats the count %d as %p', (count, expected) => {
  expect(formatCount(count, 'person', 'people')).toBe(expected);
});

it.each([
  ['2027-03-10', 'today'],
  ['2027-03-11', 'tomorrow'],
  ['2027-03-19', 'in 9 days'],
])('formats the time from 2027-03-10 until %s as %p', (isoDate, expected) => {
  expect(formatDaysUntil(isoDate, '2027-03-10')).toBe(expected);
});

it.each([
  ['Canned tuna', 'Canned tuna'],
  ['Wholegrain rye crispbread with seeds', 'Wholegrain rye crispbre…'],
  ['🥫'.repeat(30), `${'🥫'.repeat(23)}…`],
])('shortens the name %p to %p', (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});

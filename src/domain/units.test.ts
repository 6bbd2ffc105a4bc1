import { formatQuantity, formatUnitName, getLitresInUnit } from './units';

it.each([
  ['L', 1],
  [' Liters ', 1],
  ['mL', 0.001],
  ['US gal', 3.785411784],
  ['kg', null],
  ['bottles', null],
])('finds the litres in the unit %p: %p', (unit, expected) => {
  expect(getLitresInUnit(unit)).toBe(expected);
});

it.each([
  [1, 'cans', '1 can'],
  [12, 'cans', '12 cans'],
  [1250.5, 'g', '1,250.5 g'],
  [3, '', '3'],
])('formats quantity %p with unit %p as %p', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});

it.each([
  ['boxes', 'box'],
  ['kg', 'kg'],
  ['', 'unit'],
  ['sachets', 'unit (sachets)'],
])('names one of the unit %p as %p', (unit, expected) => {
  expect(formatUnitName(unit)).toBe(expected);
});

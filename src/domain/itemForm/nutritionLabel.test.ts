import { calculateKcalFromLabel } from './nutritionLabel';

const LABEL = {
  basis: 'per100',
  energy: '400',
  energyUnit: 'kcal',
  packageSize: { text: '', unit: 'g' },
  servingCount: '',
};

it.each([
  ['a weight unit', {}, 'kg', 4000],
  ['a volume unit', {}, 'L', 4000],
  [
    'a package in grams',
    { packageSize: { text: '250', unit: 'g' } },
    'packs',
    1000,
  ],
  [
    'a package in litres',
    { packageSize: { text: '0,5', unit: 'L' } },
    'bottles',
    2000,
  ],
  [
    'servings',
    { basis: 'perServing', energy: '120', servingCount: '3.5' },
    'cans',
    420,
  ],
  ['kilojoules', { energy: '418.4', energyUnit: 'kJ' }, 'kg', 1000],
])('works out kcal per unit for %s', (_name, overrides, unit, expected) => {
  expect(calculateKcalFromLabel({ ...LABEL, ...overrides }, unit)).toBeCloseTo(
    expected,
    6,
  );
});

it.each([
  ['the package size is missing', {}, 'cans'],
  ['the energy is not a number', { energy: 'lots' }, 'kg'],
])('returns null when %s', (_name, overrides, unit) => {
  expect(calculateKcalFromLabel({ ...LABEL, ...overrides }, unit)).toBeNull();
});

import { MAX_KCAL_PER_UNIT, MAX_NAME_LENGTH } from '@/domain/limits';
import type { Staple } from '@/domain/staple';

import { STAPLES } from './staples';

function findStaple(name: string): Staple | undefined {
  return STAPLES.find(staple => staple.name === name);
}

describe('STAPLES', () => {
  it('has 119 distinct names', () => {
    expect(new Set(STAPLES.map(staple => staple.name)).size).toBe(119);
  });

  it('uses each USDA entry once', () => {
    expect(new Set(STAPLES.map(staple => staple.ndbNumber)).size).toBe(119);
  });

  it('has only names that fit the name field', () => {
    expect(
      STAPLES.filter(staple => staple.name.length > MAX_NAME_LENGTH),
    ).toEqual([]);
  });

  it('stays within MAX_KCAL_PER_UNIT for the unit kg', () => {
    expect(
      STAPLES.filter(staple => staple.kcalPer100g * 10 > MAX_KCAL_PER_UNIT),
    ).toEqual([]);
  });

  it('starts with white rice at 365 kcal per 100 g', () => {
    expect(STAPLES[0]).toMatchObject({ name: 'White rice', kcalPer100g: 365 });
  });

  it.each([
    ['Chickpeas, dry', 378, false],
    ['Chickpeas, canned, drained', 139, true],
    ['Chickpeas, canned, with liquid', 88, false],
  ])('lists the form "%s" separately', (name, kcalPer100g, isDrained) => {
    expect(findStaple(name)).toMatchObject({ kcalPer100g, isDrained });
  });
});

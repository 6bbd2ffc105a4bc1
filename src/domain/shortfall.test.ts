import { calculateShortfall, isTargetMet } from './shortfall';

const NEED = { dailyKcal: 7700, dailyLitres: 9.1 };

describe('calculateShortfall', () => {
  it('subtracts the usable stock from the need of the target days', () => {
    expect(
      calculateShortfall(NEED, { kcal: 100_000, litres: 104 }, 14),
    ).toEqual({ kcal: 7800, litres: 23.4 });
  });

  it('rounds up to 1 kcal and 0.1 L', () => {
    expect(
      calculateShortfall(NEED, { kcal: 107_799.9, litres: 127.39 }, 14),
    ).toEqual({ kcal: 1, litres: 0.1 });
  });

  it('is 0 for stock that equals the need', () => {
    expect(calculateShortfall(NEED, { kcal: 23_100, litres: 27.3 }, 3)).toEqual(
      { kcal: 0, litres: 0 },
    );
  });

  it('is 0 for a surplus', () => {
    expect(
      calculateShortfall(NEED, { kcal: 500_000, litres: 500 }, 14),
    ).toEqual({ kcal: 0, litres: 0 });
  });

  it('stays exact for the largest squad and target', () => {
    const need = { dailyKcal: 213_000, dailyLitres: 249 };

    expect(
      calculateShortfall(need, { kcal: 0, litres: 272_654.8 }, 1095).litres,
    ).toBe(0.2);
  });
});

describe('isTargetMet', () => {
  it.each([
    [0, 0, true],
    [1, 0, false],
    [0, 0.1, false],
  ])('for %d kcal and %d L short is %s', (kcal, litres, expected) => {
    expect(isTargetMet({ kcal, litres })).toBe(expected);
  });
});

import type { SurvivalEstimate } from '@/domain/survivalEstimate';

import {
  describeExpiryLoss,
  describeLimitingSupply,
  describeShortfall,
} from './survivalText';

function createEstimate(foodDays: number, waterDays: number): SurvivalEstimate {
  return { foodDays, waterDays, survivalDays: Math.min(foodDays, waterDays) };
}

describe('describeLimitingSupply', () => {
  it.each([
    [23.7, 11.4, 'Water runs out first'],
    [0, 11.4, 'Food runs out first'],
    [5, 5, 'Both run out together'],
    [0, 0, 'Add food and water'],
  ])(
    'for %d food days and %d water days is "%s"',
    (foodDays, waterDays, expected) => {
      expect(describeLimitingSupply(createEstimate(foodDays, waterDays))).toBe(
        expected,
      );
    },
  );
});

describe('describeShortfall', () => {
  it.each([
    [0, 23.4, 14, '23.4 L short of 14 days'],
    [7800, 0, 1, '7,800 kcal short of 1 day'],
    [7800, 23.4, 14, '23.4 L and 7,800 kcal short of 14 days'],
    [0, 0, 14, 'Target of 14 days met'],
  ])(
    'for %d kcal, %d L and a target of %d is "%s"',
    (kcal, litres, targetDays, expected) => {
      expect(describeShortfall({ kcal, litres }, targetDays)).toBe(expected);
    },
  );
});

describe('describeExpiryLoss', () => {
  it('names a supply whose usable days are below the headline figure', () => {
    expect(
      describeExpiryLoss(
        createEstimate(30, 40),
        { foodDays: 20, waterDays: 40 },
        14,
      ),
    ).toBe('Only 20.0 days of food usable before expiry');
  });

  it('names a supply that expiry cuts below the target but not below the headline figure', () => {
    expect(
      describeExpiryLoss(
        createEstimate(2, 30),
        { foodDays: 2, waterDays: 5 },
        14,
      ),
    ).toBe('Only 5.0 days of water usable before expiry');
  });

  it('names both supplies', () => {
    expect(
      describeExpiryLoss(
        createEstimate(30, 30),
        { foodDays: 5, waterDays: 3 },
        14,
      ),
    ).toBe('Only 5.0 days of food and 3.0 days of water usable before expiry');
  });

  it('is null when the loss affects neither the headline figure nor the target', () => {
    expect(
      describeExpiryLoss(
        createEstimate(30, 11),
        { foodDays: 20, waterDays: 11 },
        14,
      ),
    ).toBeNull();
  });

  it('is null when nothing expires unused', () => {
    expect(
      describeExpiryLoss(
        createEstimate(3, 2),
        { foodDays: 3, waterDays: 2 },
        14,
      ),
    ).toBeNull();
  });
});

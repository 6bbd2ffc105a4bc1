import {
  createFamilyOfFour,
  createFoodItem,
  createItem,
  createSquad,
  createWaterItem,
} from '../../test/factories';
import { calculateDailyNeed } from './dailyNeed';
import { calculateSurvivalEstimate } from './survivalEstimate';

const TODAY = '2027-03-10';

describe('calculateDailyNeed', () => {
  it.each([
    ['adultMale', 2500, 3],
    ['adultFemale', 2000, 2.5],
    ['child', 1600, 1.8],
    ['toddler', 1000, 1],
  ])('gives one %s %d kcal and %d L', (type, dailyKcal, dailyLitres) => {
    expect(calculateDailyNeed(createSquad(type))).toEqual({
      dailyKcal,
      dailyLitres,
    });
  });

  it('sums litres without float error', () => {
    expect(
      calculateDailyNeed(createSquad(...Array(30).fill('child'))).dailyLitres,
    ).toBe(54);
  });
});

describe('calculateSurvivalEstimate', () => {
  it('returns null without members', () => {
    expect(calculateSurvivalEstimate([], [createFoodItem()], TODAY)).toBeNull();
  });

  it('rounds down to one decimal and takes the lower figure', () => {
    const items = [
      createFoodItem({ quantity: 10 }),
      createWaterItem({ quantity: 20 }),
    ];

    expect(
      calculateSurvivalEstimate(createFamilyOfFour(), items, TODAY),
    ).toEqual({
      foodDays: 2.5,
      waterDays: 2.1,
      survivalDays: 2.1,
    });
  });

  it('gives exactly 2.5 days for 29 L at 11.6 L a day', () => {
    const members = createSquad(
      'adultMale',
      'adultFemale',
      'adultFemale',
      'child',
      'child',
    );

    expect(
      calculateSurvivalEstimate(
        members,
        [createWaterItem({ quantity: 29 })],
        TODAY,
      ).waterDays,
    ).toBe(2.5);
  });

  it.each([
    ['food that expires today', { expiryDate: TODAY }, 1],
    ['expired food', { expiryDate: '2027-03-09' }, 0],
    ['food without kcalPerUnit', { kcalPerUnit: null }, 0],
  ])('counts %s with %j as %d foodDays', (_name, overrides, expected) => {
    const estimate = calculateSurvivalEstimate(
      createSquad('adultFemale'),
      [createFoodItem(overrides)],
      TODAY,
    );

    expect(estimate.foodDays).toBe(expected);
  });

  it('ignores litresPerUnit outside the water category', () => {
    const fuel = createItem({ category: 'fuel', litresPerUnit: 20 });

    expect(
      calculateSurvivalEstimate(createSquad('toddler'), [fuel], TODAY)
        .waterDays,
    ).toBe(0);
  });
});

import {
  createFamilyOfFour,
  createFoodItem,
  createItem,
  createSquad,
  createWaterItem,
} from '../../test/factories';
import { calculateUsableDays } from './forecast';
import { calculateSurvivalEstimate } from './survivalEstimate';

const TODAY = '2027-03-10';
/** Needs 2,000 kcal and 2.5 L a day, so one default food unit lasts one day. */
const ONE_PERSON = createSquad('adultFemale');

describe('calculateUsableDays', () => {
  it('returns null without members', () => {
    expect(calculateUsableDays([], [createFoodItem()], TODAY)).toBeNull();
  });

  it('returns 0 days without stock', () => {
    expect(calculateUsableDays(ONE_PERSON, [createItem()], TODAY)).toEqual({
      foodDays: 0,
      waterDays: 0,
    });
  });

  it('gives 5.0 days where the estimate gives 30.0 for food that expires in 4 days', () => {
    const items = [createFoodItem({ quantity: 30, expiryDate: '2027-03-14' })];

    expect(calculateSurvivalEstimate(ONE_PERSON, items, TODAY)?.foodDays).toBe(
      30,
    );
    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.foodDays).toBe(5);
  });

  it('counts one day of an item that expires today', () => {
    const items = [createFoodItem({ quantity: 30, expiryDate: TODAY })];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.foodDays).toBe(1);
  });

  it('excludes an expired item', () => {
    const items = [createFoodItem({ quantity: 30, expiryDate: '2027-03-09' })];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.foodDays).toBe(0);
  });

  it('consumes the earliest expiry first, whatever the order of items', () => {
    const items = [
      createFoodItem({ quantity: 10 }),
      createFoodItem({ quantity: 4, expiryDate: '2027-03-19' }),
      createFoodItem({ quantity: 3, expiryDate: '2027-03-12' }),
    ];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.foodDays).toBe(17);
  });

  it('limits a later item by the days spent on earlier items', () => {
    const items = [
      createFoodItem({ quantity: 4, expiryDate: '2027-03-14' }),
      createFoodItem({ quantity: 4, expiryDate: '2027-03-15' }),
    ];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.foodDays).toBe(6);
  });

  it('applies expiry dates to water', () => {
    const items = [
      createWaterItem({ quantity: 100, expiryDate: '2027-03-12' }),
    ];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)?.waterDays).toBe(3);
  });

  it('excludes items without calorie or volume data', () => {
    const items = [
      createFoodItem({ kcalPerUnit: null }),
      createWaterItem({ litresPerUnit: null }),
    ];

    expect(calculateUsableDays(ONE_PERSON, items, TODAY)).toEqual({
      foodDays: 0,
      waterDays: 0,
    });
  });

  it('rounds down to 1 decimal', () => {
    const items = [createWaterItem({ quantity: 20 })];

    expect(
      calculateUsableDays(createFamilyOfFour(), items, TODAY)?.waterDays,
    ).toBe(2.1);
  });

  it('does not lose a tenth to floating-point error', () => {
    const members = createSquad(
      'adultMale',
      'adultFemale',
      'adultFemale',
      'child',
      'child',
    );
    const items = [createWaterItem({ quantity: 29, expiryDate: '2028-01-01' })];

    expect(calculateUsableDays(members, items, TODAY)?.waterDays).toBe(2.5);
  });
});

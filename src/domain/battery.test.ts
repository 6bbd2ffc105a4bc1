import { createBatteryReading, isBatteryLow } from './battery';

it('rounds the level to a whole percentage', () => {
  expect(createBatteryReading(0.8199999928, 'charging')).toEqual({
    percent: 82,
    chargingState: 'charging',
  });
});

it.each([-1, NaN, 1.5, undefined])('treats level %s as unknown', level => {
  expect(createBatteryReading(level)).toBeNull();
});

it.each([
  [0, true],
  [0.194, true],
  [0.1999999881, false],
  [0.2, false],
  [-1, false],
])('compares the rounded percentage of level %d with 20', (level, expected) => {
  expect(isBatteryLow(createBatteryReading(level))).toBe(expected);
});

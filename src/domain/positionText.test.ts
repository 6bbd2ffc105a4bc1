import { createFix } from '../../test/createFix';
import {
  buildClipboardText,
  formatAccuracy,
  formatAltitude,
  formatFixAge,
} from './positionText';

it.each([
  [-1, '0 s ago'],
  [59, '59 s ago'],
  [150, '2 min ago'],
  [3600, '1 h ago'],
  [11_100, '3 h 5 min ago'],
  [86_400, '1 day ago'],
  [259_200, '3 days ago'],
  [-3600, 'at an unknown time'],
])('formats an age of %d s as "%s"', (ageSeconds, expected) => {
  const fix = createFix();

  expect(formatFixAge(fix, Date.parse(fix.timestamp) + ageSeconds * 1000)).toBe(
    expected,
  );
});

it.each([
  [null, 'n/a'],
  [-0.4, '0 m'],
  [-86.2, '-86 m'],
  [519.6, '520 m'],
])('formats altitude %s as "%s"', (altitudeM, expected) => {
  expect(formatAltitude(createFix({ altitudeM }))).toBe(expected);
});

it('never claims an accuracy of 0 m', () => {
  expect(formatAccuracy(createFix({ accuracyM: 0.3 }))).toBe('± 1 m');
});

describe('buildClipboardText', () => {
  it('gives the coordinates alone for a live fix', () => {
    expect(buildClipboardText(createFix(), 'decimal', true)).toBe(
      '48.10000, -11.50000',
    );
  });

  it('adds the accuracy to a coarse live fix', () => {
    expect(
      buildClipboardText(createFix({ accuracyM: 2000 }), 'decimal', true),
    ).toBe('48.10000, -11.50000 (± 2000 m)');
  });

  it('adds the time and the accuracy to an old fix', () => {
    expect(buildClipboardText(createFix(), 'decimal', false)).toBe(
      '48.10000, -11.50000 (last known 2027-03-10 09:41 UTC, ± 8 m)',
    );
  });
});

import { formatSignalDuration, getSignalPhase } from './morse';

describe('getSignalPhase', () => {
  it('sends three dots, three dashes and three dots, then rests for seven units', () => {
    const units = Array.from({ length: 30 }, (_, unitIndex) =>
      getSignalPhase(unitIndex * 250).isOn ? '#' : '_',
    );

    expect(units.join('')).toBe('#_#_#_###_###_###_#_#_#_______');
  });

  it('reports the end of a dash from its middle', () => {
    expect(getSignalPhase(1800)).toEqual({
      symbolIndex: 3,
      isOn: true,
      endMs: 2250,
    });
  });

  it('starts a repeat exactly on the hour', () => {
    expect(getSignalPhase(3_600_000)).toEqual({
      symbolIndex: 0,
      isOn: true,
      endMs: 3_600_250,
    });
  });

  it('rejects an elapsedMs that is not finite', () => {
    expect(() => getSignalPhase(NaN)).toThrow(
      'elapsedMs must be finite; received NaN',
    );
  });
});

it.each([
  [0, '00:00'],
  [134, '02:14'],
  [3734, '1:02:14'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatSignalDuration(totalSeconds)).toBe(expected);
});

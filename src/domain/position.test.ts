import { createFix } from '../../test/createFix';
import {
  getPositionStatus,
  parseStoredFix,
  type PositionState,
} from './position';

const NOW = Date.parse('2027-03-10T12:00:00Z');

function createFixAged(ageSeconds: number) {
  return createFix({
    timestamp: new Date(NOW - ageSeconds * 1000).toISOString(),
  });
}

function createState(overrides: Partial<PositionState>): PositionState {
  return {
    permission: 'precise',
    isSwitchedOff: false,
    fix: null,
    searchStartedAt: NOW,
    refreshedAt: NOW,
    ...overrides,
  };
}

describe('getPositionStatus', () => {
  it.each([
    [null, 'notAsked'],
    ['notGranted', 'notAsked'],
    ['denied', 'denied'],
    ['precise', 'acquiring'],
  ] as const)(
    'maps permission %s to %s before any request',
    (permission, expected) => {
      expect(getPositionStatus(createState({ permission }), false)).toBe(
        expected,
      );
    },
  );

  it.each<[string, Partial<PositionState>, string]>([
    ['a refused request', { permission: 'notGranted' }, 'denied'],
    ['an unanswered request', { permission: null }, 'acquiring'],
    [
      'a denial after a recent fix',
      { permission: 'denied', fix: createFixAged(1) },
      'denied',
    ],
    ['location switched off', { isSwitchedOff: true }, 'switchedOff'],
    ['a fix of 15 s', { fix: createFixAged(15) }, 'live'],
    ['a fix of 16 s', { fix: createFixAged(16) }, 'acquiring'],
    ['a fix from the future', { fix: createFixAged(-3600) }, 'acquiring'],
    [
      'a recent fix while stopped',
      { fix: createFixAged(1), searchStartedAt: null },
      'acquiring',
    ],
    ['59 s without a fix', { searchStartedAt: NOW - 59_000 }, 'acquiring'],
    ['60 s without a fix', { searchStartedAt: NOW - 60_000 }, 'searching'],
    [
      'a signal lost 59 s ago',
      { fix: createFixAged(59), searchStartedAt: NOW - 600_000 },
      'acquiring',
    ],
    [
      'a signal lost 60 s ago',
      { fix: createFixAged(60), searchStartedAt: NOW - 600_000 },
      'searching',
    ],
  ])('classifies %s', (_title, overrides, expected) => {
    expect(getPositionStatus(createState(overrides), true)).toBe(expected);
  });
});

describe('parseStoredFix', () => {
  it('restores a stored fix', () => {
    const fix = createFix({ altitudeM: null });

    expect(parseStoredFix(JSON.stringify(fix))).toEqual(fix);
  });

  it.each([
    '{"latitude":48',
    'null',
    '{}',
    JSON.stringify(createFix({ latitude: 91 })),
    JSON.stringify(createFix({ timestamp: 'yesterday' })),
  ])('rejects %s', text => {
    expect(parseStoredFix(text)).toBeNull();
  });
});

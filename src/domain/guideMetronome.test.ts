import { getNextBeatDelayMs } from './guideMetronome';

describe('getNextBeatDelayMs', () => {
  it('spaces beats for 110 a minute', () => {
    expect(getNextBeatDelayMs(0)).toBeCloseTo(545.45);
  });

  it('subtracts the latency of a late timer', () => {
    expect(getNextBeatDelayMs(60_040)).toBeCloseTo(505.45);
  });

  it('does not repeat a beat whose timer fired early', () => {
    expect(getNextBeatDelayMs(59_999)).toBeCloseTo(546.45);
  });

  it('skips the beats that a stall missed', () => {
    expect(getNextBeatDelayMs(5_900)).toBeCloseTo(645.45);
  });

  it('stays on the grid after the clock is set back', () => {
    expect(getNextBeatDelayMs(-60_000)).toBeCloseTo(545.45);
  });
});

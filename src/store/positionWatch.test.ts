import { createStore } from 'zustand/vanilla';

import { getPositionStatus, type PositionState } from '@/domain/position';

import {
  createFakeLocation,
  type FakeLocationState,
  MOUNT_RAINIER,
} from '../../dev/fakes/location';
import { createFix } from '../../test/createFix';
import { startPositionWatch } from './positionWatch';

function setUpWatch(
  device: Partial<FakeLocationState> = {},
  initialState: Partial<PositionState> = {},
) {
  const location = createFakeLocation();
  location.state.setState({ permission: 'precise', ...device });
  const watchSpy = jest.spyOn(location, 'watch');
  const state = createStore<PositionState>(() => ({
    permission: null,
    isSwitchedOff: false,
    fix: null,
    searchStartedAt: null,
    refreshedAt: 0,
    ...initialState,
  }));
  return {
    location,
    state,
    watchSpy,
    watch: startPositionWatch(location, state, () => {}),
    getStatus: () => getPositionStatus(state.getState(), true),
  };
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z') }),
);
afterEach(() => jest.useRealTimers());

it('publishes the first fix at once', () => {
  const { location, getStatus } = setUpWatch({ position: null });

  location.state.setState({ position: MOUNT_RAINIER });
  jest.advanceTimersByTime(1000);

  expect(getStatus()).toBe('live');
});

it('publishes every 5 s, although fixes arrive every second', () => {
  const { state } = setUpWatch();
  const listener = jest.fn();
  state.subscribe(listener);

  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(12);
});

it('keeps one watch while fixes arrive', () => {
  const { watchSpy } = setUpWatch();

  jest.advanceTimersByTime(600_000);

  expect(watchSpy).toHaveBeenCalledTimes(1);
});

it('interrupts a cold receiver only once a minute', () => {
  const { watchSpy } = setUpWatch({ position: null });

  jest.advanceTimersByTime(179_000);

  expect(watchSpy).toHaveBeenCalledTimes(3);
});

it('keeps listening after 60 s', () => {
  const { location, getStatus } = setUpWatch({ position: null });
  jest.advanceTimersByTime(300_000);

  location.state.setState({ position: MOUNT_RAINIER });
  jest.advanceTimersByTime(1000);

  expect(getStatus()).toBe('live');
});

it('detects within 15 s that location was switched off during the watch', () => {
  const { location, getStatus } = setUpWatch();

  location.state.setState({ isSwitchedOn: false });
  jest.advanceTimersByTime(15_000);

  expect(getStatus()).toBe('switchedOff');
});

it('holds the switched-off status steady between retries', () => {
  const { state, getStatus } = setUpWatch({ isSwitchedOn: false });
  const statuses = new Set<string>();
  state.subscribe(() => statuses.add(getStatus()));

  jest.advanceTimersByTime(120_000);

  expect([...statuses]).toEqual(['switchedOff']);
});

it('goes live within 5 s after location is switched on', () => {
  const { location, getStatus } = setUpWatch({ isSwitchedOn: false });

  location.state.setState({ isSwitchedOn: true });
  jest.advanceTimersByTime(5000);

  expect(getStatus()).toBe('live');
});

it('starts a new search when location is switched on without a signal', () => {
  const { location, getStatus } = setUpWatch({
    isSwitchedOn: false,
    position: null,
  });
  jest.advanceTimersByTime(120_000);

  location.state.setState({ isSwitchedOn: true });
  jest.advanceTimersByTime(10_000);

  expect(getStatus()).toBe('acquiring');
});

it('does not replace the last fix with an older cached one', () => {
  const lastFix = createFix({ timestamp: '2027-03-10T11:00:00.000Z' });
  const { state, watchSpy } = setUpWatch({ position: null }, { fix: lastFix });

  watchSpy.mock.lastCall?.[0].onFix(
    createFix({ timestamp: '2027-03-10T10:00:00.000Z' }),
  );

  expect(state.getState().fix).toBe(lastFix);
});

it('replaces a last fix that is dated in the future', () => {
  const { state } = setUpWatch(
    {},
    { fix: createFix({ timestamp: '2031-01-01T00:00:00.000Z' }) },
  );

  expect(state.getState().fix?.timestamp).toBe('2027-03-10T12:00:00.000Z');
});

it('publishes the newest fix when it stops', () => {
  const { state, watch } = setUpWatch();
  jest.advanceTimersByTime(3000);

  watch.stop();

  expect(state.getState().fix?.timestamp).toBe('2027-03-10T12:00:03.000Z');
});

it('leaves no timer after the stop', () => {
  const { watch } = setUpWatch();

  watch.stop();

  expect(jest.getTimerCount()).toBe(0);
});

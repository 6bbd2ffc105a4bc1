import { createFakeHaptics } from '../../../dev/fakes/haptics';
import { createSosSignal } from './sosSignal';

const HOUR_MS = 3_600_000;

function setUpSignal() {
  const haptics = createFakeHaptics();
  const signal = createSosSignal(haptics);
  const torch = {
    isLit: false,
    setLit(isLit: boolean) {
      torch.isLit = isLit;
    },
  };
  signal.attachTorch(torch);
  return { haptics, signal, torch, stop: signal.start() };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('vibrates once per symbol, for as long as the symbol lasts', () => {
  const { haptics } = setUpSignal();

  jest.advanceTimersByTime(7500);

  expect(
    haptics.state
      .getState()
      .vibrations.map(({ timestamp, durationMs }) => [timestamp, durationMs]),
  ).toEqual([
    [0, 250],
    [500, 250],
    [1000, 250],
    [1500, 750],
    [2500, 750],
    [3500, 750],
    [4500, 250],
    [5000, 250],
    [5500, 250],
    [7500, 250],
  ]);
});

it('shows no drift after an hour', () => {
  const { haptics } = setUpSignal();

  jest.advanceTimersByTime(HOUR_MS);

  const { vibrations } = haptics.state.getState();
  expect(vibrations).toHaveLength(4321);
  expect(vibrations.at(-1)).toEqual({ timestamp: HOUR_MS, durationMs: 250 });
});

it('does not accumulate the lateness of timers over an hour', () => {
  const schedule = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs = 0) =>
      schedule(callback, delayMs + 17),
    );
  const { haptics } = setUpSignal();

  jest.advanceTimersByTime(HOUR_MS + 17);

  expect(haptics.state.getState().vibrations.at(-1)).toEqual({
    timestamp: HOUR_MS + 17,
    durationMs: 233,
  });
});

it('does not repeat a symbol when a timer fires early', () => {
  const { haptics } = setUpSignal();
  jest.spyOn(performance, 'now').mockReturnValueOnce(249.5);

  jest.advanceTimersByTime(300);

  expect(haptics.state.getState().vibrations).toHaveLength(1);
});

it('skips to the current phase after a stall', () => {
  const { haptics } = setUpSignal();
  jest.spyOn(performance, 'now').mockReturnValue(2700);

  jest.advanceTimersByTime(250);

  expect(
    haptics.state.getState().vibrations.map(({ durationMs }) => durationMs),
  ).toEqual([250, 550]);
});

it('keeps its rhythm when the clock is set back', () => {
  const { haptics } = setUpSignal();

  jest.setSystemTime(-HOUR_MS);
  jest.advanceTimersByTime(7500);

  expect(haptics.state.getState().vibrations).toHaveLength(10);
});

it.each(Array.from({ length: 30 }, (_, unitIndex) => unitIndex * 250 + 100))(
  'leaves nothing on or scheduled when stopped after %d ms',
  elapsedMs => {
    const { haptics, torch, stop } = setUpSignal();
    jest.advanceTimersByTime(elapsedMs);

    stop();

    expect(torch.isLit).toBe(false);
    expect(haptics.state.getState().isVibrating).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  },
);

it('lights a torch that becomes ready in the middle of a dash', () => {
  const { signal } = setUpSignal();
  const lateTorch = { setLit: jest.fn() };
  jest.advanceTimersByTime(1800);

  signal.attachTorch(lateTorch);

  expect(lateTorch.setLit.mock.calls).toEqual([[true]]);
});

it('does not light a torch that becomes ready after the stop', () => {
  const { signal, stop } = setUpSignal();
  const lateTorch = { setLit: jest.fn() };
  stop();

  signal.attachTorch(lateTorch);

  expect(lateTorch.setLit.mock.calls).toEqual([[false]]);
});

it('counts the seconds of signalling without the pauses', () => {
  const { signal, stop } = setUpSignal();
  jest.advanceTimersByTime(7000);
  stop();
  jest.advanceTimersByTime(60_000);

  signal.start();
  jest.advanceTimersByTime(3000);

  expect(signal.state.getState().elapsedSeconds).toBe(10);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import type { FakeServices } from '../dev/fakes';

/** Long enough for a store write, a navigation and a sheet's layout. */
const SETTLE_MS = 50;

/** Runs fake timers and pending promises. */
export async function advanceTime(
  durationMs: number = SETTLE_MS,
): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Installs fake timers at `localDateTime` for each test of the calling file. */
export function installFakeClock(
  localDateTime: string = '2027-03-10T12:00:00',
): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(localDateTime) });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}

/** Renders the whole app and waits for the stored data. Needs installFakeClock. */
export async function renderApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

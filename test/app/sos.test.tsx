import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as dashboardHeader from '@/features/dashboard/components/DashboardHeader';
import { colors } from '@/theme';

import type { FakeServices } from '../../dev/fakes';
import {
  createFieldServices,
  createServicesWithOldFix,
  setAppActive,
} from '../fieldApp';
import {
  advanceTime,
  installFakeClock,
  pressButton,
  renderApp,
} from '../renderApp';

const NO_TORCH_MESSAGE = 'Flashlight unavailable — vibration only';
const UNIT_MS = 250;
const MID_DASH_MS = 1800;
const ONE_CYCLE = '#_#_#_###_###_###_#_#_#_______';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

async function startSos(
  services: FakeServices = createFieldServices(),
): Promise<FakeServices> {
  await renderApp(services);
  await pressButton(/^SOS/);
  return services;
}

/** Samples `isOn` once per Morse unit. */
async function recordSignal(
  unitCount: number,
  isOn: () => boolean,
): Promise<string> {
  let recording = '';
  for (let unitIndex = 0; unitIndex < unitCount; unitIndex++) {
    recording += isOn() ? '#' : '_';
    await advanceTime(UNIT_MS);
  }
  return recording;
}

function getOutputs({ camera, haptics }: FakeServices): boolean[] {
  return [
    camera.state.getState().isTorchLit,
    haptics.state.getState().isVibrating,
  ];
}

function isScreenWhite(): boolean {
  return [screen.getByTestId('screen-flash').props.style]
    .flat()
    .some(style => style?.backgroundColor === colors.text);
}

describe('signal', () => {
  it('acceptance 8: torch and vibration repeat SOS until Stop, after which the torch is off', async () => {
    const services = await startSos();

    const recording = await recordSignal(60, () =>
      getOutputs(services).every(Boolean),
    );
    await pressButton('Stop');

    expect(recording).toBe(ONE_CYCLE + ONE_CYCLE);
    expect(services.camera.state.getState().isTorchLit).toBe(false);
  });

  it('keeps signalling when the second tap of a double tap hits Stop', async () => {
    const services = await startSos();

    await pressButton('Stop');

    expect(getOutputs(services)).toEqual([true, true]);
  });

  it('highlights the symbol that is being sent', async () => {
    await startSos();

    await advanceTime(MID_DASH_MS);

    expect(screen.getAllByTestId('morse-symbol')[3]).toHaveStyle({
      backgroundColor: colors.text,
    });
  });

  it('keeps the screen awake until Stop', async () => {
    const { keepAwake } = await startSos();
    expect(keepAwake.state.getState().holderCount).toBe(1);

    await advanceTime(MID_DASH_MS);
    await pressButton('Stop');

    expect(keepAwake.state.getState().holderCount).toBe(0);
  });

  it('does not flash the screen while the torch works', async () => {
    await startSos();

    expect(await recordSignal(6, isScreenWhite)).toBe('______');
  });

  it('resumes on return to the app', async () => {
    const services = await startSos();
    await setAppActive(services, false);

    await setAppActive(services, true);

    expect(
      await recordSignal(30, () => getOutputs(services).every(Boolean)),
    ).toBe(ONE_CYCLE);
  });

  it('disables the swipe-back gesture', async () => {
    await startSos();

    expect(
      screen.UNSAFE_getAllByProps({ gestureEnabled: false }),
    ).not.toHaveLength(0);
  });
});

describe('in the middle of a dash', () => {
  async function pressBack(): Promise<void> {
    const listeners = jest
      .mocked(BackHandler.addEventListener)
      .mock.calls.map(([, listener]) => listener);
    act(() => {
      listeners.some(listener =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      );
    });
    await advanceTime();
  }

  it.each<[string, (services: FakeServices) => Promise<void>]>([
    ['Stop', () => pressButton('Stop')],
    ['Back', pressBack],
    ['Home', services => setAppActive(services, false)],
  ])(
    '%s turns everything off, and no later timer turns it on',
    async (_name, leave) => {
      jest.spyOn(BackHandler, 'addEventListener');
      const services = await startSos();
      await advanceTime(MID_DASH_MS);
      expect(getOutputs(services)).toEqual([true, true]);

      await leave(services);

      expect(
        await recordSignal(30, () => getOutputs(services).some(Boolean)),
      ).toBe('_'.repeat(30));
    },
  );

  it('Home turns the torch off before React renders again', async () => {
    const services = await startSos();
    await advanceTime(MID_DASH_MS);

    act(() => {
      services.lifecycle.state.setState({ isActive: false });
      expect(getOutputs(services)).toEqual([false, false]);
    });
  });
});

describe('without a torch', () => {
  it.each([
    { hasTorch: false },
    { permission: 'undetermined' },
    { permission: 'denied' },
    { isFailing: true },
  ] as const)('says so and flashes the screen with %j', async camera => {
    const services = createFieldServices();
    services.camera.state.setState(camera);

    await startSos(services);

    expect(screen.getByText(NO_TORCH_MESSAGE)).toBeVisible();
    expect(await recordSignal(10, isScreenWhite)).toBe('#_#_#_###_');
  });

  it('vibrates and flashes the screen while the camera is still starting', async () => {
    const services = createFieldServices();
    services.camera.TorchView = () => null;

    await startSos(services);

    expect([
      isScreenWhite(),
      services.haptics.state.getState().isVibrating,
    ]).toEqual([true, true]);
  });

  it('falls back to the screen when the camera is interrupted', async () => {
    const { camera } = await startSos();

    act(() => camera.state.setState({ isFailing: true }));

    expect(isScreenWhite()).toBe(true);
  });

  it('hands over to the torch when the interruption ends', async () => {
    const { camera } = await startSos();
    act(() => camera.state.setState({ isFailing: true }));

    act(() => camera.state.setState({ isFailing: false }));

    expect(camera.state.getState().isTorchLit).toBe(true);
  });
});

describe('without camera permission', () => {
  function createUnaskedServices(): FakeServices {
    const services = createFieldServices();
    services.camera.state.setState({ permission: 'undetermined' });
    services.location.state.setState({ permission: 'notGranted' });
    return services;
  }

  it('never prompts by itself', async () => {
    const { camera, location } = await startSos(createUnaskedServices());

    await advanceTime(10_000);

    expect(camera.state.getState().permissionRequestCount).toBe(0);
    expect(location.state.getState()).toMatchObject({
      requestCount: 0,
      renewCount: 0,
    });
  });

  it('switches to the torch after "Use flashlight"', async () => {
    await startSos(createUnaskedServices());

    await pressButton('Use flashlight');

    expect(screen.getByText('Flashlight and vibration')).toBeVisible();
  });

  it('opens the settings on the tap after a refusal', async () => {
    const services = await startSos(createUnaskedServices());
    services.camera.state.setState({ permissionAnswer: 'denied' });
    await pressButton('Use flashlight');

    await pressButton('Use flashlight');

    expect(services.linking.state.getState().openSettingsCount).toBe(1);
  });

  it('offers no button on a phone without a torch', async () => {
    const services = createUnaskedServices();
    services.camera.state.setState({ hasTorch: false });

    await startSos(services);

    expect(screen.queryByRole('button', { name: 'Use flashlight' })).toBeNull();
  });
});

describe('position and battery', () => {
  it('shows the last position with its age', async () => {
    await startSos(createServicesWithOldFix(120_000));

    expect(screen.getByText('Last known position · 2 min ago')).toBeVisible();
  });

  it('warns of a low battery', async () => {
    const services = createFieldServices();
    services.battery.state.setState({ level: 0.14 });

    await startSos(services);

    expect(screen.getByText(/^Battery low/)).toBeVisible();
  });
});

describe('after a failure', () => {
  it('signals and shows the position from the storage error screen', async () => {
    const services = createFieldServices();
    services.storage.state.setState({ isReadFailing: true });

    await startSos(services);

    expect(getOutputs(services)).toEqual([true, true]);
    expect(screen.getByText('46.85287, -121.76042')).toBeVisible();
  });

  it('writes nothing to storage that failed to load', async () => {
    const services = createFieldServices();
    services.storage.state.setState({ isReadFailing: true });
    await startSos(services);

    await pressButton(/^Coordinates/);
    await advanceTime(MID_DASH_MS);
    await pressButton('Stop');

    expect(services.storage.state.getState().writeCount).toBe(0);
  });

  it('signals from the render error screen', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(dashboardHeader, 'DashboardHeader').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });

    const services = await startSos();

    expect(getOutputs(services)).toEqual([true, true]);
  });
});

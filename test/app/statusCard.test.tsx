import { screen } from '@testing-library/react-native';

import { colors } from '@/theme';

import { MOUNT_RAINIER } from '../../dev/fakes/location';
import {
  createFamilyOfFour,
  createFoodItem,
  createWaterItem,
} from '../factories';
import {
  createFieldServices,
  createServicesWithOldFix,
  setAppActive,
} from '../fieldApp';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

const LIVE_COORDINATES = '46.85287, -121.76042';
const DENIED_MESSAGE = 'Location off — enable in settings';

installFakeClock();

describe('permission', () => {
  it('acceptance 9: a denied permission shows the message, and the survival card still shows values', async () => {
    const services = createSeededServices({
      squad: createFamilyOfFour(),
      items: [
        createFoodItem({ quantity: 10 }),
        createWaterItem({ quantity: 20 }),
      ],
    });
    services.location.state.setState({ permission: 'denied' });

    await renderApp(services);

    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
    expect(screen.getByText('2.5 days')).toBeVisible();
    expect(screen.getByText('2.1')).toBeVisible();
  });

  it('shows no dialog until the user asks for it', async () => {
    const services = createSeededServices();

    await renderApp(services);

    expect(
      screen.getByRole('button', { name: 'Allow location' }),
    ).toBeVisible();
    expect(services.location.state.getState()).toMatchObject({
      requestCount: 0,
      renewCount: 0,
    });
  });

  it('goes live once the user allows location', async () => {
    await renderApp(createSeededServices());

    await pressButton('Allow location');

    expect(screen.getByText(LIVE_COORDINATES)).toBeVisible();
  });

  it('remembers a refusal that Android reports like an unasked permission', async () => {
    const services = createSeededServices();
    services.location.state.setState({ dialogAnswer: 'notGranted' });
    await renderApp(services);
    await pressButton('Allow location');

    await restartApp(services);

    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
  });

  it('renews an expired one-time permission at launch', async () => {
    const services = createFieldServices({
      deviceState: { hasRequestedLocation: true },
    });

    await renderApp(services);

    expect(services.location.state.getState().renewCount).toBe(1);
  });

  it('goes live on return from the settings, without a request', async () => {
    const services = createSeededServices();
    services.location.state.setState({ permission: 'denied' });
    await renderApp(services);

    await setAppActive(services, false);
    services.location.state.setState({ permission: 'precise' });
    await setAppActive(services, true);

    expect(screen.getByText(LIVE_COORDINATES)).toBeVisible();
    expect(services.location.state.getState().requestCount).toBe(0);
  });

  it.each([
    [{ permission: 'denied' }, 'Open settings', 'openSettingsCount'],
    [
      { permission: 'approximate' },
      'Turn on precise location',
      'openSettingsCount',
    ],
    [
      { isSwitchedOn: false },
      'Open location settings',
      'openLocationSettingsCount',
    ],
  ] as const)(
    'with %j, "%s" opens the system settings',
    async (device, buttonName, counter) => {
      const services = createFieldServices();
      services.location.state.setState(device);
      await renderApp(services);

      await pressButton(buttonName);

      expect(services.linking.state.getState()[counter]).toBe(1);
    },
  );
});

describe('fix', () => {
  it('shows the time, altitude and accuracy of a live fix', async () => {
    await renderApp(createFieldServices());

    expect(screen.getByText(/^Position · Fix 12:00:00\sPM$/)).toBeVisible();
    expect(screen.getByText('Altitude 1,647 m')).toBeVisible();
    expect(screen.getByText('Accuracy ± 4 m')).toBeVisible();
  });

  it('shows a new position after 5 s', async () => {
    const services = createFieldServices();
    await renderApp(services);

    services.location.state.setState({
      position: { ...MOUNT_RAINIER, latitude: 46.9 },
    });
    await advanceTime(5000);

    expect(screen.getByText('46.90000, -121.76042')).toBeVisible();
  });

  it('keeps refreshing while storage is full', async () => {
    const services = createFieldServices();
    services.storage.state.setState({ isWriteFailing: true });
    await renderApp(services);

    services.location.state.setState({
      position: { ...MOUNT_RAINIER, altitudeM: null },
    });
    await advanceTime(5000);

    expect(screen.getByText('Altitude n/a')).toBeVisible();
  });

  it('says that it is acquiring during the first 60 s', async () => {
    const services = createFieldServices();
    services.location.state.setState({ position: null });
    await renderApp(services);

    await advanceTime(59_000);

    expect(screen.getByText('Finding your position…')).toBeVisible();
  });

  it('shows "Searching…" with the last fix and its age after 60 s', async () => {
    await renderApp(createServicesWithOldFix(120_000));

    await advanceTime(60_000);

    expect(screen.getByText('Searching…')).toBeVisible();
    expect(screen.getByText('48.10000, -11.50000')).toBeVisible();
    expect(screen.getByText('Last known position · 3 min ago')).toBeVisible();
  });

  it('stops looking live when the signal is lost', async () => {
    const services = createFieldServices();
    await renderApp(services);

    services.location.state.setState({ position: null });
    await advanceTime(20_000);

    expect(screen.getByText(LIVE_COORDINATES)).toHaveStyle({
      color: colors.textMuted,
    });
  });

  it('shows the last fix as old after a restart', async () => {
    const services = createFieldServices();
    await renderApp(services);
    await setAppActive(services, false);
    services.location.state.setState({ position: null });
    await advanceTime(7_200_000);
    await setAppActive(services, true);

    await restartApp(services);

    expect(screen.getByText('Last known position · 2 h ago')).toBeVisible();
  });
});

describe('format', () => {
  it.each([
    [1, '38°53′52″N, 077°02′11″W'],
    [2, '18 N 323394 4307396'],
    [3, '18S UJ 23394 07395'],
    [4, '38.89770, -77.03650'],
  ])('after %d taps shows %s', async (tapCount, expected) => {
    const services = createFieldServices();
    services.location.state.setState({
      position: { ...MOUNT_RAINIER, latitude: 38.8977, longitude: -77.0365 },
    });
    await renderApp(services);

    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await pressButton(/^Coordinates/);
    }

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('is remembered after a restart', async () => {
    const services = createFieldServices();
    await renderApp(services);
    await pressButton(/^Coordinates/);

    await restartApp(services);

    expect(screen.getByText(/^DMS · Fix/)).toBeVisible();
  });

  it('switches although the choice cannot be saved', async () => {
    const services = createFieldServices();
    await renderApp(services);
    services.storage.state.setState({ isWriteFailing: true });

    await pressButton(/^Coordinates/);

    expect(screen.getByText(/^DMS · Fix/)).toBeVisible();
    expect(
      screen.getByText('Could not save — storage full?'),
    ).toBeOnTheScreen();
  });

  it('is decimal outside the range of UTM', async () => {
    const services = createFieldServices({
      settings: { coordinateFormat: 'utm' },
    });
    services.location.state.setState({
      position: { ...MOUNT_RAINIER, latitude: 86.2 },
    });

    await renderApp(services);

    expect(screen.getByText('86.20000, -121.76042')).toBeVisible();
  });
});

describe('battery', () => {
  it('shows the percentage and the charging state', async () => {
    const services = createFieldServices();
    services.battery.state.setState({ chargingState: 'charging' });

    await renderApp(services);

    expect(screen.getByLabelText('Battery 82%, Charging')).toBeVisible();
  });

  it('turns red and suggests closing SOS when it falls under 20%', async () => {
    const services = createFieldServices();
    await renderApp(services);

    services.battery.state.setState({ level: 0.19 });
    await advanceTime(5000);

    expect(screen.getByText('19%')).toHaveStyle({ color: colors.danger });
    expect(
      screen.getByText("Battery low. Close SOS when you don't need it."),
    ).toBeVisible();
  });

  it('is unknown when the phone does not report it', async () => {
    const services = createFieldServices();
    services.battery.state.setState({ level: -1 });

    await renderApp(services);

    expect(screen.getByText('Battery unknown')).toBeVisible();
  });
});

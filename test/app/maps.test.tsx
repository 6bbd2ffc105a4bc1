import { fireEvent, screen, within } from '@testing-library/react-native';

import { MOUNT_RAINIER } from '../../dev/fakes/location';
import { createFieldServices, createServicesWithOldFix } from '../fieldApp';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  pressButton,
  renderApp,
} from '../renderApp';

const TWO_HOURS_MS = 7_200_000;

installFakeClock();

describe('Open Maps', () => {
  it('hands a live position to the map app', async () => {
    const services = createFieldServices();
    await renderApp(services);

    await pressButton('Open Maps');

    expect(services.linking.state.getState().openedMapLinks).toEqual([
      'geo:46.85287,-121.76042?q=46.85287,-121.76042',
    ]);
  });

  it('opens the map app once for a double tap', async () => {
    const services = createFieldServices();
    await renderApp(services);
    const button = screen.getByRole('button', { name: 'Open Maps' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(services.linking.state.getState().openedMapLinks).toHaveLength(1);
  });

  it('tells the age of an old fix before the map covers the app', async () => {
    const services = createServicesWithOldFix(TWO_HOURS_MS);
    await renderApp(services);

    await pressButton('Open Maps');

    expect(
      screen.getByText('Recorded 2 h ago, ± 8 m. You may have moved since.'),
    ).toBeVisible();
    expect(services.linking.state.getState().openedMapLinks).toEqual([]);
  });

  it.each([
    ['Open map', ['geo:48.10000,-11.50000?q=48.10000,-11.50000']],
    ['Cancel', []],
  ])(
    'follows the answer "%s" for an old fix',
    async (answer, expectedLinks) => {
      const services = createServicesWithOldFix(TWO_HOURS_MS);
      await renderApp(services);
      await pressButton('Open Maps');

      await pressButton(answer);

      expect(services.linking.state.getState().openedMapLinks).toEqual(
        expectedLinks,
      );
    },
  );

  it('shows the coordinates in a sheet when no map app is installed', async () => {
    const services = createFieldServices();
    services.linking.state.setState({ hasMapApp: false });
    await renderApp(services);

    await pressButton('Open Maps');

    expect(
      within(screen.getByLabelText('No map app found')).getByText(
        '46.85287, -121.76042',
      ),
    ).toBeOnTheScreen();
  });

  it('copies from that sheet', async () => {
    const services = createFieldServices();
    services.linking.state.setState({ hasMapApp: false });
    await renderApp(services);
    await pressButton('Open Maps');

    await pressButton('Copy');

    expect(services.clipboard.state.getState().text).toBe(
      '46.85287, -121.76042',
    );
  });
});

describe('Copy Coordinates', () => {
  it('uses the chosen format', async () => {
    const services = createFieldServices({
      settings: { coordinateFormat: 'mgrs' },
    });
    services.location.state.setState({
      position: { ...MOUNT_RAINIER, latitude: 38.8977, longitude: -77.0365 },
    });
    await renderApp(services);

    await pressButton('Copy Coordinates');

    expect(services.clipboard.state.getState().text).toBe('18S UJ 23394 07395');
  });

  it('confirms with a toast', async () => {
    await renderApp(createFieldServices());

    await pressButton('Copy Coordinates');

    expect(screen.getByText('Coordinates copied')).toBeOnTheScreen();
  });

  it('adds the time and accuracy of an old fix', async () => {
    const services = createServicesWithOldFix(TWO_HOURS_MS);
    await renderApp(services);

    await pressButton('Copy Coordinates');

    expect(services.clipboard.state.getState().text).toBe(
      '48.10000, -11.50000 (last known 2027-03-10 10:00 UTC, ± 8 m)',
    );
  });
});

it.each(['Open Maps', 'Copy Coordinates'])(
  '%s says so when there is no position',
  async buttonName => {
    await renderApp(createSeededServices());

    await pressButton(buttonName);

    expect(screen.getByText('No position yet.')).toBeOnTheScreen();
  },
);

import { screen } from '@testing-library/react-native';

import { createSeededServices } from '../loadStore';
import {
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

const OFFER_TITLE = 'Let SOS use the flashlight';

installFakeClock();

it('makes the offer without a system dialog', async () => {
  const services = createSeededServices();

  await renderApp(services);

  expect(screen.getByText(OFFER_TITLE)).toBeVisible();
  expect(services.camera.state.getState().permissionRequestCount).toBe(0);
});

it('requests camera permission when accepted', async () => {
  const services = createSeededServices();
  await renderApp(services);

  await pressButton('Allow');

  expect(services.camera.state.getState().permission).toBe('granted');
});

it('does not return after "Not now" and a restart', async () => {
  const services = createSeededServices();
  await renderApp(services);
  await pressButton('Not now');

  await restartApp(services);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('closes although storage is full', async () => {
  const services = createSeededServices();
  await renderApp(services);
  services.storage.state.setState({ isWriteFailing: true });

  await pressButton('Not now');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('closes when another screen has obtained the permission', async () => {
  const services = createSeededServices();
  await renderApp(services);
  await openTab('Squad');

  services.camera.state.setState({ permission: 'granted' });
  await openTab('Dashboard');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it.each([
  { hasTorch: false },
  { permission: 'granted' },
  { permission: 'denied' },
] as const)('is not made with %j', async camera => {
  const services = createSeededServices();
  services.camera.state.setState(camera);

  await renderApp(services);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
